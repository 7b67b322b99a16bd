import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, ErrorState, ScrollContent, SkeletonList, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { sizes, spacing } from '../../../styles/theme';
import { AgendaList } from '../components/AgendaList';
import { getUpcomingRows } from '../layout/agendaRows';
import { getUpcomingRange } from '../periods';
import { useScheduleContext } from '../ScheduleContext';

export function UpcomingView(): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatDateKey } = useDates();
  const { items, holidayNames, status, error, refetch, now, today, addItem } = useScheduleContext();
  const range = getUpcomingRange(today);
  const rows = getUpcomingRows(items, range, now, holidayNames);

  if (rows.some((row) => row.item !== null)) {
    const footer = (
      <Text variant="caption" muted centered style={styles.footer}>
        {t('upcomingRange', { date: formatDateKey(range.to, 'monthDay') })}
      </Text>
    );
    return <AgendaList rows={rows} footer={footer} />;
  }
  return (
    <ScrollContent maxWidth={sizes.formMaxWidth}>
      {status === 'loading' && <SkeletonList />}
      {status === 'failed' && (
        <ErrorState title={t('loadFailed')} message={getErrorMessage(error)} onRetry={() => void refetch()} />
      )}
      {status === 'loaded' && (
        <EmptyState
          icon="calendar-alt"
          title={t('upcomingEmpty.title')}
          message={t('upcomingEmpty.message')}
          action={{ label: t('upcomingEmpty.add'), icon: 'plus', onPress: addItem }}
          secondaryAction={{
            label: t('upcomingEmpty.import'),
            icon: 'file-import',
            onPress: () => navigation.navigate('Import', { dataset: 'schedule' }),
          }}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.xl },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, SkeletonList, Text } from '../../../components/ui';
import { spacing } from '../../../styles/theme';
import { getItemsOnDate } from '../../../utils/scheduleItems';
import { useScheduleContext } from '../ScheduleContext';
import { DateHeading } from './DateHeading';
import { ItemCard } from './ItemCard';

/** The items of the selected date. */
export function DayAgenda(): ReactElement {
  const { t } = useTranslation('schedule');
  const { items, status, selectedDate, addItem } = useScheduleContext();
  const dateItems = getItemsOnDate(items, selectedDate);
  return (
    <View style={styles.agenda}>
      <DateHeading date={selectedDate} />
      {dateItems.map((item) => (
        <ItemCard key={item.id} item={item} date={selectedDate} />
      ))}
      {status === 'failed' && <Text muted>{t('notLoaded')}</Text>}
      {status === 'loading' && <SkeletonList rowCount={3} />}
      {status === 'loaded' && dateItems.length === 0 && (
        <EmptyState
          compact
          icon="calendar-day"
          title={t('noItems')}
          action={{ label: t('addOnDate'), onPress: addItem }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  agenda: { gap: spacing.sm },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Sheet, Text } from '../../../components/ui';
import { useCsvDownload } from '../../../hooks/useCsvExport';
import { useDates } from '../../../hooks/useDates';
import { useToday } from '../../../hooks/useToday';
import { getMonthStart } from '../../../utils/calendarDates';

export function MonthlyReportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('frontDesk');
  const { formatDateKey } = useDates();
  const { shareDownload, isDownloading } = useCsvDownload();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(useToday(), monthOffset);
  const month = monthStart.slice(0, 'YYYY-MM'.length);

  const footer = (
    <Button
      icon="file-export"
      label={t('report.export')}
      loading={isDownloading}
      onPress={() =>
        shareDownload(`/reports/monthly-attendance?month=${month}`, `kitayo-report-${month}.csv`)
      }
    />
  );

  return (
    <Sheet title={t('report.title')} maxWidth={420} footer={footer} onClose={onClose}>
      <Text muted>{t('report.description')}</Text>
      <View style={styles.month}>
        <IconButton
          icon="chevron-left"
          label={t('report.previous')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text variant="heading">{formatDateKey(monthStart, 'yearMonth')}</Text>
        <IconButton
          icon="chevron-right"
          label={t('report.next')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

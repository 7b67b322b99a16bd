import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Badge, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { colors, spacing } from '../../../styles/theme';
import { type CalendarDate, countDaysBetween } from '../../../utils/calendarDates';
import { useScheduleContext } from '../ScheduleContext';

export function DateHeading({
  date,
  style,
}: {
  date: CalendarDate;
  style?: ViewProps['style'];
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDateKey } = useDates();
  const { today, holidayNames } = useScheduleContext();
  const holidayName = holidayNames.get(date);
  const relativeName = [t('today'), t('tomorrow')][countDaysBetween(today, date)];
  return (
    <View style={[styles.heading, style]}>
      <Text role="heading" variant="label" color={date === today ? colors.primary : colors.textSecondary}>
        {formatDateKey(date)}
      </Text>
      {relativeName && <Badge tone={date === today ? 'primary' : 'neutral'} label={relativeName} />}
      {holidayName && <Badge tone="danger" label={holidayName} style={styles.holiday} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 24,
  },
  holiday: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScaledText, useDisplayScale } from '../../../components/common/ScaledText';
import { Badge } from '../../../components/ui';
import { radius, signageColors, spacing } from '../../../styles/theme';
import { getClockTime, getDatePart, type WallClock } from '../../../utils/calendarDates';
import { getCategoryColors } from '../../../utils/categoryColors';
import { isInProgress } from '../../../utils/scheduleItems';
import { hasEnded } from '../schedulePages';
import type { SignageItem } from '../useSignageSchedule';

export const SCHEDULE_ROW_HEIGHT = 48;

interface ScheduleRowProps {
  item: SignageItem;
  date: string;
  now: WallClock;
}

export function ScheduleRow({ item, date, now }: ScheduleRowProps): ReactElement {
  const { t } = useTranslation(['signage', 'schedule']);
  const scale = useDisplayScale();
  const isEnded = hasEnded(item, now);

  function getTimeLabel(): string {
    if (item.allDay) return t('schedule:allDay');
    if (getDatePart(item.start) === date) return getClockTime(item.start);
    return getDatePart(item.end) === date
      ? t('until', { time: getClockTime(item.end) })
      : t('schedule:allDay');
  }

  return (
    <View role="listitem" style={[styles.row, { height: SCHEDULE_ROW_HEIGHT * scale }]}>
      <View style={[styles.marker, { backgroundColor: getCategoryColors(item.category).onDark }]} />
      <ScaledText size={21} color={signageColors.heading} style={{ minWidth: 68 * scale }}>
        {getTimeLabel()}
      </ScaledText>
      <ScaledText
        size={21}
        bold={!isEnded}
        color={isEnded ? signageColors.caption : signageColors.text}
        numberOfLines={1}
        style={styles.title}
      >
        {item.title}
      </ScaledText>
      {getDatePart(now) === date && isInProgress(item, now) && (
        <Badge label={t('schedule:inProgress')} tone="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: 5, height: '58%', borderRadius: radius.pill },
  title: { flex: 1 },
});

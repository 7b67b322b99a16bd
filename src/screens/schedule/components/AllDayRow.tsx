import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { colors, spacing } from '../../../styles/theme';
import type { DateRange } from '../../../utils/calendarDates';
import { assignLanes } from '../layout/lanes';
import { isDayLong } from '../layout/timeBlocks';
import { useScheduleContext } from '../ScheduleContext';
import { GRID_FONT_SCALE, LANE_HEIGHT, TIME_GUTTER_WIDTH } from './gridMetrics';
import { LaneBars } from './LaneBars';

const COLLAPSED_LANE_COUNT = 3;
const MAX_VISIBLE_LANE_COUNT = 6.5;

/** The all-day and multi-day items above a time grid. */
export function AllDayRow({ range }: { range: DateRange }): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { items } = useScheduleContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const bars = assignLanes(items.filter(isDayLong), range);
  if (bars.length === 0) return null;
  const laneCount = Math.max(...bars.map((bar) => bar.laneIndex)) + 1;
  return (
    <ScrollView style={styles.row} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <Text variant="caption" muted centered maxFontSizeMultiplier={GRID_FONT_SCALE} style={styles.label}>
        {t('allDay')}
      </Text>
      <View style={styles.lanes}>
        <LaneBars
          bars={bars}
          row={range}
          laneCount={isExpanded ? laneCount : Math.min(laneCount, COLLAPSED_LANE_COUNT)}
          onShowMore={() => setIsExpanded(true)}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_VISIBLE_LANE_COUNT * LANE_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: { flexDirection: 'row', paddingVertical: spacing.xs },
  label: { width: TIME_GUTTER_WIDTH },
  lanes: { flex: 1 },
});

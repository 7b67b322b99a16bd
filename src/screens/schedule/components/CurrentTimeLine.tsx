import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { colors, radius, spacing } from '../../../styles/theme';
import { getClockTime } from '../../../utils/calendarDates';
import { useScheduleContext } from '../ScheduleContext';
import { GRID_FONT_SCALE, TIME_GUTTER_WIDTH, toPercentage } from './gridMetrics';

const MARKER_HEIGHT = 20;

interface CurrentTimeLineProps {
  top: number;
  /** Today's column, where the line is strong. */
  columnIndex: number;
  columnCount: number;
}

export function CurrentTimeLine({ top, columnIndex, columnCount }: CurrentTimeLineProps): ReactElement {
  const { t } = useTranslation('schedule');
  const time = getClockTime(useScheduleContext().now);
  return (
    <View accessible role="timer" aria-label={t('currentTime', { time })} style={[styles.marker, { top }]}>
      <View style={styles.label}>
        <Text
          variant="caption"
          bold
          centered
          color={colors.onPrimary}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {time}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={styles.faintLine} />
        <View
          style={[
            styles.line,
            { left: toPercentage(columnIndex / columnCount), width: toPercentage(1 / columnCount) },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: MARKER_HEIGHT,
    marginTop: -MARKER_HEIGHT / 2,
    pointerEvents: 'none',
  },
  label: {
    width: TIME_GUTTER_WIDTH - spacing.xs,
    marginLeft: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerText,
  },
  track: { flex: 1, height: 2, justifyContent: 'center' },
  faintLine: { height: 1, opacity: 0.35, backgroundColor: colors.danger },
  line: { position: 'absolute', height: 2, backgroundColor: colors.danger },
});

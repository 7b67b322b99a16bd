import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/ui';
import type { ScheduleItem } from '../../../services/sync/pendingSchedule';
import { colors, radius, spacing } from '../../../styles/theme';
import { type CalendarDate, type DateRange, getClockTime, listDates } from '../../../utils/calendarDates';
import { getCategoryColors } from '../../../utils/categoryColors';
import { coversDay, type LaneBar, limitLanes } from '../layout/lanes';
import { useScheduleContext } from '../ScheduleContext';
import { useItemText } from '../useItemText';
import { GRID_FONT_SCALE, LANE_HEIGHT, toPercentage } from './gridMetrics';

interface LaneBarsProps {
  bars: LaneBar<ScheduleItem>[];
  row: DateRange;
  laneCount: number;
  /** Whether a bar has room for the start time as well as the title. */
  showsTimes?: boolean;
  onShowMore: (date: CalendarDate) => void;
}

/** Draws the bars of a row of days, with the number of hidden items on each day that overflows. */
export function LaneBars({
  bars,
  row,
  laneCount,
  showsTimes = true,
  onShowMore,
}: LaneBarsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const dates = listDates(row);
  const { visibleBars, hiddenBars } = limitLanes(bars, laneCount);

  function getPosition(laneIndex: number, firstDayIndex: number, lastDayIndex: number): ViewProps['style'] {
    const left = toPercentage(firstDayIndex / dates.length);
    const width = toPercentage((lastDayIndex - firstDayIndex + 1) / dates.length);
    return [styles.slot, { top: laneIndex * LANE_HEIGHT, left, width }];
  }

  return (
    <View style={[styles.lanes, { height: laneCount * LANE_HEIGHT }]}>
      {visibleBars.map((bar) => (
        <ItemBar
          key={bar.item.id}
          bar={bar}
          showsTime={showsTimes}
          style={getPosition(bar.laneIndex, bar.firstDayIndex, bar.lastDayIndex)}
        />
      ))}
      {dates.map((date, dayIndex) => {
        const hiddenCount = hiddenBars.filter((bar) => coversDay(bar, dayIndex)).length;
        return (
          hiddenCount > 0 && (
            <Touchable
              key={date}
              onPress={() => onShowMore(date)}
              style={getPosition(laneCount - 1, dayIndex, dayIndex)}
            >
              <Text
                bold
                color={colors.textSecondary}
                maxFontSizeMultiplier={GRID_FONT_SCALE}
                style={[styles.text, styles.more]}
              >
                {t('moreCount', { count: hiddenCount })}
              </Text>
            </Touchable>
          )
        );
      })}
    </View>
  );
}

interface ItemBarProps {
  bar: LaneBar<ScheduleItem>;
  showsTime: boolean;
  style: ViewProps['style'];
}

function ItemBar({
  bar: { item, continuesBefore, continuesAfter },
  showsTime,
  style,
}: ItemBarProps): ReactElement {
  const { openItem } = useScheduleContext();
  const { isMultiDay, accessibilityLabel } = useItemText(item);
  const palette = getCategoryColors(item.category);
  const isFilled = item.allDay || isMultiDay;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: GRID_FONT_SCALE };
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => openItem(item)} style={style}>
      <View
        style={[
          styles.bar,
          isFilled && { backgroundColor: palette.tint },
          continuesBefore && styles.continuesBefore,
          continuesAfter && styles.continuesAfter,
        ]}
      >
        {!isFilled && <View style={[styles.marker, { backgroundColor: palette.accent }]} />}
        {item.isWaiting && <Icon name="clock" size={10} color={colors.warningText} />}
        {item.closed && <Icon name="door-closed" size={10} color={palette.text} />}
        {showsTime && !item.allDay && !continuesBefore && (
          <Text {...textProps} color={colors.textSecondary} style={[styles.text, styles.time]}>
            {getClockTime(item.start)}
          </Text>
        )}
        <Text
          {...textProps}
          bold={isFilled}
          color={isFilled ? palette.text : colors.text}
          style={styles.text}
        >
          {item.title}
        </Text>
      </View>
    </Touchable>
  );
}

const BAR_INSET = 3;

const styles = StyleSheet.create({
  lanes: { pointerEvents: 'box-none' },
  slot: { position: 'absolute', height: LANE_HEIGHT, justifyContent: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: LANE_HEIGHT - 2,
    marginLeft: BAR_INSET + 1,
    marginRight: BAR_INSET,
    paddingLeft: spacing.xs,
    borderRadius: spacing.xs,
  },
  continuesBefore: {
    marginLeft: 0,
    paddingLeft: spacing.sm,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
  },
  continuesAfter: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  marker: { width: 3, height: 13, marginLeft: -2, borderRadius: radius.pill },
  text: { flexShrink: 1, fontSize: 11, lineHeight: 16 },
  time: { flexShrink: 0 },
  more: { paddingLeft: spacing.md },
});

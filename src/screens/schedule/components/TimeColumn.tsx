import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/ui';
import type { ScheduleItem } from '../../../services/sync/pendingSchedule';
import { colors, spacing } from '../../../styles/theme';
import {
  type CalendarDate,
  getClockTime,
  getMidnight,
  MINUTES_PER_HOUR,
  shiftByMinutes,
} from '../../../utils/calendarDates';
import { getCategoryColors } from '../../../utils/categoryColors';
import type { TimeBlock } from '../layout/timeBlocks';
import { useScheduleContext } from '../ScheduleContext';
import { useItemText } from '../useItemText';
import { GRID_FONT_SCALE, toPercentage } from './gridMetrics';

const LINE_HEIGHT = 16;
const BLOCK_VERTICAL_INSET = 8;
const MIN_WIDTH_FOR_END_TIME = 88;

interface TimeColumnProps {
  date: CalendarDate;
  blocks: TimeBlock<ScheduleItem>[];
  /** The start of each hour. Pressing an empty hour adds an item there. */
  slotMinutes: number[];
  minuteHeight: number;
  width: number;
}

export function TimeColumn({
  date,
  blocks,
  slotMinutes,
  minuteHeight,
  width,
}: TimeColumnProps): ReactElement {
  const { addItem } = useScheduleContext();
  return (
    <View style={styles.column}>
      {/* Screen readers skip the empty hours: the add button opens the same editor. */}
      <View aria-hidden>
        {slotMinutes.map((minute) => (
          <Pressable
            key={minute}
            tabIndex={-1}
            onPress={() => addItem(shiftByMinutes(getMidnight(date), minute))}
            style={({ pressed }) => [
              styles.slot,
              { height: MINUTES_PER_HOUR * minuteHeight },
              pressed && styles.pressedSlot,
            ]}
          />
        ))}
      </View>
      {blocks.map((block) => (
        <ItemBlock key={block.item.id} block={block} minuteHeight={minuteHeight} dayWidth={width} />
      ))}
    </View>
  );
}

interface ItemBlockProps {
  block: TimeBlock<ScheduleItem>;
  minuteHeight: number;
  dayWidth: number;
}

function ItemBlock({ block, minuteHeight, dayWidth }: ItemBlockProps): ReactElement {
  const { item, startMinute, endMinute, columnIndex, columnSpan, columnCount } = block;
  const { openItem } = useScheduleContext();
  const { period, accessibilityLabel } = useItemText(item);
  const palette = getCategoryColors(item.category);
  const height = (endMinute - startMinute) * minuteHeight;
  const lineCount = Math.floor((height - BLOCK_VERTICAL_INSET) / LINE_HEIGHT);
  const position = {
    top: startMinute * minuteHeight,
    height,
    left: toPercentage(columnIndex / columnCount),
    width: toPercentage(columnSpan / columnCount),
  };
  const textProps = { color: palette.text, maxFontSizeMultiplier: GRID_FONT_SCALE };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => openItem(item)}
      style={[styles.target, position]}
    >
      <View style={[styles.block, { backgroundColor: palette.tint, borderLeftColor: palette.accent }]}>
        <Text {...textProps} bold numberOfLines={Math.max(lineCount - 1, 1)} style={styles.title}>
          {item.isWaiting && (
            <>
              <Icon name="clock" size={10} color={colors.warningText} />{' '}
            </>
          )}
          {item.title}
        </Text>
        {lineCount > 1 && (
          <Text {...textProps} numberOfLines={1} style={styles.period}>
            {(dayWidth * columnSpan) / columnCount < MIN_WIDTH_FOR_END_TIME
              ? getClockTime(item.start)
              : period}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
  slot: { borderBottomWidth: 1, borderBottomColor: colors.border },
  pressedSlot: { backgroundColor: colors.primaryTint },
  target: { position: 'absolute', paddingHorizontal: 1, paddingBottom: 2 },
  block: {
    flex: 1,
    paddingVertical: 3,
    paddingLeft: spacing.xs,
    paddingRight: 2,
    borderLeftWidth: 3,
    borderRadius: spacing.xs,
    overflow: 'hidden',
  },
  title: { fontSize: 12, lineHeight: LINE_HEIGHT },
  period: { fontSize: 11, lineHeight: LINE_HEIGHT },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { spacing } from '../../../styles/theme';
import { getWeekRange, listDates } from '../../../utils/calendarDates';
import { useScheduleContext } from '../ScheduleContext';
import { GRID_FONT_SCALE } from './gridMetrics';

export function WeekdayRow(): ReactElement {
  const { formatDateKey } = useDates();
  const { today } = useScheduleContext();
  return (
    <View aria-hidden style={styles.row}>
      {listDates(getWeekRange(today)).map((date) => (
        <Text
          key={date}
          variant="caption"
          muted
          centered
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={styles.name}
        >
          {formatDateKey(date, 'weekday')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  name: { flex: 1 },
});

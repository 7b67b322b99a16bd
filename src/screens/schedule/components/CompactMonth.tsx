import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';
import { DottedDay } from './DayCells';
import { MonthCalendar } from './MonthCalendar';
import { Panel } from './Panel';
import { PeriodHeader } from './PeriodHeader';
import { SwipeArea } from './SwipeArea';
import { WeekdayRow } from './WeekdayRow';

/** A month with dots instead of titles. */
export function CompactMonth(): ReactElement {
  return (
    <Panel>
      <PeriodHeader view="month" />
      <SwipeArea view="month" style={styles.days}>
        <WeekdayRow />
        <MonthCalendar dayComponent={DottedDay} hideExtraDays />
      </SwipeArea>
    </Panel>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});

import { createContext, useContext } from 'react';

import type { ScheduleItem } from '../../services/sync/pendingSchedule';
import type { CalendarDate, WallClock } from '../../utils/calendarDates';
import type { Schedule } from './useSchedule';

export interface ScheduleContextValue extends Schedule {
  /** The current minute and date at the school. */
  now: WallClock;
  today: CalendarDate;
  selectedDate: CalendarDate;
  selectDate: (date: CalendarDate) => void;
  openItem: (item: ScheduleItem) => void;
  /** Opens the editor for a new item, by default on the selected date. */
  addItem: (start?: WallClock) => void;
}

/** react-native-calendars passes no custom props to a day component, so the views share their state here. */
export const ScheduleContext = createContext<ScheduleContextValue | null>(null);

export function useScheduleContext(): ScheduleContextValue {
  const value = useContext(ScheduleContext);
  if (!value) throw new Error('useScheduleContext requires a ScheduleContext provider');
  return value;
}

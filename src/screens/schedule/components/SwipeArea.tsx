import { type ReactElement, type ReactNode, useMemo } from 'react';
import { PanResponder, View, type ViewProps } from 'react-native';

import { getAdjacentDate, type PagedView } from '../periods';
import { useScheduleContext } from '../ScheduleContext';

const CAPTURE_DISTANCE = 16;
const PAGE_DISTANCE = 56;

interface SwipeAreaProps {
  view: PagedView;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** Pages on a horizontal swipe. The calendar's own recognizer also takes vertical drags from a ScrollView. */
export function SwipeArea({ view, style, children }: SwipeAreaProps): ReactElement {
  const { selectedDate, today, selectDate } = useScheduleContext();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(CAPTURE_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderRelease: (_, { dx }) => {
          if (Math.abs(dx) >= PAGE_DISTANCE)
            selectDate(getAdjacentDate(view, selectedDate, dx < 0 ? 1 : -1, today));
        },
      }),
    [selectDate, selectedDate, today, view],
  );
  return (
    <View style={style} {...panHandlers}>
      {children}
    </View>
  );
}

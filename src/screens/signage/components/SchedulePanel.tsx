import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisplayScale } from '../../../components/common/ScaledText';
import type { CachedQuery } from '../../../hooks/useCachedQuery';
import { useDates } from '../../../hooks/useDates';
import { useNow } from '../../../hooks/useNow';
import { toWallClock } from '../../../utils/calendarDates';
import { SECOND_MS, toZonedWallClock } from '../../../utils/dates';
import { getItemsOnDate } from '../../../utils/scheduleItems';
import { paginateItems } from '../schedulePages';
import type { SignageSchedule } from '../useSignageSchedule';
import { Panel, PanelMessage, PanelSkeleton } from './Panel';
import { SCHEDULE_ROW_HEIGHT, ScheduleRow } from './ScheduleRow';

const PAGE_DURATION_MS = 10 * SECOND_MS;
/** The rows per page where the panel's height is not set by the screen's, as on a phone. */
const DEFAULT_ROW_COUNT = 4;

interface SchedulePanelProps {
  title: string;
  date: string;
  query: CachedQuery<SignageSchedule>;
}

/** Lists one day's items. Nobody scrolls a display, so items that do not fit are shown page by page. */
export function SchedulePanel({ title, date, query }: SchedulePanelProps): ReactElement {
  const { t } = useTranslation('signage');
  const { timeZone } = useDates();
  const rowHeight = SCHEDULE_ROW_HEIGHT * useDisplayScale();
  const now = useNow(PAGE_DURATION_MS);
  const [listHeight, setListHeight] = useState(DEFAULT_ROW_COUNT * rowHeight);

  const schedule = query.data;
  if (!schedule || date < schedule.from || date > schedule.to) {
    const message = <PanelMessage icon="calendar-times" text={t('scheduleUnavailable')} />;
    return <Panel title={title}>{query.hasFailed && !query.isLoading ? message : <PanelSkeleton />}</Panel>;
  }

  const items = getItemsOnDate(schedule.items, date);
  if (items.length === 0) {
    return (
      <Panel title={title}>
        <PanelMessage icon="calendar-check" text={t('noItems')} />
      </Panel>
    );
  }

  const wallClock = toWallClock(toZonedWallClock(now, timeZone));
  // The added point compensates for a height that the layout rounded down to whole pixels.
  const rowCount = Math.max(1, Math.floor((listHeight + 1) / rowHeight));
  const pages = paginateItems(items, rowCount, wallClock);
  const pageIndex = (now / PAGE_DURATION_MS) % pages.length;
  return (
    <Panel title={title} caption={pages.length > 1 ? `${pageIndex + 1} / ${pages.length}` : undefined}>
      <View
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        style={[styles.list, { height: Math.min(items.length, DEFAULT_ROW_COUNT) * rowHeight }]}
      >
        {/* The rows are outside the layout flow, so that their count cannot change the measured height. */}
        <View role="list" style={StyleSheet.absoluteFill}>
          {pages[pageIndex]?.map((item) => (
            <ScheduleRow key={item.id} item={item} date={date} now={wallClock} />
          ))}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1 },
});

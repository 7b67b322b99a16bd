import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FAB_CLEARANCE, List, type ListRef, Text } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import type { ScheduleItem } from '../../../services/sync/pendingSchedule';
import { spacing } from '../../../styles/theme';
import type { CalendarDate } from '../../../utils/calendarDates';
import type { AgendaRow } from '../layout/agendaRows';
import { useScheduleContext } from '../ScheduleContext';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { DateHeading } from './DateHeading';
import { ItemCard } from './ItemCard';

type Row = AgendaRow<ScheduleItem>;

interface AgendaListProps {
  rows: Row[];
  /** The list scrolls to this date whenever it changes. */
  focusedDate?: CalendarDate;
  footer?: ReactElement;
}

export function AgendaList({ rows, focusedDate, footer }: AgendaListProps): ReactElement {
  const list = useRef<ListRef<Row>>(null);
  const refreshProps = usePullToRefresh(useScheduleContext().refetch);

  function scrollToFocusedDate(): void {
    const index = rows.findIndex((row) => row.date === focusedDate);
    if (index !== -1) void list.current?.scrollToIndex({ index });
  }
  const handleFocusChange = useEffectEvent(scrollToFocusedDate);
  useEffect(() => handleFocusChange(), [focusedDate]);

  return (
    <List
      {...refreshProps}
      ref={list}
      data={rows}
      keyExtractor={({ date, item }) => `${date}/${item?.id}`}
      renderItem={({ item: row }) => <AgendaListRow {...row} />}
      onLoad={scrollToFocusedDate}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

function AgendaListRow({ date, item, isFirstOfDate }: Row): ReactElement {
  const { t } = useTranslation('schedule');
  const { isTablet, gutter } = useLayout();
  const { status } = useScheduleContext();
  return (
    <View
      style={[
        styles.row,
        { paddingHorizontal: gutter },
        isFirstOfDate && styles.firstRow,
        isTablet && styles.tabletRow,
      ]}
    >
      {(isFirstOfDate || isTablet) && (
        <View style={isTablet && styles.dateColumn}>{isFirstOfDate && <DateHeading date={date} />}</View>
      )}
      <View style={isTablet && styles.itemColumn}>
        {item ? (
          <ItemCard item={item} date={date} />
        ) : (
          status === 'loaded' && <Text muted>{t('noItems')}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FAB_CLEARANCE },
  row: { width: '100%', maxWidth: 860, alignSelf: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  firstRow: { paddingTop: spacing.lg },
  tabletRow: { flexDirection: 'row', alignItems: 'center' },
  dateColumn: { width: 200 },
  itemColumn: { flex: 1 },
});

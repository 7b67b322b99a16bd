import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, IconButton, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useLayout } from '../../../hooks/useLayout';
import { colors, spacing } from '../../../styles/theme';
import { getWeekRange } from '../../../utils/calendarDates';
import { type Direction, getAdjacentDate, type PagedView } from '../periods';
import { useScheduleContext } from '../ScheduleContext';

const MIN_WIDTH_FOR_MONTH_NAMES = 375;

/** The title of the visible month, week or day, with the buttons that page through them. */
export function PeriodHeader({ view }: { view: PagedView }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatDateKey } = useDates();
  const { width } = useLayout();
  const { selectedDate, today, selectDate, status } = useScheduleContext();

  function getTitle(): string {
    if (view === 'month') return formatDateKey(selectedDate, 'yearMonth');
    if (view === 'hour') return formatDateKey(selectedDate);
    const { from, to } = getWeekRange(selectedDate);
    const style = width < MIN_WIDTH_FOR_MONTH_NAMES ? 'numeric' : 'monthDay';
    return t('range', { start: formatDateKey(from, style), end: formatDateKey(to, style) });
  }

  function renderArrow(direction: Direction): ReactElement {
    return (
      <IconButton
        icon={direction < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(direction < 0 ? `previous.${view}` : `next.${view}`)}
        variant="plain"
        color={colors.primary}
        onPress={() => selectDate(getAdjacentDate(view, selectedDate, direction, today))}
      />
    );
  }

  const year = selectedDate.slice(0, 4);
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" aria-live="polite" variant="subheading" style={styles.title}>
          {getTitle()}
        </Text>
        {view !== 'month' && !today.startsWith(year) && <Text muted>{year}</Text>}
        {status === 'loading' && (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
        )}
      </View>
      {renderArrow(-1)}
      <Button
        variant="link"
        size="small"
        label={t('today')}
        accessibilityLabel={t('goToToday')}
        onPress={() => selectDate(today)}
      />
      {renderArrow(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
  },
  titleRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});

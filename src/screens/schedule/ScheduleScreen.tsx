import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedScreen } from '../../components/common/SegmentedScreen';
import { Button, Fab, IconButton, showToast } from '../../components/ui';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useDates } from '../../hooks/useDates';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { type CalendarDate, getDatePart, toWallClock } from '../../utils/calendarDates';
import { toZonedWallClock } from '../../utils/dates';
import { LoadErrorBanner } from './components/LoadErrorBanner';
import { getDefaultStart } from './editor/itemForm';
import { getLoadedRange, SCHEDULE_VIEWS, type ScheduleView } from './periods';
import { ScheduleContext, type ScheduleContextValue } from './ScheduleContext';
import { usePrefetchAdjacentMonths, useSchedule } from './useSchedule';
import { HourView } from './views/HourView';
import { MonthView } from './views/MonthView';
import { UpcomingView } from './views/UpcomingView';
import { WeekView } from './views/WeekView';

const viewComponents = { month: MonthView, week: WeekView, hour: HourView, upcoming: UpcomingView };

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { exportCsv, isExporting } = useCsvExport('schedule');
  const now = toWallClock(toZonedWallClock(useNow(), useDates().timeZone));
  const today = getDatePart(now);
  const [view, setView] = useState<ScheduleView>('month');
  // Null selects today, so that a screen left open overnight moves on to the new date.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const schedule = useSchedule(getLoadedRange(view, selectedDate, today));
  usePrefetchAdjacentMonths(selectedDate);

  const context: ScheduleContextValue = {
    ...schedule,
    now,
    today,
    selectedDate,
    selectDate: (date) => setChosenDate(date === today ? null : date),
    openItem: (item) => {
      if (item.hasTemporaryId) showToast({ message: t('occurrenceWaiting'), tone: 'warning' });
      else navigation.navigate('ScheduleItemEdit', { item });
    },
    addItem: (start = getDefaultStart(view === 'upcoming' ? today : selectedDate, now)) =>
      navigation.navigate('ScheduleItemEdit', { start }),
  };

  const actions = (
    <>
      <IconButton
        icon="file-import"
        label={t('importCsv')}
        onPress={() => navigation.navigate('Import', { dataset: 'schedule' })}
      />
      <IconButton icon="file-export" label={t('exportCsv')} loading={isExporting} onPress={exportCsv} />
      {isTablet && <Button icon="plus" label={t('add')} onPress={context.addItem} />}
    </>
  );
  const hasErrorPage = view === 'upcoming' && schedule.status === 'failed' && schedule.items.length === 0;
  const ViewComponent = viewComponents[view];
  return (
    <SegmentedScreen
      title={t('title')}
      actions={actions}
      segments={SCHEDULE_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      segment={view}
      onSegmentChange={setView}
      segmentWidth={85}
    >
      <ScheduleContext value={context}>
        {!hasErrorPage && <LoadErrorBanner />}
        <View style={styles.view}>
          <ViewComponent />
        </View>
      </ScheduleContext>
      {!isTablet && <Fab label={t('add')} onPress={context.addItem} />}
    </SegmentedScreen>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });

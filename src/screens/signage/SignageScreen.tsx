import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PinSheet } from '../../components/common/PinSheet';
import { SyncBanner } from '../../components/common/SyncBanner';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useToday } from '../../hooks/useToday';
import { colors } from '../../styles/theme';
import { shiftByDays } from '../../utils/calendarDates';
import { ClockPanel } from './components/ClockPanel';
import { HeadlinesPanel } from './components/HeadlinesPanel';
import { SchedulePanel } from './components/SchedulePanel';
import { SignageControls } from './components/SignageControls';
import { SignageLayout } from './components/SignageLayout';
import { WeatherPanel } from './components/WeatherPanel';
import { useSignageSchedule } from './useSignageSchedule';

export function SignageScreen(): ReactElement {
  const { t } = useTranslation('signage');
  const today = useToday();
  const schedule = useSignageSchedule(today);
  const [isPinVisible, setIsPinVisible] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBack();

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden />
      <SyncBanner locked />
      <SignageLayout
        clock={<ClockPanel />}
        weather={<WeatherPanel today={today} />}
        today={<SchedulePanel title={t('today')} date={today} query={schedule} />}
        tomorrow={<SchedulePanel title={t('tomorrow')} date={shiftByDays(today, 1)} query={schedule} />}
        headlines={<HeadlinesPanel today={today} />}
        controls={<SignageControls onExit={() => setIsPinVisible(true)} />}
      />
      <PinSheet visible={isPinVisible} onClose={() => setIsPinVisible(false)} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.signageBackground },
});

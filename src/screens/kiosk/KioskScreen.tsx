import { useKeepAwake } from 'expo-keep-awake';
import {
  type ReactElement,
  startTransition,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinSheet } from '../../components/common/PinSheet';
import { SyncBanner } from '../../components/common/SyncBanner';
import { EmptyState, ErrorState, type ListRef } from '../../components/ui';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIdleTimeout } from '../../hooks/useIdleTimeout';
import type { StudentResponse } from '../../services/api/schema';
import { refreshRoster } from '../../services/sync/rosterSync';
import { openSignage, useLockStore } from '../../store/lockStore';
import { useRosterStore } from '../../store/rosterStore';
import { colors } from '../../styles/theme';
import { SECOND_MS } from '../../utils/dates';
import type { Initial } from '../../utils/kana';
import { ConfirmationDialog } from './components/ConfirmationDialog';
import { KioskHeader } from './components/KioskHeader';
import { LetterBar } from './components/LetterBar';
import { OutcomeToast } from './components/OutcomeToast';
import { StudentGrid, StudentGridSkeleton } from './components/StudentGrid';
import { buildKioskRoster } from './kioskRoster';
import { useCheckIn } from './useCheckIn';

const IDLE_TIMEOUT_MS = 20 * SECOND_MS;
const SIGNAGE_RETURN_DELAY_MS = 3 * SECOND_MS;

export function KioskScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  const insets = useSafeAreaInsets();
  // The grid renders at a lower priority, here and in the filter reset below, so that the toast appears first.
  const { students, status } = useDeferredValue(useRosterStore());
  const returnsToSignage = useLockStore((state) => state.mode === 'signageCheckIn');
  const roster = useMemo(() => buildKioskRoster(students), [students]);
  const grid = useRef<ListRef<StudentResponse>>(null);
  const [initial, setInitial] = useState<Initial | null>(null);
  const [isPinVisible, setIsPinVisible] = useState(false);
  // True from a recorded tap until the next touch, which means that another student is using the grid.
  const [isFinished, setIsFinished] = useState(false);

  function selectInitial(nextInitial: Initial | null): void {
    setInitial(nextInitial);
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const checkIn = useCheckIn(() => {
    if (initial) startTransition(() => selectInitial(null));
    setIsFinished(true);
  });

  const isDialogOpen = checkIn.tap !== null || isPinVisible;
  const restartIdleTimeout = useIdleTimeout(
    () => {
      if (isDialogOpen) return;
      if (returnsToSignage) openSignage();
      else selectInitial(null);
    },
    returnsToSignage && isFinished ? SIGNAGE_RETURN_DELAY_MS : IDLE_TIMEOUT_MS,
  );
  useEffect(restartIdleTimeout, [restartIdleTimeout, isDialogOpen]);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBack(returnsToSignage ? openSignage : undefined);

  function observeTouch(): boolean {
    setIsFinished(false);
    restartIdleTimeout();
    return false;
  }

  function renderRoster(): ReactElement {
    if (status === 'loading') return <StudentGridSkeleton />;
    if (status === 'error')
      return (
        <ErrorState title={t('loadFailed')} message={t('loadFailedHint')} onRetry={() => refreshRoster()} />
      );
    if (roster.activeStudents.length === 0) {
      const action = { label: t('emptyAction'), icon: 'lock', onPress: () => setIsPinVisible(true) } as const;
      return (
        <EmptyState
          icon="user-graduate"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={action}
        />
      );
    }
    const filteredStudents = initial && roster.studentsByInitial.get(initial);
    return (
      <>
        <LetterBar
          selected={filteredStudents ? initial : null}
          available={roster.studentsByInitial}
          onSelect={selectInitial}
        />
        <StudentGrid
          ref={grid}
          students={filteredStudents ?? roster.activeStudents}
          namesakeIds={roster.namesakeIds}
          onSelect={checkIn.selectStudent}
        />
      </>
    );
  }

  return (
    <View
      onStartShouldSetResponderCapture={observeTouch}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <KioskHeader
        presentCount={status === 'ready' ? roster.presentCount : null}
        onExit={() => setIsPinVisible(true)}
      />
      <SyncBanner locked />
      {renderRoster()}
      {checkIn.outcome && <OutcomeToast outcome={checkIn.outcome} />}
      {checkIn.tap && (
        <ConfirmationDialog
          tap={checkIn.tap}
          hasNamesake={roster.namesakeIds.has(checkIn.tap.student.id)}
          onConfirm={() => void checkIn.confirm()}
          onCancel={checkIn.cancel}
          onSwitchType={checkIn.switchType}
        />
      )}
      <PinSheet visible={isPinVisible} onClose={() => setIsPinVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});

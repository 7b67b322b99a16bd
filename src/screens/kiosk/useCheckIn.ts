import { useCallback, useEffect, useRef, useState } from 'react';

import { buildCheckInRequest } from '../../services/api/events';
import type { EventType, StudentResponse } from '../../services/api/schema';
import { enqueueRequest } from '../../services/sync/queue';
import { findStudent } from '../../store/rosterStore';
import { useSchoolStore } from '../../store/schoolStore';
import { SECOND_MS } from '../../utils/dates';
import { isDuplicateTap, isPresent } from '../../utils/presence';
import { useCheckInFeedback } from './useCheckInFeedback';

const OUTCOME_DURATION_MS = 3 * SECOND_MS;

export interface Tap {
  student: StudentResponse;
  type: EventType;
  at: Date;
}

export interface TapOutcome extends Tap {
  status: 'recorded' | 'duplicate' | 'notRecorded' | 'storageFailed';
}

interface CheckIn {
  /** The tap that waits for confirmation. */
  tap: Tap | null;
  /** What happened to the last tap; cleared after 3 seconds. */
  outcome: TapOutcome | null;
  /** Keeps its identity, so that memoized tiles do not re-render. */
  selectStudent: (studentId: string) => void;
  switchType: () => void;
  confirm: () => Promise<void>;
  cancel: () => void;
}

function isAlreadyRecorded({ student, at }: Tap): boolean {
  const windowMinutes = useSchoolStore.getState().school?.dupWindowMin ?? 0;
  return isDuplicateTap(findStudent(student.id) ?? student, at.getTime(), windowMinutes);
}

async function recordTap(tap: Tap): Promise<TapOutcome['status']> {
  // Another tablet may have recorded the student while the confirmation was open.
  if (isAlreadyRecorded(tap)) return 'duplicate';
  try {
    await enqueueRequest(buildCheckInRequest(tap.student, tap.type, tap.at));
    return 'recorded';
  } catch {
    return 'storageFailed';
  }
}

/** Takes a tap from the tile through the confirmation to the offline queue. */
export function useCheckIn(onRecorded: () => void): CheckIn {
  const [tap, setTap] = useState<Tap | null>(null);
  const [outcome, setOutcome] = useState<TapOutcome | null>(null);
  // The button, a second press and the countdown can all fire before the confirmation closes.
  const resolvedTap = useRef<Tap | null>(null);
  const playFeedback = useCheckInFeedback();

  useEffect(() => {
    if (!outcome) return;
    const timer = setTimeout(() => setOutcome(null), OUTCOME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  const selectStudent = useCallback((studentId: string) => {
    const student = findStudent(studentId);
    if (!student) return;
    const at = new Date();
    const newTap: Tap = { student, at, type: isPresent(student, at.getTime()) ? 'leave' : 'arrive' };
    const isDuplicate = isAlreadyRecorded(newTap);
    setTap(isDuplicate ? null : newTap);
    setOutcome(isDuplicate ? { ...newTap, status: 'duplicate' } : null);
  }, []);

  function switchType(): void {
    if (tap && resolvedTap.current !== tap)
      setTap({ ...tap, type: tap.type === 'arrive' ? 'leave' : 'arrive' });
  }

  async function confirm(): Promise<void> {
    if (!tap || resolvedTap.current === tap) return;
    resolvedTap.current = tap;
    const status = await recordTap(tap);
    setTap(null);
    setOutcome({ ...tap, status });
    if (status !== 'recorded') return;
    playFeedback(tap.type);
    onRecorded();
  }

  function cancel(): void {
    if (!tap || resolvedTap.current === tap) return;
    resolvedTap.current = tap;
    setTap(null);
    setOutcome({ ...tap, status: 'notRecorded' });
  }

  return { tap, outcome, selectStudent, switchType, confirm, cancel };
}

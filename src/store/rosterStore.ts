import { create } from 'zustand';

import type { StudentResponse } from '../services/api/schema';
import {
  applyRequest,
  mergeStudents,
  sortStudents,
  type StudentChanges,
} from '../services/sync/pendingRoster';
import { isWaiting } from '../services/sync/queueEntry';
import { ABSENT, isPresent } from '../utils/presence';
import { useQueueStore } from './queueStore';
import { useSchoolStore } from './schoolStore';

interface RosterState {
  /** Active and inactive students in kana order, with waiting queue entries and the 04:00 expiry applied. */
  students: StudentResponse[];
  /** The same roster as the server last reported it. */
  savedStudents: StudentResponse[];
  /** `error`: the request failed and nothing is cached. */
  status: 'loading' | 'ready' | 'error';
}

export const useRosterStore = create<RosterState>(() => ({
  students: [],
  savedStudents: [],
  status: 'loading',
}));

export function findStudent(studentId: string | undefined): StudentResponse | undefined {
  return useRosterStore.getState().students.find(({ id }) => id === studentId);
}

export function useStudent(studentId: string | undefined): StudentResponse | undefined {
  return useRosterStore((state) => state.students.find(({ id }) => id === studentId));
}

/** Replaces the whole roster; null means that none is loaded. */
export function setSavedStudents(students: StudentResponse[] | null): void {
  const savedStudents = sortStudents(students ?? []);
  const status = students ? 'ready' : 'loading';
  useRosterStore.setState({ savedStudents, students: deriveStudents(savedStudents), status });
}

export function updateSavedStudents(changes: StudentChanges): void {
  const savedStudents = mergeStudents(useRosterStore.getState().savedStudents, changes);
  useRosterStore.setState({ savedStudents, students: deriveStudents(savedStudents) });
}

/** Marks students as out whose presence has expired since the roster last changed. */
export function expirePresence(): void {
  const now = Date.now();
  if (useRosterStore.getState().students.some((student) => hasExpiredPresence(student, now)))
    recomputeStudents();
}

function hasExpiredPresence(student: StudentResponse, now: number): boolean {
  return student.presence === 'in' && !isPresent(student, now);
}

function deriveStudents(savedStudents: StudentResponse[]): StudentResponse[] {
  const now = Date.now();
  return mergeStudents(savedStudents, getPendingChanges(savedStudents)).map((student) =>
    hasExpiredPresence(student, now) ? { ...student, ...ABSENT } : student,
  );
}

function getPendingChanges(savedStudents: StudentResponse[]): StudentChanges {
  const { school } = useSchoolStore.getState();
  const requests = useQueueStore
    .getState()
    .entries.filter(isWaiting)
    .map(({ request }) => request);
  const changes: StudentChanges = new Map();
  if (!school || requests.length === 0) return changes;

  const affectedIds = new Set(requests.map(({ studentId }) => studentId));
  for (const student of savedStudents) if (affectedIds.has(student.id)) changes.set(student.id, student);
  for (const request of requests) {
    const { studentId } = request;
    if (studentId) changes.set(studentId, applyRequest(changes.get(studentId) ?? null, request, school));
  }
  return changes;
}

function recomputeStudents(): void {
  useRosterStore.setState({ students: deriveStudents(useRosterStore.getState().savedStudents) });
}

useQueueStore.subscribe(recomputeStudents);

import { getAccountId } from '../../store/authStore';
import { setSavedStudents, updateSavedStudents, useRosterStore } from '../../store/rosterStore';
import { useSchoolStore } from '../../store/schoolStore';
import { apiClient } from '../api/client';
import type { StudentList, StudentResponse } from '../api/schema';
import { loadCachedRoster, saveCachedRoster } from '../storage/rosterCache';
import { logStorageError } from '../storage/storedValue';
import type { StudentChanges } from './pendingRoster';
import type { QueueRequest } from './queueEntry';

// More ids than this would make the URL too long for common proxies, so the whole roster is fetched.
const MAX_IDS_PER_REQUEST = 50;

const staleIds = new Set<string>();
let isWholeRosterStale = false;
let runningRefresh: Promise<void> | null = null;
/** Students saved since the running request started. Its response may predate those writes. */
const idsSavedDuringFetch = new Set<string>();

export async function loadRoster(): Promise<void> {
  setSavedStudents(await loadCachedRoster());
}

/**
 * Fetches the students with `ids`, or the whole roster if it is null. Concurrent calls are merged, so that
 * responses apply in order. Never rejects: a failure keeps the cached roster or sets `status`.
 */
export function refreshRoster(ids: string[] | null = null): Promise<void> {
  if (!useSchoolStore.getState().school) return Promise.resolve();
  if (ids === null) isWholeRosterStale = true;
  ids?.forEach((id) => staleIds.add(id));
  if (!isWholeRosterStale && staleIds.size === 0) return runningRefresh ?? Promise.resolve();
  runningRefresh ??= fetchStaleStudents();
  return runningRefresh;
}

async function fetchStaleStudents(): Promise<void> {
  if (useRosterStore.getState().status === 'error') useRosterStore.setState({ status: 'loading' });
  try {
    while (isWholeRosterStale || staleIds.size > 0) await fetchNextBatch();
  } catch {
    isWholeRosterStale = true;
    if (useRosterStore.getState().status === 'loading') useRosterStore.setState({ status: 'error' });
  } finally {
    runningRefresh = null;
  }
}

async function fetchNextBatch(): Promise<void> {
  const isPartial = !isWholeRosterStale && staleIds.size <= MAX_IDS_PER_REQUEST;
  const ids = isPartial && useRosterStore.getState().status === 'ready' ? [...staleIds] : null;
  isWholeRosterStale = false;
  staleIds.clear();
  idsSavedDuringFetch.clear();

  const accountId = getAccountId();
  const { data } = await apiClient.get<StudentList>('/students', { params: { ids: ids?.join(',') } });
  if (accountId !== getAccountId()) return;

  const requestedIds = ids ?? useRosterStore.getState().savedStudents.map(({ id }) => id);
  const changes: StudentChanges = new Map(requestedIds.map((id) => [id, null]));
  for (const student of data.items) changes.set(student.id, student);
  for (const id of idsSavedDuringFetch) if (changes.delete(id)) staleIds.add(id);

  updateSavedStudents(changes);
  useRosterStore.setState({ status: 'ready' });
  await saveRoster(ids).catch(logStorageError);
}

function saveRoster(changedIds: string[] | null): Promise<void> {
  return saveCachedRoster(useRosterStore.getState().savedStudents, changedIds);
}

/** Updates the roster from the response to a saved request, or refetches the student if it has none. */
export async function applySavedRequest(request: QueueRequest, responseBody: unknown): Promise<void> {
  const { kind, method, studentId } = request;
  if (!studentId) return;

  const student =
    kind === 'student' && method === 'DELETE' ? null : getReturnedStudent(request, responseBody);
  if (student === undefined) return void refreshRoster([studentId]);

  idsSavedDuringFetch.add(studentId);
  updateSavedStudents(new Map([[studentId, student]]));
  await saveRoster([studentId]);
}

function getReturnedStudent({ kind }: QueueRequest, responseBody: unknown): StudentResponse | undefined {
  const student =
    kind === 'student' ? responseBody : (responseBody as { student?: StudentResponse } | undefined)?.student;
  return (student || undefined) as StudentResponse | undefined;
}

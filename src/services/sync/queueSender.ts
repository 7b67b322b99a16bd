import { getAccountId } from '../../store/authStore';
import { deleteEntry, replaceEntry, useQueueStore } from '../../store/queueStore';
import { apiClient } from '../api/client';
import { ApiError, toApiError } from '../api/errors';
import { logStorageError } from '../storage/storedValue';
import { getBackoffMs } from './backoff';
import { cacheSavedScheduleRequest } from './pendingSchedule';
import { isWaiting, type QueueEntry } from './queueEntry';
import { applySavedRequest } from './rosterSync';
import { refreshTopic } from './topics';

const MAX_SERVER_ERROR_COUNT = 5;

export type SubmitResult<TResponse = unknown> =
  { status: 'saved'; data: TResponse } | { status: 'waiting' } | { status: 'refused'; error: ApiError };

interface EntryObserver {
  onResult: (result: SubmitResult) => void;
  /** Whether the user sees a refusal now. If so, the entry is deleted instead of going to the staff list. */
  isVisible: () => boolean;
}

/** The forms that are waiting for a result, by entry id. */
export const entryObservers = new Map<string, EntryObserver>();

const serverErrorCounts = new Map<string, number>();
let isFlushing = false;
let inFlightEntryId: string | null = null;
let consecutiveFailureCount = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export function isInFlight(entry: QueueEntry): boolean {
  return entry.id === inFlightEntryId;
}

export function cancelRetry(): void {
  clearTimeout(retryTimer);
}

/** Sends the waiting entries in order, one at a time. A temporary failure schedules a retry. Never rejects. */
export async function flushQueue(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  cancelRetry();
  try {
    await failExpiredEntries();
    for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
      await processEntry(entry);
      consecutiveFailureCount = 0;
    }
  } catch {
    consecutiveFailureCount += 1;
    if (getNextEntry()) retryTimer = setTimeout(flushQueue, getBackoffMs(consecutiveFailureCount));
    entryObservers.forEach((observer) => observer.onResult({ status: 'waiting' }));
  } finally {
    isFlushing = false;
    inFlightEntryId = null;
  }
}

function getNextEntry(): QueueEntry | undefined {
  const { accountId, entries } = useQueueStore.getState();
  return accountId === getAccountId() ? entries.find(isWaiting) : undefined;
}

function isExpired(entry: QueueEntry): boolean {
  return isWaiting(entry) && entry.expiresAt !== null && Date.now() >= entry.expiresAt;
}

async function failExpiredEntries(): Promise<void> {
  for (const entry of useQueueStore.getState().entries.filter(isExpired)) {
    await failEntry(entry, new ApiError('entry_expired'));
  }
}

/** Completes or fails `entry`, or rejects if it must be retried. */
async function processEntry(entry: QueueEntry): Promise<void> {
  if (isExpired(entry)) return failEntry(entry, new ApiError('entry_expired'));

  const { method, path, body } = entry.request;
  inFlightEntryId = entry.id;
  let data: unknown;
  try {
    ({ data } = await apiClient.request<unknown>({ method, url: path, data: body }));
  } catch (caught) {
    const error = toApiError(caught);
    if (await shouldRetry(entry, error)) throw error;
    if (!isAlreadyApplied(entry, error)) return failEntry(entry, error);
  }
  await finishEntry(entry, data);
}

function isAlreadyApplied({ request }: QueueEntry, error: ApiError): boolean {
  const isDuplicateTap = request.kind === 'event' && error.code === 'duplicate_event';
  return isDuplicateTap || (request.method === 'DELETE' && error.status === 404);
}

async function shouldRetry(entry: QueueEntry, error: ApiError): Promise<boolean> {
  if (error.status !== 500) return error.isRetryable || error.status === 401;

  // A 500 counts against the entry only while the server is otherwise healthy; /health rejects if it is not.
  await apiClient.get('/health');
  const serverErrorCount = (serverErrorCounts.get(entry.id) ?? 0) + 1;
  serverErrorCounts.set(entry.id, serverErrorCount);
  return serverErrorCount < MAX_SERVER_ERROR_COUNT;
}

async function finishEntry(entry: QueueEntry, data: unknown): Promise<void> {
  serverErrorCounts.delete(entry.id);
  if (entry.accountId !== getAccountId()) return deleteEntry(entry);

  cacheSavedScheduleRequest(entry.request);
  // Both stores change in the same tick, so that no render shows the change twice or not at all.
  // If the stored row cannot be deleted, it is resent after a restart, which changes nothing.
  await Promise.all([applySavedRequest(entry.request, data), deleteEntry(entry)]).catch(logStorageError);
  entry.request.topics.forEach((topic) =>
    refreshTopic(topic, entry.request.studentId ? [entry.request.studentId] : null),
  );
  entryObservers.get(entry.id)?.onResult({ status: 'saved', data });
}

async function failEntry(entry: QueueEntry, error: ApiError): Promise<void> {
  serverErrorCounts.delete(entry.id);
  const observer = entryObservers.get(entry.id);
  if (observer?.isVisible()) void deleteEntry(entry).catch(logStorageError);
  else await replaceEntry({ ...entry, failureCode: error.code });
  observer?.onResult({ status: 'refused', error });
}

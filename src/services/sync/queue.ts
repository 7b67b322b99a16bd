import { randomUUID } from 'expo-crypto';

import { addEntry, deleteEntry, getExpiry, replaceEntry } from '../../store/queueStore';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { ApiError } from '../api/errors';
import type { StudentResponse } from '../api/schema';
import type { QueueEntry, QueueRequest } from './queueEntry';
import { entryObservers, flushQueue, isInFlight, type SubmitResult } from './queueSender';

export type { SubmitResult };

/** Resolves once `request` is stored on the device, without waiting for the network. Rejects if it is not stored. */
export async function enqueueRequest(request: QueueRequest): Promise<void> {
  await addEntry(request);
  void flushQueue();
}

/** Enqueues `request` and waits up to 15 seconds for its result. Components use `useSubmit`. Never rejects. */
export function submitRequest<TResponse>(
  request: QueueRequest<TResponse>,
  isFormVisible: () => boolean = () => true,
): Promise<SubmitResult<TResponse>> {
  const entryId = randomUUID();
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const onResult = (result: SubmitResult): void => {
      clearTimeout(timer);
      entryObservers.delete(entryId);
      resolve(result as SubmitResult<TResponse>);
    };

    // The observer is registered after the write, so that "waiting" is never reported for an unstored request.
    addEntry(request, entryId).then(
      () => {
        entryObservers.set(entryId, { onResult, isVisible: isFormVisible });
        timer = setTimeout(() => onResult({ status: 'waiting' }), REQUEST_TIMEOUT_MS);
        void flushQueue();
      },
      () => onResult({ status: 'refused', error: new ApiError('storage_error') }),
    );
  });
}

/** Returns a failed entry to its original position in the queue, with a new expiry. */
export async function resendEntry(entry: QueueEntry): Promise<void> {
  await replaceEntry({ ...entry, expiresAt: getExpiry(entry.request), failureCode: null });
  void flushQueue();
}

export function canReassign({ request }: QueueEntry): boolean {
  return request.method === 'POST' && (request.kind === 'event' || request.kind === 'points');
}

/** Resends a failed check-in or points entry for another student, keeping its time. */
export function reassignEntry(entry: QueueEntry, student: StudentResponse): Promise<void> {
  const body = { ...(entry.request.body as object), studentId: student.id };
  return resendEntry({
    ...entry,
    request: { ...entry.request, body, studentId: student.id, label: student.name },
  });
}

/** Deletes a waiting or failed entry. Resolves to false, and deletes nothing, if it is being sent. */
export async function discardEntry(entry: QueueEntry): Promise<boolean> {
  if (isInFlight(entry)) return false;
  await deleteEntry(entry);
  return true;
}

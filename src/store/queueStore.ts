import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { createStoredValue, loadValuesByPrefix, type StoredValue } from '../services/storage/storedValue';
import { isWaiting, type QueueEntry, queueEntrySchema, type QueueRequest } from '../services/sync/queueEntry';

interface QueueState {
  accountId: string | null;
  /** The account's waiting and failed entries, oldest first. */
  entries: QueueEntry[];
  /** The storage keys of the account's rows that are corrupt or in an unknown format. */
  unreadableKeys: string[];
}

export const useQueueStore = create<QueueState>(() => ({ accountId: null, entries: [], unreadableKeys: [] }));

export function selectWaitingCount(state: QueueState): number {
  return state.entries.filter(isWaiting).length;
}

export function selectFailedCount(state: QueueState): number {
  return state.entries.length - selectWaitingCount(state) + state.unreadableKeys.length;
}

function getKeyPrefix(accountId: string): string {
  return `queue/${accountId}/`;
}

// One row per entry: a tap writes a few hundred bytes however long the queue is, and a corrupt row loses one entry.
function getStoredEntry(entry: QueueEntry): StoredValue<QueueEntry> {
  return createStoredValue(getKeyPrefix(entry.accountId) + entry.id, queueEntrySchema);
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time, so that entries become visible in the order of the calls. */
function runSerially<T>(operation: () => Promise<T>): Promise<T> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function updateEntries(accountId: string, update: (entries: QueueEntry[]) => QueueEntry[]): void {
  useQueueStore.setState((state) =>
    state.accountId === accountId ? { entries: update(state.entries) } : state,
  );
}

/** Replaces the queue in memory with the stored entries of `accountId`. Other accounts' entries stay stored. */
export function loadQueue(accountId: string | null): Promise<void> {
  return runSerially(async () => {
    const { values, invalidKeys } = accountId
      ? await loadValuesByPrefix(getKeyPrefix(accountId), queueEntrySchema)
      : { values: [], invalidKeys: [] };
    const entries = values.sort((first, second) => first.sequence - second.sequence);
    useQueueStore.setState({ accountId, entries, unreadableKeys: invalidKeys });
  });
}

export function getExpiry(request: QueueRequest): number | null {
  return request.expiresAfterMs === undefined ? null : Date.now() + request.expiresAfterMs;
}

/** Stores `request` on the device and then adds it to the queue. Rejects if it could not be stored. */
export function addEntry(request: QueueRequest, id: string = randomUUID()): Promise<void> {
  const { accountId } = useQueueStore.getState();
  return runSerially(async () => {
    if (!accountId) throw new Error('Cannot add a queue entry: accountId is null');
    const sequence = (useQueueStore.getState().entries.at(-1)?.sequence ?? 0) + 1;
    const entry = {
      id,
      accountId,
      sequence,
      createdAt: Date.now(),
      expiresAt: getExpiry(request),
      request,
      failureCode: null,
    };
    await getStoredEntry(entry).save(entry);
    updateEntries(accountId, (entries) => [...entries, entry]);
  });
}

/** Stores a changed entry and then updates the queue. Rejects if it could not be stored. */
export function replaceEntry(entry: QueueEntry): Promise<void> {
  return runSerially(async () => {
    if (!useQueueStore.getState().entries.some(({ id }) => id === entry.id)) return;
    await getStoredEntry(entry).save(entry);
    updateEntries(entry.accountId, (entries) =>
      entries.map((other) => (other.id === entry.id ? entry : other)),
    );
  });
}

/** Removes an entry from the queue at once, so that it cannot be sent, and then from storage. */
export function deleteEntry(entry: QueueEntry): Promise<void> {
  updateEntries(entry.accountId, (entries) => entries.filter(({ id }) => id !== entry.id));
  return runSerially(() => getStoredEntry(entry).clear());
}

export async function deleteUnreadableRows(): Promise<void> {
  await AsyncStorage.multiRemove(useQueueStore.getState().unreadableKeys);
  useQueueStore.setState({ unreadableKeys: [] });
}

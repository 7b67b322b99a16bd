import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { createToken } from '../../../dev/testing/apiRecords';
import {
  createErrorResponse,
  startTestSession,
  stubApi,
  type StubRequest,
  type StubResponse,
} from '../../../dev/testing/session';
import { decodeAccount, getAccountId } from '../../store/authStore';
import { useQueueStore } from '../../store/queueStore';
import { MINUTE_MS, SECOND_MS } from '../../utils/dates';
import { enqueueRequest } from './queue';
import { flushQueue } from './queueSender';
import { restoreSession, signOut, startSession } from './session';

const ACCOUNT_IDS = ['first', 'second'];
const ACTIONS = ['enqueue', 'enqueue', 'enqueue', 'enqueueOnFullDisk', 'wait', 'restart', ...ACCOUNT_IDS];
const FAULTS = ['none', 'offline', 'lostResponse', 'proxyError', 'unauthorized', 'refused'];

interface Write {
  id: number;
  accountId: string;
}

/** An idempotent server that takes a second per request and applies `faults` in order. */
function startFaultyServer(faults: string[]) {
  const server = { saved: [] as Write[], maxInFlightCount: 0 };
  const remainingFaults = [...faults];
  let inFlightCount = 0;

  function respond({ body, authorization }: StubRequest): StubResponse {
    const fault = remainingFaults.shift();
    if (fault === 'offline') return 'offline';
    if (fault === 'proxyError') return { status: 502, data: 'Bad Gateway' };
    if (fault === 'unauthorized') return createErrorResponse(401, 'unauthorized');
    if (!server.saved.some(({ id }) => id === body.id)) {
      if (fault === 'refused') return createErrorResponse(422, 'invalid_value');
      server.saved.push({ id: Number(body.id), accountId: decodeAccount(authorization).id });
    }
    return fault === 'lostResponse' ? 'offline' : { status: 201, data: {} };
  }

  stubApi(async (request) => {
    inFlightCount += 1;
    server.maxInFlightCount = Math.max(server.maxInFlightCount, inFlightCount);
    await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
    inFlightCount -= 1;
    return respond(request);
  });
  return server;
}

async function signIn(accountId: string) {
  await signOut();
  await startSession(createToken(accountId));
  void flushQueue();
}

async function runActions(actions: string[]): Promise<Write[]> {
  const acknowledged: Write[] = [];
  for (const [id, action] of actions.entries()) {
    const accountId = getAccountId();
    if (ACCOUNT_IDS.includes(action)) await signIn(action);
    else if (action === 'wait') await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    else if (action === 'restart') await restoreSession();
    else if (accountId) {
      if (action === 'enqueueOnFullDisk')
        jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
      await enqueueRequest({
        kind: 'schedule',
        method: 'POST',
        path: '/schedule',
        body: { id },
        label: String(id),
        topics: [],
      }).then(
        () => acknowledged.push({ id, accountId }),
        () => undefined,
      );
    }
  }
  return acknowledged;
}

/** Signs in until the account has nothing waiting, and returns the ids in its staff list. */
async function drainAccount(accountId: string): Promise<number[]> {
  do {
    await signIn(accountId);
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
  } while (getAccountId() === null);
  const { entries } = useQueueStore.getState();
  expect(entries.filter(({ failureCode }) => failureCode === null)).toEqual([]);
  return entries.map(({ request }) => Number(request.label));
}

test('every acknowledged write is saved in order under its own account, or is in the staff list', async () => {
  jest.useFakeTimers();
  const actionLists = fc.array(fc.constantFrom(...ACTIONS), { maxLength: 30, size: 'max' });
  const faultLists = fc.array(fc.constantFrom(...FAULTS), { maxLength: 20, size: 'max' });

  await fc.assert(
    fc.asyncProperty(actionLists, faultLists, async (actions, faults) => {
      await startTestSession({ accountId: 'first' });
      const server = startFaultyServer(faults);
      const acknowledged = await runActions(actions);

      for (const accountId of ACCOUNT_IDS) {
        const failedIds = await drainAccount(accountId);
        const isOwn = (write: Write) => write.accountId === accountId;
        const expected = acknowledged.filter((write) => isOwn(write) && !failedIds.includes(write.id));
        expect(server.saved.filter(isOwn)).toEqual(expected);
      }
      expect(server.maxInFlightCount).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 100 },
  );
});

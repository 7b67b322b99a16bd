import { QueryObserver } from '@tanstack/react-query';

import { SECOND_MS } from '../../utils/dates';
import { queryClient } from '../api/queryClient';
import { refreshTopic } from './topics';

let serverVersion: number;

/** Each request takes a second, and returns the version at its start. */
function observeVersion() {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, SECOND_MS, serverVersion)));
  const observer = new QueryObserver(queryClient, { queryKey: ['messages', 'version'], queryFn });
  observer.subscribe(() => undefined);
  return { queryFn, getVersion: () => observer.getCurrentResult().data };
}

async function publishChanges(changeCount: number) {
  for (let index = 0; index < changeCount; index++) {
    serverVersion += 1;
    refreshTopic('messages');
    await jest.advanceTimersByTimeAsync(300);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  serverVersion = 0;
});

test('a query keeps updating while changes arrive faster than its responses', async () => {
  const { getVersion } = observeVersion();
  await publishChanges(20);
  expect(getVersion()).toBeGreaterThan(10);
});

test('changes during the first request cause one more request, which includes them', async () => {
  const { queryFn, getVersion } = observeVersion();
  await publishChanges(3);
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
  expect(getVersion()).toBe(3);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

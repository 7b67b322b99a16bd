import { SECOND_MS } from '../../utils/dates';

const MAX_BACKOFF_MS = 30 * SECOND_MS;

/** Returns the delay before the next attempt: 1 second after the first failure, doubling up to 30 seconds. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

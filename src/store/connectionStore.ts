import { create } from 'zustand';

import { MINUTE_MS } from '../utils/dates';

const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

interface ConnectionState {
  /** True from a lost network or an unanswered request until the API answers again. */
  isOffline: boolean;
  isClockSkewed: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOffline: false, isClockSkewed: false }));

export function setOffline(isOffline: boolean): void {
  useConnectionStore.setState({ isOffline });
}

/** Compares the device's clock with a response's `Date` header; `serverTime` is NaN if there was none. */
export function recordServerTime(serverTime: number): void {
  if (Number.isNaN(serverTime)) return;
  useConnectionStore.setState({ isClockSkewed: Math.abs(Date.now() - serverTime) > MAX_CLOCK_SKEW_MS });
}

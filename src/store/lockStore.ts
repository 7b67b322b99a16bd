import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';

import { createStoredValue, logStorageError } from '../services/storage/storedValue';
import { MINUTE_MS } from '../utils/dates';
import { useSchoolStore } from './schoolStore';

export const MAX_PIN_ATTEMPTS = 5;
const MAX_LOCKOUT_MS = 15 * MINUTE_MS;

const lockSchema = z.object({
  /** `signageCheckIn` is the grid opened from Signage, to which it returns. */
  mode: z.enum(['unlocked', 'kiosk', 'signage', 'signageCheckIn']),
  failedAttemptCount: z.number().int().nonnegative(),
  /** Epoch milliseconds until which no PIN is accepted. */
  lockedOutUntil: z.number(),
});

type LockState = z.infer<typeof lockSchema>;

const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, lockedOutUntil: 0 };
const storedLock = createStoredValue('lock', lockSchema);

export const useLockStore = create<LockState>(() => ({ mode: 'kiosk', ...NO_FAILED_ATTEMPTS }));

async function updateLock(changes: Partial<LockState>): Promise<void> {
  useLockStore.setState(changes);
  await storedLock.save(useLockStore.getState()).catch(logStorageError);
}

/** Restores the attempt limit. The app always starts locked, on Signage if that was open. */
export async function loadLock(): Promise<void> {
  const stored = await storedLock.load();
  const wasOnSignage = stored?.mode === 'signage' || stored?.mode === 'signageCheckIn';
  useLockStore.setState({ ...(stored ?? NO_FAILED_ATTEMPTS), mode: wasOnSignage ? 'signage' : 'kiosk' });
}

export function lockKiosk(): void {
  void updateLock({ mode: 'kiosk' });
}

export function openSignage(): void {
  void updateLock({ mode: 'signage' });
}

export function openSignageCheckIn(): void {
  void updateLock({ mode: 'signageCheckIn' });
}

/** Opens the staff screens. Call it only after the PIN or the account password was verified. */
export function unlock(): void {
  void updateLock({ mode: 'unlocked', ...NO_FAILED_ATTEMPTS });
}

export function resetPinAttempts(): Promise<void> {
  return updateLock(NO_FAILED_ATTEMPTS);
}

/**
 * Checks `pin` on the device and counts a failure. The fifth failure in a row starts a one-minute lockout,
 * which doubles with each further failure.
 */
export async function verifyPin(pin: string): Promise<boolean> {
  if (Date.now() < useLockStore.getState().lockedOutUntil) return false;

  const [salt, expectedDigest] = useSchoolStore.getState().school?.kioskPinHash.split(':') ?? [];
  if ((await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}${pin}`)) === expectedDigest) {
    await resetPinAttempts();
    return true;
  }

  const failedAttemptCount = useLockStore.getState().failedAttemptCount + 1;
  const excessCount = failedAttemptCount - MAX_PIN_ATTEMPTS;
  const lockedOutUntil =
    excessCount < 0 ? 0 : Date.now() + Math.min(MINUTE_MS * 2 ** excessCount, MAX_LOCKOUT_MS);
  await updateLock({ failedAttemptCount, lockedOutUntil });
  return false;
}

import { z } from 'zod';
import { create } from 'zustand';

import { createStoredValue, logStorageError } from '../services/storage/storedValue';

const preferencesSchema = z.object({
  language: z.enum(['system', 'ja', 'en']).default('system'),
  oneTapCheckIn: z.boolean().default(false),
});

/** Settings of this device. They are not sent to the server and survive a sign-out. */
type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES = preferencesSchema.parse({});
const storedPreferences = createStoredValue('preferences', preferencesSchema);

export const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES);

export async function loadPreferences(): Promise<void> {
  usePreferencesStore.setState((await storedPreferences.load()) ?? DEFAULT_PREFERENCES);
}

export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferencesStore.setState(changes);
  await storedPreferences.save(usePreferencesStore.getState()).catch(logStorageError);
}

import { z } from 'zod';

import type { SchoolResponse } from '../api/schema';
import { getSecureStorage } from './secrets';
import { CACHE_KEY_PREFIX, createStoredValue } from './storedValue';

const PIN_HASH_KEY = 'kioskPinHash';

// Only the fields that the kiosk needs offline are required, so a cache stays valid when the API gains a field.
const requiredFieldsSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  pointsPerArrival: z.number(),
  dupWindowMin: z.number(),
});

const storedSchool = createStoredValue(
  `${CACHE_KEY_PREFIX}school`,
  z.custom<Omit<SchoolResponse, 'kioskPinHash'>>((value) => requiredFieldsSchema.safeParse(value).success),
);

export async function loadCachedSchool(): Promise<SchoolResponse | null> {
  const [school, kioskPinHash] = await Promise.all([
    storedSchool.load(),
    getSecureStorage().getItem(PIN_HASH_KEY),
  ]);
  return school && kioskPinHash ? { ...school, kioskPinHash } : null;
}

export async function saveCachedSchool({ kioskPinHash, ...school }: SchoolResponse): Promise<void> {
  await Promise.all([getSecureStorage().setItem(PIN_HASH_KEY, kioskPinHash), storedSchool.save(school)]);
}

export function clearCachedPinHash(): Promise<void> {
  return getSecureStorage().deleteItem(PIN_HASH_KEY);
}

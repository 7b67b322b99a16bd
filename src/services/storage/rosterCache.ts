import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { StudentResponse } from '../api/schema';
import { CACHE_KEY_PREFIX, loadValuesByPrefix, serializeValue } from './storedValue';

// Android cannot read a row over 2 MB. With 64 rows, one holds about 50 KB at 5,000 students.
const SHARD_COUNT = 64;
const KEY_PREFIX = `${CACHE_KEY_PREFIX}roster/`;

// Only the fields that the kiosk needs offline are required, so a cache stays valid when the API gains a field.
const requiredFieldsSchema = z.object({
  id: z.string(),
  name: z.string(),
  reading: z.string(),
  sortKey: z.string(),
  active: z.boolean(),
  presence: z.enum(['in', 'out']),
  presenceSince: z.string().nullable(),
  pointsTotal: z.number(),
  guardians: z.array(z.unknown()),
});

const shardSchema = z.array(
  z.custom<StudentResponse>((value) => requiredFieldsSchema.safeParse(value).success),
);

function getShardIndex(studentId: string): number {
  return (parseInt(studentId.slice(-2), 16) || 0) % SHARD_COUNT;
}

/** Resolves to null if no roster is cached. */
export async function loadCachedRoster(): Promise<StudentResponse[] | null> {
  const { values: shards } = await loadValuesByPrefix(KEY_PREFIX, shardSchema);
  return shards.length > 0 ? shards.flat() : null;
}

/** Writes the shards that contain `changedIds`, or all shards if it is null. `students` is the whole roster. */
export function saveCachedRoster(students: StudentResponse[], changedIds: string[] | null): Promise<void> {
  const indexes = changedIds?.map(getShardIndex) ?? Array.from({ length: SHARD_COUNT }, (_, index) => index);
  if (indexes.length === 0) return Promise.resolve();

  const shards = new Map<number, StudentResponse[]>(indexes.map((index) => [index, []]));
  for (const student of students) shards.get(getShardIndex(student.id))?.push(student);
  return AsyncStorage.multiSet(
    [...shards].map(([index, shard]) => [KEY_PREFIX + index, serializeValue(shard)]),
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_VERSION = 1;

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Returns the data of a `serializeValue` result, or null if it is absent, of another version or invalid. */
function parseValue<T>(text: string | null, schema: z.ZodType<T>): T | null {
  if (text === null) return null;
  try {
    return schema.parse(
      z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() }).parse(JSON.parse(text)).data,
    );
  } catch {
    return null;
  }
}

export interface StoredValue<T> {
  /** Resolves to null if nothing valid is stored. */
  load: () => Promise<T | null>;
  save: (value: T) => Promise<void>;
  clear: () => Promise<void>;
}

/** Returns accessors for one versioned AsyncStorage value that is validated when loaded. */
export function createStoredValue<T>(key: string, schema: z.ZodType<T>): StoredValue<T> {
  return {
    load: async () => parseValue(await AsyncStorage.getItem(key), schema),
    save: (value) => AsyncStorage.setItem(key, serializeValue(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}

/** Loads the rows whose key starts with `keyPrefix`. Invalid rows stay in storage. */
export async function loadValuesByPrefix<T>(
  keyPrefix: string,
  schema: z.ZodType<T>,
): Promise<{ values: T[]; invalidKeys: string[] }> {
  const keys = await getKeysByPrefix(keyPrefix);
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  const values: T[] = [];
  const invalidKeys: string[] = [];
  for (const [key, text] of rows) {
    const value = parseValue(text, schema);
    if (value === null) invalidKeys.push(key);
    else values.push(value);
  }
  return { values, invalidKeys };
}

export async function clearValuesByPrefix(keyPrefix: string): Promise<void> {
  const keys = await getKeysByPrefix(keyPrefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function getKeysByPrefix(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Values under this key prefix are copies of the account's server data, and are cleared at sign-out. */
export const CACHE_KEY_PREFIX = 'cache/';

/** Rejection handler for a write that the app can work without, such as a cache update. */
export function logStorageError(error: unknown): void {
  console.warn('Device storage operation failed', error);
}

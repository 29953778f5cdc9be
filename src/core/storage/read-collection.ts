import * as z from 'zod/mini';
import { appDataSchema, type AppData, type CollectionName } from '@/core/domain/app-data';
import type { StorageProblem } from '@/core/domain/storage-problem';
import type { KeyValueStorage } from '@/core/services/key-value-storage/key-value-storage';
import { getBakKey } from './keys';

export interface CollectionReadResult<Name extends CollectionName> {
  /** Absent when the key is missing or nothing in its payload is usable. */
  value?: AppData[Name];
  problem?: StorageProblem['kind'];
}

const collectionSchemas: { [Name in CollectionName]: z.ZodMiniType<AppData[Name], AppData[Name]> } =
  appDataSchema.shape;

/** A compiled validator is about ten times faster, which repays compiling from about this size. */
const MIN_COMPILED_RECORD_COUNT = 200;

/** Returns undefined for invalid JSON. */
export function parseJson(payload: string): unknown {
  try {
    return JSON.parse(payload);
  } catch {
    return undefined;
  }
}

/** Copies `payload` to the first unused `.bak` key of `key`. */
export async function writeBakKey(
  storage: KeyValueStorage,
  key: string,
  payload: string,
): Promise<void> {
  const keys = new Set(await storage.getAllKeys());
  let index = 1;
  while (keys.has(getBakKey(key, index))) index += 1;
  await storage.setItem(getBakKey(key, index), payload);
}

/** Validates a collection's parsed JSON. In an array, an invalid record costs only that record. */
export function validateCollection<Name extends CollectionName>(
  name: Name,
  value: unknown,
): CollectionReadResult<Name> {
  const isLarge = Array.isArray(value) && value.length >= MIN_COMPILED_RECORD_COUNT;
  const baseSchema: z.ZodMiniType<AppData[Name], AppData[Name]> = collectionSchemas[name];
  const schema = isLarge ? z.compile(baseSchema) : baseSchema;
  if (z.validate(schema, value)) return { value };
  const records = Array.isArray(value) && value.filter((record) => z.validate(schema, [record]));
  const result = schema.safeParse(records);
  return result.success
    ? { value: result.data, problem: 'invalid-records' }
    : { problem: 'corrupt' };
}

/** Reads one collection, and copies a payload that is not wholly valid to a `.bak` key. */
export async function readCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<CollectionReadResult<Name>> {
  let result: CollectionReadResult<Name> = {};
  try {
    const payload = await storage.getItem(name);
    if (payload === null) return result;
    result = validateCollection(name, parseJson(payload));
    if (result.problem) await writeBakKey(storage, name, payload);
    return result;
  } catch {
    return { ...result, problem: 'unavailable' };
  }
}

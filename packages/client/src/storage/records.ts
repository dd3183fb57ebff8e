import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "./database";
import { parseJson } from "./parse-json";
import type { StorageChange } from "./write-buffer";

/** A null `record` removes the key. */
export function createRecordChange(key: string, record: unknown): StorageChange {
  return { key, value: record === null ? null : JSON.stringify(record) };
}

/** Resolves with null for a missing value, and for an invalid one after quarantining it. */
export async function readRecord<Value>(
  database: Database,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await database.readValue(key);
  if (text === null) {
    return null;
  }
  const result = schema.safeParse(parseJson(text));
  if (result.success) {
    return result.data;
  }
  database.quarantineValue(key, text);
  database.writeInBackground([createRecordChange(key, null)]);
  return null;
}

export type CacheStore<Value> = StoreApi<{ value: Value | null }>;

/** A store whose changes take effect at once and are persisted in the background. */
export async function loadCacheStore<Value>(
  database: Database,
  key: string,
  schema: ZodType<Value>,
): Promise<CacheStore<Value>> {
  const storedValue = await readRecord(database, key, schema);
  const store = createStore<{ value: Value | null }>(() => ({ value: storedValue }));
  store.subscribe(({ value }) => database.writeInBackground([createRecordChange(key, value)]));
  return store;
}

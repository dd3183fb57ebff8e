import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "./database";
import { createRecordChange, readRecord } from "./records";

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

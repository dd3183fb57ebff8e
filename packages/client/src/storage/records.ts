import type { ZodType } from "zod";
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

import { z } from "zod";
import { createRecordChange } from "./records";
import { STORAGE_KEYS } from "./storage-keys";
import type { StorageChange } from "./write-buffer";

// A transaction record maps each key to its next record, or to null for a removal. It is written
// before its changes and removed after them, so `openDatabase` can replay an unfinished one.

export const transactionSchema = z
  .record(z.string(), z.unknown())
  .transform((records) =>
    Object.entries(records).map(([key, record]) => createRecordChange(key, record)),
  );

export const END_TRANSACTION: StorageChange = { key: STORAGE_KEYS.transaction, value: null };

/** Each `value` of `changes` is JSON already, and is embedded as it is. */
export function createTransactionChange(changes: StorageChange[]): StorageChange {
  const members = changes.map(({ key, value }) => `${JSON.stringify(key)}:${value ?? "null"}`);
  return { key: STORAGE_KEYS.transaction, value: `{${members.join(",")}}` };
}

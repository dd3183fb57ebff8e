import { createDatabase, type Database } from "./database";
import type { KeyValueStorage } from "./key-value-storage";
import { readRecord } from "./records";
import { STORAGE_FORMAT_VERSION, STORAGE_KEYS } from "./storage-keys";
import { runWithUserRetry, type StorageStatusStore } from "./storage-status";
import { END_TRANSACTION, transactionSchema } from "./transaction";
import { createWriteBuffer } from "./write-buffer";

/** Resolves with null, and changes nothing, when a newer release wrote the stored data. */
export async function openDatabase(
  storage: KeyValueStorage,
  statusStore: StorageStatusStore,
): Promise<Database | null> {
  const [storedKeys, storedVersion] = await runWithUserRetry(statusStore, "read", () =>
    Promise.all([storage.getAllKeys(), storage.getItem(STORAGE_KEYS.formatVersion)]),
  );
  if (Number(storedVersion) > STORAGE_FORMAT_VERSION) {
    return null;
  }

  const buffer = createWriteBuffer(storage, storedKeys);
  const currentVersion = String(STORAGE_FORMAT_VERSION);
  if (storedVersion !== currentVersion) {
    buffer.bufferChanges([{ key: STORAGE_KEYS.formatVersion, value: currentVersion }]);
  }

  const database = createDatabase(buffer, statusStore);
  const transaction = await database.runExclusive(() =>
    readRecord(database, STORAGE_KEYS.transaction, transactionSchema),
  );
  if (transaction !== null) {
    buffer.bufferChanges([...transaction, END_TRANSACTION]);
  }
  return database;
}

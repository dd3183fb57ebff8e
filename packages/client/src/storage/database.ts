import { QUARANTINE_KEY_PREFIX, STORAGE_KEYS } from "./storage-keys";
import { runWithUserRetry, type StorageStatusStore, WriteCancelledError } from "./storage-status";
import { createTaskQueue, type RunExclusive } from "./task-queue";
import type { StorageChange, WriteBuffer } from "./write-buffer";

/** `readValue` and `commitChanges` must be called inside `runExclusive`. */
export type Database = {
  runExclusive: RunExclusive;
  listKeys(prefix: string): string[];
  /** A failure holds the queue until a retry succeeds, so nothing is written in the meantime. */
  readValue(key: string): Promise<string | null>;
  /** Atomic, and durable once resolved. Rejects with `WriteCancelledError`. */
  commitChanges(changes: StorageChange[]): Promise<void>;
  /** For values that can be derived again. A failure is retried, and shown, by the next commit. */
  writeInBackground(changes: StorageChange[]): void;
  /** Keeps a copy of an invalid `value`. The copy is written before any later change to `key`. */
  quarantineValue(key: string, value: string): void;
};

export const END_TRANSACTION: StorageChange = { key: STORAGE_KEYS.transaction, value: null };

export function createDatabase(buffer: WriteBuffer, statusStore: StorageStatusStore): Database {
  const runExclusive = createTaskQueue();

  /** Unwritten changes stay buffered, so a failure here loses nothing. */
  async function tryFlushChanges(): Promise<void> {
    await buffer.flushChanges().catch(() => undefined);
  }

  /** Writing the transaction record is the commit; `openDatabase` replays an unfinished one. */
  async function commitTransaction(changes: StorageChange[]): Promise<void> {
    try {
      await buffer.writeThrough({ key: STORAGE_KEYS.transaction, value: JSON.stringify(changes) });
    } catch (error) {
      // A write that reported failure may have persisted, and must not be replayed over newer data.
      buffer.bufferChanges([END_TRANSACTION]);
      throw error;
    }
    buffer.bufferChanges([...changes, END_TRANSACTION]);
    await tryFlushChanges();
  }

  async function commitChanges(changes: StorageChange[]): Promise<void> {
    const [firstChange] = changes;
    if (firstChange === undefined) {
      return;
    }
    await runWithUserRetry(statusStore, "write", () =>
      changes.length === 1 ? buffer.writeThrough(firstChange) : commitTransaction(changes),
    );
  }

  function writeInBackground(changes: StorageChange[]): void {
    buffer.bufferChanges(changes);
    void runExclusive(tryFlushChanges);
  }

  function quarantineValue(key: string, value: string): void {
    const index = buffer.listKeys(QUARANTINE_KEY_PREFIX).length;
    writeInBackground([{ key: `${QUARANTINE_KEY_PREFIX}${index}/${key}`, value }]);
    statusStore.setState({ hasUnreportedDamage: true });
  }

  return {
    runExclusive,
    listKeys: buffer.listKeys,
    readValue: (key) => runWithUserRetry(statusStore, "read", () => buffer.readValue(key)),
    commitChanges,
    writeInBackground,
    quarantineValue,
  };
}

/** Runs `task` exclusively. Resolves with null when a write failed and the user cancelled it. */
export async function runSaveTask<Result>(
  database: Database,
  task: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await database.runExclusive(task);
  } catch (error) {
    if (error instanceof WriteCancelledError) {
      return null;
    }
    throw error;
  }
}

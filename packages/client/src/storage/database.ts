import { QUARANTINE_KEY_PREFIX } from "./storage-keys";
import { runWithUserRetry, type StorageStatusStore, WriteCancelledError } from "./storage-status";
import { createTaskQueue, type RunExclusive } from "./task-queue";
import { createTransactionChange, END_TRANSACTION } from "./transaction";
import type { StorageChange, WriteBuffer } from "./write-buffer";

/** `readValue`, `commitChanges` and `commitInBackground` must be called inside `runExclusive`. */
export type Database = {
  runExclusive: RunExclusive;
  listKeys(prefix: string): string[];
  /** A failure holds the queue until a retry succeeds, so nothing is written in the meantime. */
  readValue(key: string): Promise<string | null>;
  /** Atomic, and durable once resolved. Rejects with `WriteCancelledError`. */
  commitChanges(changes: StorageChange[]): Promise<void>;
  /** For a change that can be derived again. Its key keeps either the old or the new value. */
  commitInBackground(change: StorageChange): void;
  /** Not atomic. A failure is retried, and shown, by the next `commitChanges`. */
  writeInBackground(changes: StorageChange[]): void;
  /** Keeps a copy of an invalid `value`. The copy is written before any later change to `key`. */
  quarantineValue(key: string, value: string): void;
};

export function createDatabase(buffer: WriteBuffer, statusStore: StorageStatusStore): Database {
  const runExclusive = createTaskQueue();

  /** Unwritten changes stay buffered, so a failure here loses nothing. */
  async function tryFlushChanges(): Promise<void> {
    await buffer.flushChanges().catch(() => undefined);
  }

  /** Writing the transaction record is the commit. */
  async function commitTransaction(changes: StorageChange[]): Promise<void> {
    try {
      await buffer.writeThrough(createTransactionChange(changes));
    } catch (error) {
      // A write that reported failure may have persisted, and must not be replayed over newer data.
      buffer.bufferChanges([END_TRANSACTION]);
      throw error;
    }
    buffer.bufferChanges([...changes, END_TRANSACTION]);
    await tryFlushChanges();
  }

  async function commitChanges(changes: StorageChange[]): Promise<void> {
    if (changes.length > 0) {
      await runWithUserRetry(statusStore, "write", () => commitTransaction(changes));
    }
  }

  function writeInBackground(changes: StorageChange[]): void {
    buffer.bufferChanges(changes);
    void runExclusive(tryFlushChanges);
  }

  function commitInBackground(change: StorageChange): void {
    writeInBackground([createTransactionChange([change]), change, END_TRANSACTION]);
  }

  function quarantineValue(key: string, value: string): void {
    const index = buffer.listKeys(QUARANTINE_KEY_PREFIX).length;
    writeInBackground([{ key: `${QUARANTINE_KEY_PREFIX}${index}/${key}`, value }]);
    statusStore.setState({ hasUnreportedCorruption: true });
  }

  return {
    runExclusive,
    listKeys: buffer.listKeys,
    readValue: (key) => runWithUserRetry(statusStore, "read", () => buffer.readValue(key)),
    commitChanges,
    commitInBackground,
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

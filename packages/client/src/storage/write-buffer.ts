import type { KeyValueStorage } from "./key-value-storage";

/** A null `value` removes the key. */
export type StorageChange = { key: string; value: string | null };

/** Storage with an ordered buffer of changes. Reads see buffered changes before they are flushed. */
export type WriteBuffer = {
  listKeys(prefix: string): string[];
  readValue(key: string): Promise<string | null>;
  bufferChanges(changes: StorageChange[]): void;
  /** On a failure, the failed change and those after it stay buffered. */
  flushChanges(): Promise<void>;
  /** Flushes the buffer, then writes `change`. On a failure, `change` is not buffered. */
  writeThrough(change: StorageChange): Promise<void>;
};

export function createWriteBuffer(
  storage: KeyValueStorage,
  storedKeys: readonly string[],
): WriteBuffer {
  const keys = new Set(storedKeys);
  const bufferedChanges: StorageChange[] = [];

  function updateKeys({ key, value }: StorageChange): void {
    if (value === null) {
      keys.delete(key);
    } else {
      keys.add(key);
    }
  }

  function writeChange({ key, value }: StorageChange): Promise<void> {
    return value === null ? storage.removeItem(key) : storage.setItem(key, value);
  }

  async function flushChanges(): Promise<void> {
    while (bufferedChanges[0] !== undefined) {
      await writeChange(bufferedChanges[0]);
      bufferedChanges.shift();
    }
  }

  return {
    listKeys: (prefix) => [...keys].filter((key) => key.startsWith(prefix)),
    async readValue(key) {
      const lastChange = bufferedChanges.filter((change) => change.key === key).at(-1);
      return lastChange === undefined ? storage.getItem(key) : lastChange.value;
    },
    bufferChanges(changes) {
      bufferedChanges.push(...changes);
      changes.forEach(updateKeys);
    },
    flushChanges,
    async writeThrough(change) {
      await flushChanges();
      await writeChange(change);
      updateKeys(change);
    },
  };
}

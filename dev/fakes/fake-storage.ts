import type { KeyValueStorage } from "@berapa/client/storage/key-value-storage";

type StorageFaults = {
  /** Makes reads reject, or succeed again. */
  setReadFailure(isFailing: boolean): void;
  /** Makes writes reject as on a full disk, or succeed again. */
  setWriteFailure(isFailing: boolean): void;
  /** Lets `writeCount` more writes succeed and rejects the rest, as if the process had ended. */
  failAfterWrites(writeCount: number): void;
};

export type FakeStorage = KeyValueStorage & StorageFaults & { values: Map<string, string> };

export function addStorageFaults(storage: KeyValueStorage): KeyValueStorage & StorageFaults {
  let isReadFailing = false;
  let remainingWriteCount = Number.POSITIVE_INFINITY;

  function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    return isReadFailing ? Promise.reject(new Error("Injected read failure")) : read();
  }

  function runWrite(write: () => Promise<void>): Promise<void> {
    if (remainingWriteCount === 0) {
      return Promise.reject(new Error("Injected write failure"));
    }
    remainingWriteCount -= 1;
    return write();
  }

  return {
    getAllKeys: () => runRead(() => storage.getAllKeys()),
    getItem: (key) => runRead(() => storage.getItem(key)),
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
    setReadFailure(isFailing) {
      isReadFailing = isFailing;
    },
    setWriteFailure(isFailing) {
      remainingWriteCount = isFailing ? 0 : Number.POSITIVE_INFINITY;
    },
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}

/** In-memory storage with injectable faults. */
export function createFakeStorage(initialValues: Iterable<[string, string]> = []): FakeStorage {
  const values = new Map(initialValues);
  const storage = addStorageFaults({
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  });
  return { ...storage, values };
}

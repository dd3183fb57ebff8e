/**
 * The subset of async-storage in use. On iOS, a write that fails or is interrupted can leave the old
 * value, the new value or none, so even a change to one key needs a transaction record.
 */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

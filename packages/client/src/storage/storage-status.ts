import { createStore, type StoreApi } from "zustand/vanilla";
import { logError } from "../diagnostics/log-error";

/** All storage access is paused until `retry` or `cancel` is called. */
export type StorageFailure =
  { operation: "read"; retry(): void } | { operation: "write"; retry(): void; cancel(): void };

type StorageStatus = {
  failure: StorageFailure | null;
  /** True from the moment a value is quarantined until the user has been told. */
  hasUnreportedCorruption: boolean;
};

export type StorageStatusStore = StoreApi<StorageStatus>;

export class WriteCancelledError extends Error {}

export function createStorageStatusStore(): StorageStatusStore {
  return createStore<StorageStatus>(() => ({ failure: null, hasUnreportedCorruption: false }));
}

function waitForRetry(
  statusStore: StorageStatusStore,
  operation: StorageFailure["operation"],
): Promise<void> {
  return new Promise((resolve, reject) => {
    function cancel(): void {
      reject(new WriteCancelledError("The user cancelled a failed write"));
    }
    statusStore.setState({ failure: { operation, retry: () => resolve(), cancel } });
  });
}

/** Publishes each failure of `attempt` in `statusStore`, and repeats it when the user retries. */
export async function runWithUserRetry<Result>(
  statusStore: StorageStatusStore,
  operation: StorageFailure["operation"],
  attempt: () => Promise<Result>,
): Promise<Result> {
  try {
    while (true) {
      try {
        return await attempt();
      } catch (error) {
        logError(`Storage ${operation} failed`, error);
        await waitForRetry(statusStore, operation);
      }
    }
  } finally {
    statusStore.setState({ failure: null });
  }
}

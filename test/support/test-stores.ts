import type { AppStores } from "@berapa/client/app/app-stores";
import { loadAppStores } from "@berapa/client/app/load-app-stores";
import {
  prepareRestore,
  type RestorePreparation,
  restoreBackup,
} from "@berapa/client/backup/restore-backup";
import { visitMonths } from "@berapa/client/journal/journal-months";
import {
  createStorageStatusStore,
  type StorageFailure,
  type StorageStatusStore,
} from "@berapa/client/storage/storage-status";
import type { DateRange } from "@berapa/core/calendar/local-date";
import type { Entry } from "@berapa/core/entries/entry";
import { UNBOUNDED_DATE_RANGE } from "@berapa/core/journal/history-lock";
import { createFakeStorage } from "@berapa/dev/fakes/fake-storage";
import { type SeedState, writeAppState } from "@berapa/dev/seed/write-app-state";
import { createTestServices, type TestServices } from "./create-test-services";

export type TestStores = AppStores & { services: TestServices };

export async function createSeededServices(seedState: SeedState = {}): Promise<TestServices> {
  const services = createTestServices({ bundledRateSet: null });
  await writeAppState(services, seedState);
  return services;
}

export async function loadTestStores(services: TestServices): Promise<TestStores> {
  const stores = await loadAppStores(services, createStorageStatusStore());
  if (stores === null) {
    throw new Error("services.storage holds a newer format version");
  }
  return { ...stores, services };
}

export async function createTestStores(seedState?: SeedState): Promise<TestStores> {
  return loadTestStores(await createSeededServices(seedState));
}

export async function waitForQueuedWrites(stores: AppStores): Promise<void> {
  await stores.database.runExclusive(async () => undefined);
}

/** Launches again on a copy of the storage, which has no faults and no earlier writer. */
export async function restartStores(stores: TestStores): Promise<TestStores> {
  await waitForQueuedWrites(stores);
  const { services } = stores;
  return loadTestStores({ ...services, storage: createFakeStorage(services.storage.values) });
}

/** The entries of the months that overlap `dateRange`, newest first. */
export async function loadEntries(
  stores: AppStores,
  dateRange: DateRange | null = UNBOUNDED_DATE_RANGE,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  await visitMonths(stores, dateRange, (journalMonth) => entries.push(...journalMonth.entries));
  return entries;
}

export function waitForStorageFailure(statusStore: StorageStatusStore): Promise<StorageFailure> {
  return new Promise((resolve) =>
    statusStore.subscribe(({ failure }) => failure && resolve(failure)),
  );
}

/** Answers every write failure as a user who presses Cancel. */
export function cancelFailedWrites(stores: AppStores): void {
  stores.storageStatus.subscribe(
    ({ failure }) => failure?.operation === "write" && failure.cancel(),
  );
}

export function prepareRestoreFromText(
  stores: AppStores,
  text: string,
): Promise<RestorePreparation> {
  return prepareRestore(stores, { sizeInBytes: text.length, readText: async () => text });
}

export async function restoreFromText(stores: AppStores, text: string): Promise<boolean> {
  const preparation = await prepareRestoreFromText(stores, text);
  if (preparation.status === "refused") {
    throw new Error(`Backup refused: ${JSON.stringify(preparation.refusal)}`);
  }
  return restoreBackup(stores, preparation.plan);
}

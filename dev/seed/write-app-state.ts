import type { AppServices } from "@berapa/client/app/app-services";
import type { KeyValueStorage } from "@berapa/client/storage/key-value-storage";
import { splitIntoPages } from "@berapa/client/storage/pages";
import { createRecordChange } from "@berapa/client/storage/records";
import {
  getMonthKeyPrefix,
  SESSIONS_KEY_PREFIX,
  STORAGE_FORMAT_VERSION,
  STORAGE_KEYS,
} from "@berapa/client/storage/storage-keys";
import { listPageChanges } from "@berapa/client/storage/stored-pages";
import type { StorageChange } from "@berapa/client/storage/write-buffer";
import { readCurrentTime } from "@berapa/client/time/current-time";
import { getMonth } from "@berapa/core/calendar/local-date";
import type { Entitlement } from "@berapa/core/entitlement/entitlement";
import { groupEntries } from "@berapa/core/entries/group-entries";
import type { RateSet } from "@berapa/core/rates/rate-set";
import { createDefaultSettings, type Settings } from "@berapa/core/settings/settings";
import { createFixedRateSet } from "../fakes/fake-rate-source";
import { createSeedRecords, type SeedEntry } from "./seed-records";

const APP_KEY_PREFIX = "berapa/";

const DEFAULT_SEED_SETTINGS: Settings = {
  ...createDefaultSettings("US"),
  sourceCurrency: "IDR",
  onboarded: true,
};

/** JSON-serializable. The defaults are an onboarded free user with home USD, source IDR and rates. */
export type SeedState = {
  settings?: Partial<Settings>;
  /** Null stores no rates. */
  rateSet?: RateSet | null;
  /** Oldest first. */
  entries?: SeedEntry[];
  usedScanCount?: number;
  entitlement?: Entitlement;
  lastTimeZone?: string;
};

function listPageWrites(keyPrefix: string, items: unknown[]): StorageChange[] {
  return listPageChanges(keyPrefix, [], splitIntoPages(items));
}

export async function eraseAppState(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(APP_KEY_PREFIX));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Replaces the app's stored data with `state`. Call it before the stores are loaded. */
export async function writeAppState(
  { storage, clock }: Pick<AppServices, "storage" | "clock">,
  state: SeedState,
): Promise<void> {
  const currentTime = readCurrentTime(clock);
  const { instant, localDate } = currentTime;
  const settings = { ...DEFAULT_SEED_SETTINGS, ...state.settings };
  const rateSet = state.rateSet === undefined ? createFixedRateSet(instant) : state.rateSet;
  const { entries, openSession, closedSessions } = createSeedRecords(
    state.entries ?? [],
    currentTime,
    { ...settings, rateSet },
  );
  const entriesByMonth = groupEntries(entries, (entry) => getMonth(entry.localDate));

  const changes = [
    createRecordChange(STORAGE_KEYS.formatVersion, STORAGE_FORMAT_VERSION),
    createRecordChange(STORAGE_KEYS.settings, settings),
    createRecordChange(STORAGE_KEYS.rateSet, rateSet),
    createRecordChange(STORAGE_KEYS.scanQuota, [
      { day: localDate, used: state.usedScanCount ?? 0 },
    ]),
    createRecordChange(STORAGE_KEYS.entitlement, state.entitlement ?? null),
    createRecordChange(STORAGE_KEYS.lastTimeZone, state.lastTimeZone ?? null),
    createRecordChange(STORAGE_KEYS.openSession, openSession),
    ...listPageWrites(SESSIONS_KEY_PREFIX, closedSessions),
    ...[...entriesByMonth].flatMap(([month, monthEntries]) =>
      listPageWrites(getMonthKeyPrefix(month), monthEntries),
    ),
  ];

  await eraseAppState(storage);
  for (const { key, value } of changes) {
    if (value !== null) {
      await storage.setItem(key, value);
    }
  }
}

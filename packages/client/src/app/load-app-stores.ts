import { entitlementSchema } from "@berapa/core/entitlement/entitlement";
import { scanQuotaSchema } from "@berapa/core/quota/scan-quota";
import { rateSetSchema } from "@berapa/core/rates/rate-set";
import { createDefaultSettings, settingsSchema } from "@berapa/core/settings/settings";
import { QueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { diagnosticsLogSchema, startDiagnosticsLog } from "../diagnostics/diagnostics-log";
import { readMonth } from "../journal/journal-months";
import { listMonthsInRange, readJournalState } from "../journal/journal-state";
import { getLimitDateRange } from "../limits/spending";
import { applyBundledRateSet } from "../rates/rate-cache";
import { loadCacheStore } from "../storage/cache-store";
import type { Database } from "../storage/database";
import { openDatabase } from "../storage/open-database";
import { readRecord } from "../storage/records";
import { STORAGE_KEYS } from "../storage/storage-keys";
import type { StorageStatusStore } from "../storage/storage-status";
import { readCurrentTime } from "../time/current-time";
import type { AppServices } from "./app-services";
import type { AppStores } from "./app-stores";

async function readAppStores(
  services: AppServices,
  database: Database,
  storageStatus: StorageStatusStore,
): Promise<AppStores> {
  const storedSettings = await readRecord(database, STORAGE_KEYS.settings, settingsSchema);
  const settings =
    storedSettings ?? createDefaultSettings(services.deviceInfo.getLocale().regionCode);
  const journalState = await readJournalState(database, services);
  const currentTime = readCurrentTime(services.clock);
  const stores: AppStores = {
    services,
    database,
    storageStatus,
    queryClient: new QueryClient(),
    time: createStore(() => currentTime),
    settings: createStore(() => settings),
    journal: createStore(() => journalState),
    rateSet: await loadCacheStore(database, STORAGE_KEYS.rateSet, rateSetSchema),
    scanQuota: await loadCacheStore(database, STORAGE_KEYS.scanQuota, scanQuotaSchema),
    entitlement: await loadCacheStore(database, STORAGE_KEYS.entitlement, entitlementSchema),
    lastTimeZone: await loadCacheStore(database, STORAGE_KEYS.lastTimeZone, z.string()),
    diagnostics: await loadCacheStore(database, STORAGE_KEYS.diagnostics, diagnosticsLogSchema),
  };
  applyBundledRateSet(stores);
  // Only the months behind today's total and the limits are read, so launch time is constant.
  for (const month of listMonthsInRange(journalState, getLimitDateRange(currentTime.localDate))) {
    await readMonth(stores, month);
  }
  return stores;
}

/**
 * Stays pending while `storageStatus` reports a read failure; no store exists until every read has
 * succeeded. Resolves with null when a newer release wrote the stored data.
 */
export async function loadAppStores(
  services: AppServices,
  storageStatus: StorageStatusStore,
): Promise<AppStores | null> {
  const database = await openDatabase(services.storage, storageStatus);
  if (database === null) {
    return null;
  }
  const stores = await database.runExclusive(() =>
    readAppStores(services, database, storageStatus),
  );
  startDiagnosticsLog(stores);
  return stores;
}

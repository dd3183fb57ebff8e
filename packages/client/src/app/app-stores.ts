import type { Entitlement } from "@berapa/core/entitlement/entitlement";
import type { ScanQuota } from "@berapa/core/quota/scan-quota";
import type { RateSet } from "@berapa/core/rates/rate-set";
import type { Settings } from "@berapa/core/settings/settings";
import type { QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import type { StoreApi } from "zustand/vanilla";
import type { JournalState } from "../journal/journal-state";
import type { CacheStore } from "../storage/cache-store";
import type { Database } from "../storage/database";
import type { StorageStatusStore } from "../storage/storage-status";
import type { CurrentTime } from "../time/current-time";
import type { AppServices } from "./app-services";

/** The app's live state. Actions take it as their first argument; hooks read it from context. */
export type AppStores = {
  services: AppServices;
  database: Database;
  queryClient: QueryClient;
  storageStatus: StorageStatusStore;
  time: StoreApi<CurrentTime>;
  /** `settings` and `journal` change only after their write has succeeded. */
  settings: StoreApi<Settings>;
  journal: StoreApi<JournalState>;
  rateSet: CacheStore<RateSet>;
  scanQuota: CacheStore<ScanQuota>;
  entitlement: CacheStore<Entitlement>;
  lastTimeZone: CacheStore<string>;
  diagnostics: CacheStore<string[]>;
};

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (stores === null) {
    throw new Error("useAppStores requires an AppStoresContext provider");
  }
  return stores;
}

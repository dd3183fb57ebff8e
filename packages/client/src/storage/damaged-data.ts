import { useStore } from "zustand";
import { type AppStores, useAppStores } from "../app/app-stores";
import { QUARANTINE_KEY_PREFIX } from "./storage-keys";

export type DamagedData = { valueCount: number; isUnreported: boolean };

export function useDamagedData(): DamagedData {
  const { database, storageStatus } = useAppStores();
  const isUnreported = useStore(storageStatus, (status) => status.hasUnreportedDamage);
  return { valueCount: database.listKeys(QUARANTINE_KEY_PREFIX).length, isUnreported };
}

export function acknowledgeDamagedData(stores: AppStores): void {
  stores.storageStatus.setState({ hasUnreportedDamage: false });
}

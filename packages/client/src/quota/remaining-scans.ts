import { getRemainingScanCount, recordScan } from "@berapa/core/quota/scan-quota";
import { useStore } from "zustand";
import { type AppStores, useAppStores } from "../app/app-stores";
import { getIsPro, useIsPro } from "../billing/entitlement-status";
import { syncCurrentTime, useToday } from "../time/current-time";

export function isScanAllowed(stores: AppStores): boolean {
  const { localDate } = syncCurrentTime(stores);
  return (
    getIsPro(stores) ||
    getRemainingScanCount(stores.scanQuota.getState().value ?? [], localDate) > 0
  );
}

export function consumeScan(stores: AppStores): void {
  const { localDate } = syncCurrentTime(stores);
  if (!getIsPro(stores)) {
    stores.scanQuota.setState(({ value }) => ({ value: recordScan(value ?? [], localDate) }));
  }
}

/** Null for Pro, which has no quota. */
export function useRemainingScanCount(): number | null {
  const quota = useStore(useAppStores().scanQuota, ({ value }) => value);
  const today = useToday();
  return useIsPro() ? null : getRemainingScanCount(quota ?? [], today);
}

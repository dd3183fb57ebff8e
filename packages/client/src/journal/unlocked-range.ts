import type { DateRange } from "@berapa/core/calendar/local-date";
import { getUnlockedDateRange } from "@berapa/core/journal/history-lock";
import { useMemo } from "react";
import type { AppStores } from "../app/app-stores";
import { getIsPro, useIsPro } from "../billing/entitlement-status";
import { syncCurrentTime, useToday } from "../time/current-time";

export function getUnlockedRange(stores: AppStores): DateRange {
  return getUnlockedDateRange(syncCurrentTime(stores).localDate, getIsPro(stores));
}

/** The dates that the user's tier may see. */
export function useUnlockedRange(): DateRange {
  const today = useToday();
  const isPro = useIsPro();
  return useMemo(() => getUnlockedDateRange(today, isPro), [today, isPro]);
}

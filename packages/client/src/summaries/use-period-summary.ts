import { getPeriodRange } from "@berapa/core/calendar/local-date";
import { getActiveLimits } from "@berapa/core/limits/limits";
import {
  type PeriodSummary,
  type SummaryPeriod,
  summarizePeriod,
} from "@berapa/core/summaries/period-summary";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useAppStores } from "../app/app-stores";
import { useIsPro } from "../billing/entitlement-status";
import { listMonthsInRange } from "../journal/journal-state";
import { useMonths } from "../journal/use-months";
import { useSettings } from "../settings/use-settings";
import { useToday } from "../time/current-time";

/** The week or month that contains `date`. Null while it is being read, and without Pro. */
export function usePeriodSummary(period: SummaryPeriod, date: string): PeriodSummary | null {
  const today = useToday();
  const settings = useSettings();
  const isPro = useIsPro();
  const dateRange = useMemo(() => getPeriodRange(period, date), [period, date]);
  const { journalMonths, isLoading } = useMonths((state) => listMonthsInRange(state, dateRange));

  return useMemo(() => {
    if (isLoading || !isPro) {
      return null;
    }
    const { homeCurrency } = settings;
    const activeLimits = getActiveLimits(settings, isPro);
    const entries = journalMonths.flatMap((journalMonth) => journalMonth.entries);
    return summarizePeriod(entries, { period, date, today, homeCurrency, activeLimits });
  }, [journalMonths, isLoading, isPro, period, date, today, settings]);
}

/** The oldest month that has entries, `YYYY-MM`; null for an empty journal. */
export function useOldestMonth(): string | null {
  return useStore(useAppStores().journal, ({ months }) => months.at(-1) ?? null);
}

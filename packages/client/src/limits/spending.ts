import {
  type DateRange,
  getPeriodRange,
  isDateInRange,
  mergeRanges,
  type Period,
} from "@berapa/core/calendar/local-date";
import type { Entry } from "@berapa/core/entries/entry";
import { type EntryTotals, sumEntries, sumHomeAmounts } from "@berapa/core/entries/entry-totals";
import { getLimitProgress, type LimitProgress } from "@berapa/core/limits/limit-progress";
import { getActiveLimits } from "@berapa/core/limits/limits";
import type { Settings } from "@berapa/core/settings/settings";
import { useMemo } from "react";
import { useIsPro } from "../billing/entitlement-status";
import { type JournalMonth, listMonthsInRange } from "../journal/journal-state";
import { useMonths } from "../journal/use-months";
import { useSettings } from "../settings/use-settings";
import { useToday } from "../time/current-time";

/** `limits` holds the active limits in the order day, week, month. */
export type Spending = { todayTotals: EntryTotals; limits: LimitProgress[] };

/** The dates that any limit can count: this week and this month. */
export function getLimitDateRange(today: string): DateRange {
  return mergeRanges(getPeriodRange("week", today), getPeriodRange("month", today));
}

export function calculateSpending(
  journalMonths: JournalMonth[],
  today: string,
  settings: Settings,
  isPro: boolean,
): Spending {
  const { homeCurrency } = settings;
  const entries = journalMonths.flatMap((journalMonth) => journalMonth.entries);

  function selectEntries(period: Period): Entry[] {
    const range = getPeriodRange(period, today);
    return entries.filter((entry) => isDateInRange(entry.localDate, range));
  }

  const limits = getActiveLimits(settings, isPro).map((limit) => {
    const spentAmount = sumHomeAmounts(selectEntries(limit.period), homeCurrency);
    return getLimitProgress(limit, spentAmount, homeCurrency);
  });
  return { todayTotals: sumEntries(selectEntries("day"), homeCurrency), limits };
}

/** Today's total and the progress of each active limit, across all sessions. */
export function useSpending(): Spending {
  const today = useToday();
  const settings = useSettings();
  const isPro = useIsPro();
  const dateRange = useMemo(() => getLimitDateRange(today), [today]);
  const { journalMonths } = useMonths((state) => listMonthsInRange(state, dateRange));
  return useMemo(
    () => calculateSpending(journalMonths, today, settings, isPro),
    [journalMonths, today, settings, isPro],
  );
}

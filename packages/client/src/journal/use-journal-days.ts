import { createJournalDays, type JournalDay } from "@berapa/core/journal/journal-days";
import { useMemo, useState } from "react";
import { useSettings } from "../settings/use-settings";
import type { JournalState } from "./journal-state";
import { useUnlockedRange } from "./unlocked-range";
import { memoizeByMonth, useMonths } from "./use-months";

/** More rows than a screen shows. */
export const ENTRY_BATCH_SIZE = 50;

type JournalDays = { days: JournalDay[]; isLoading: boolean; loadMore(): void };

/** The newest months that hold `minEntryCount` entries, ending early at one that is not loaded. */
function selectNewestMonths(
  { months, loadedMonths }: JournalState,
  minEntryCount: number,
): string[] {
  let entryCount = 0;
  for (const [index, month] of months.entries()) {
    const journalMonth = loadedMonths[month];
    entryCount += journalMonth?.entries.length ?? 0;
    if (journalMonth === undefined || entryCount >= minEntryCount) {
      return months.slice(0, index + 1);
    }
  }
  return months;
}

/** Days newest first. Call `loadMore` when the list nears its end. */
export function useJournalDays(): JournalDays {
  const { homeCurrency } = useSettings();
  const unlockedRange = useUnlockedRange();
  const [minEntryCount, setMinEntryCount] = useState(ENTRY_BATCH_SIZE);
  const { journalMonths, isLoading } = useMonths((state) =>
    selectNewestMonths(state, minEntryCount),
  );

  const createMonthDays = useMemo(
    () => memoizeByMonth(({ entries }) => createJournalDays(entries, unlockedRange, homeCurrency)),
    [unlockedRange, homeCurrency],
  );
  const days = useMemo(
    () => journalMonths.flatMap(createMonthDays),
    [journalMonths, createMonthDays],
  );

  function loadMore(): void {
    const entryCount = journalMonths.reduce((count, { entries }) => count + entries.length, 0);
    setMinEntryCount(entryCount + ENTRY_BATCH_SIZE);
  }

  return { days, isLoading, loadMore };
}

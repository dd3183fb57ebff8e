import type { Entry } from "@berapa/core/entries/entry";
import { combineTotals, type EntryTotals, sumEntries } from "@berapa/core/entries/entry-totals";
import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useAppStores } from "../app/app-stores";
import { useSettings } from "../settings/use-settings";
import { type JournalMonth, listMonthsInRange } from "./journal-state";
import { ENTRY_BATCH_SIZE } from "./use-journal-days";
import { useMappedMonths, useMonths } from "./use-months";

type OpenSession = {
  /** The newest entries; `loadMore` extends the list. */
  entries: Entry[];
  /** Null while a month of the session is being read, because a partial sum would be wrong. */
  totals: EntryTotals | null;
  /** Null while `totals` is, and for a session with no entries. */
  oldestEntry: Entry | null;
  loadMore(): void;
};

type SessionMonth = { entries: Entry[]; totals: EntryTotals };

function summarizeSessionMonth(
  journalMonth: JournalMonth,
  sessionId: string,
  homeCurrency: string,
): SessionMonth {
  const entries = journalMonth.entries.filter((entry) => entry.sessionId === sessionId);
  return { entries, totals: sumEntries(entries, homeCurrency) };
}

/** The open session is whole on every tier, however old its entries are. */
export function useOpenSession(): OpenSession {
  const { homeCurrency } = useSettings();
  const sessionId = useStore(useAppStores().journal, (state) => state.openSession.id);
  const [visibleEntryCount, setVisibleEntryCount] = useState(ENTRY_BATCH_SIZE);
  const { journalMonths, isLoading } = useMonths((state) =>
    listMonthsInRange(state, state.openSession.dateRange),
  );

  const summarizeMonth = useCallback(
    (journalMonth: JournalMonth) => summarizeSessionMonth(journalMonth, sessionId, homeCurrency),
    [sessionId, homeCurrency],
  );
  const sessionMonths = useMappedMonths(journalMonths, summarizeMonth);

  return useMemo(() => {
    const entries = sessionMonths.flatMap((sessionMonth) => sessionMonth.entries);
    const monthTotals = sessionMonths.map((sessionMonth) => sessionMonth.totals);
    return {
      entries: entries.slice(0, visibleEntryCount),
      totals: isLoading ? null : combineTotals(monthTotals, homeCurrency),
      oldestEntry: isLoading ? null : (entries.at(-1) ?? null),
      loadMore() {
        if (entries.length > visibleEntryCount) {
          setVisibleEntryCount(visibleEntryCount + ENTRY_BATCH_SIZE);
        }
      },
    };
  }, [sessionMonths, isLoading, homeCurrency, visibleEntryCount]);
}

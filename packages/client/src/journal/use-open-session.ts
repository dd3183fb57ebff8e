import type { Entry } from "@berapa/core/entries/entry";
import { combineTotals, type EntryTotals, sumEntries } from "@berapa/core/entries/entry-totals";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAppStores } from "../app/app-stores";
import { useSettings } from "../settings/use-settings";
import { visitMonths } from "./journal-months";
import { type JournalMonth, listMonthsInRange } from "./journal-state";
import { ENTRY_BATCH_SIZE } from "./use-journal-days";
import { memoizeByMonth, useMonths } from "./use-months";

const INITIAL_MONTH_COUNT = 2;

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

/** The open session month by month, newest first. */
function useSessionMonths(homeCurrency: string): {
  sessionMonths: SessionMonth[];
  isLoading: boolean;
} {
  const stores = useAppStores();
  const sessionId = useStore(stores.journal, (state) => state.openSession.id);
  const months = useStore(
    stores.journal,
    useShallow((state) => listMonthsInRange(state, state.openSession.dateRange)),
  );
  const summarizeMonth = useMemo(
    () =>
      memoizeByMonth((journalMonth) =>
        summarizeSessionMonth(journalMonth, sessionId, homeCurrency),
      ),
    [sessionId, homeCurrency],
  );

  // A session can span years. Its months are summed in time slices first, with no render for each.
  const [areSumsCached, setAreSumsCached] = useState(false);
  useEffect(() => {
    const { dateRange } = stores.journal.getState().openSession;
    void visitMonths(stores, dateRange, summarizeMonth).then(() => setAreSumsCached(true));
  }, [stores, summarizeMonth]);

  const { journalMonths } = useMonths(() =>
    areSumsCached ? months : months.slice(0, INITIAL_MONTH_COUNT),
  );
  const sessionMonths = useMemo(
    () => journalMonths.map(summarizeMonth),
    [journalMonths, summarizeMonth],
  );
  return { sessionMonths, isLoading: journalMonths.length < months.length };
}

/** The open session is whole on every tier, however old its entries are. */
export function useOpenSession(): OpenSession {
  const { homeCurrency } = useSettings();
  const { sessionMonths, isLoading } = useSessionMonths(homeCurrency);
  const [visibleEntryCount, setVisibleEntryCount] = useState(ENTRY_BATCH_SIZE);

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

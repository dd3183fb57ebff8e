import { type DateRange, isDateInRange } from "@berapa/core/calendar/local-date";
import type { Category } from "@berapa/core/entries/category";
import { combineTotals, type EntryTotals } from "@berapa/core/entries/entry-totals";
import { createEntryMatcher } from "@berapa/core/journal/entry-matcher";
import { createJournalDays, type JournalDay } from "@berapa/core/journal/journal-days";
import type { AppStores } from "../app/app-stores";
import { visitMonths } from "./journal-months";
import { loadSessionsById } from "./journal-sessions";

export type SearchRequest = {
  query: string;
  categoryLabels: Record<Category, string>;
  /** Entries outside it are not searched: even a count of matches would reveal a locked amount. */
  unlockedRange: DateRange;
};

/** `totals` is the sum of the matches, and null while the search is running. */
export type SearchResult = { days: JournalDay[]; totals: EntryTotals | null };

type SearchOptions = { signal?: AbortSignal; onPartialResult?: (result: SearchResult) => void };

/** Searches from the newest month back, so that recent matches are reported first. */
export async function searchJournal(
  stores: AppStores,
  { query, categoryLabels, unlockedRange }: SearchRequest,
  { signal, onPartialResult }: SearchOptions = {},
): Promise<SearchResult> {
  const { homeCurrency } = stores.settings.getState();
  const matchesQuery = createEntryMatcher(query, {
    categoryLabels,
    sessionsById: await loadSessionsById(stores),
  });
  const days: JournalDay[] = [];

  await visitMonths(
    stores,
    unlockedRange,
    ({ entries }) => {
      const matches = entries.filter(
        (entry) => isDateInRange(entry.localDate, unlockedRange) && matchesQuery(entry),
      );
      days.push(...createJournalDays(matches, unlockedRange, homeCurrency));
    },
    { signal, onProgress: () => onPartialResult?.({ days: [...days], totals: null }) },
  );

  const dayTotals = days.flatMap((day) => (day.isLocked ? [] : day.totals));
  return { days, totals: combineTotals(dayTotals, homeCurrency) };
}

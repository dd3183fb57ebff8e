import { type DateRange, isDateInRange } from "../calendar/local-date";
import type { Entry } from "../entries/entry";
import { type EntryTotals, sumEntries } from "../entries/entry-totals";
import { groupEntries } from "../entries/group-entries";

/** A locked day carries no amounts, so no screen can expose them. */
export type JournalDay =
  | { isLocked: false; date: string; entries: Entry[]; totals: EntryTotals }
  | { isLocked: true; date: string; entryCount: number };

/** Days keep the order of `entries`. */
export function createJournalDays(
  entries: Entry[],
  unlockedRange: DateRange,
  homeCurrency: string,
): JournalDay[] {
  const entriesByDate = groupEntries(entries, (entry) => entry.localDate);
  return Array.from(entriesByDate, ([date, dayEntries]) =>
    isDateInRange(date, unlockedRange)
      ? { isLocked: false, date, entries: dayEntries, totals: sumEntries(dayEntries, homeCurrency) }
      : { isLocked: true, date, entryCount: dayEntries.length },
  );
}

import { type DateRange, isDateInRange } from "../calendar/local-date";
import type { Entry } from "../entries/entry";
import { type EntryTotals, sumEntries } from "../entries/entry-totals";
import type { Session } from "../sessions/session";

/** `dateRange` runs from the oldest entry to the newest. A locked session carries no amounts. */
export type JournalSession = { session: Session; dateRange: DateRange } & (
  | { isLocked: false; entries: Entry[]; totals: EntryTotals }
  | { isLocked: true; entryCount: number }
);

/**
 * `entries` are the session's own, newest first. One locked day locks the session, because its
 * total would reveal that day. Returns null for a session with no entries.
 */
export function createJournalSession(
  session: Session,
  entries: Entry[],
  unlockedRange: DateRange,
  homeCurrency: string,
): JournalSession | null {
  const startDate = entries.at(-1)?.localDate;
  const endDate = entries[0]?.localDate;
  if (startDate === undefined || endDate === undefined) {
    return null;
  }
  const dateRange = { startDate, endDate };
  if (!isDateInRange(startDate, unlockedRange)) {
    return { session, dateRange, isLocked: true, entryCount: entries.length };
  }
  return {
    session,
    dateRange,
    isLocked: false,
    entries,
    totals: sumEntries(entries, homeCurrency),
  };
}

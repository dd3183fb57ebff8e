import { type DateRange, getMonth, isMonthInRange } from "@berapa/core/calendar/local-date";
import { compareEntriesNewestFirst, type Entry } from "@berapa/core/entries/entry";
import { createOpenSession, type Session, sessionSchema } from "@berapa/core/sessions/session";
import type { AppServices } from "../app/app-services";
import type { Database } from "../storage/database";
import type { Pages } from "../storage/pages";
import { readRecord } from "../storage/records";
import { ENTRIES_KEY_PREFIX, STORAGE_KEYS } from "../storage/storage-keys";

export type JournalMonth = {
  /** `YYYY-MM`. */
  month: string;
  /** In stored order. */
  pages: Pages<Entry>;
  /** Newest first. */
  entries: Entry[];
};

/** Months and closed sessions are read on demand. */
export type JournalState = {
  /** Every month that has entries, newest first. */
  months: string[];
  loadedMonths: Record<string, JournalMonth>;
  openSession: Session;
  /** Null until read. */
  closedSessionPages: Pages<Session> | null;
  /** Incremented when a loaded record changes; reading a month leaves it unchanged. */
  revision: number;
};

export function sortMonthsNewestFirst(months: string[]): string[] {
  return [...new Set(months)].sort().reverse();
}

export function createJournalMonth(month: string, pages: Pages<Entry>): JournalMonth {
  return { month, pages, entries: pages.flat().reverse().sort(compareEntriesNewestFirst) };
}

/** Newest first. A null `dateRange` is that of a session with no entries. */
export function listMonthsInRange({ months }: JournalState, dateRange: DateRange | null): string[] {
  return dateRange === null ? [] : months.filter((month) => isMonthInRange(month, dateRange));
}

export async function readJournalState(
  database: Database,
  services: AppServices,
): Promise<JournalState> {
  const storedSession = await readRecord(database, STORAGE_KEYS.openSession, sessionSchema);
  const pageKeys = database.listKeys(ENTRIES_KEY_PREFIX);
  return {
    months: sortMonthsNewestFirst(
      pageKeys.map((key) => getMonth(key.slice(ENTRIES_KEY_PREFIX.length))),
    ),
    loadedMonths: {},
    openSession:
      storedSession ??
      createOpenSession(services.createUuid(), services.clock.getCurrentTime().toISOString()),
    closedSessionPages: null,
    revision: 0,
  };
}

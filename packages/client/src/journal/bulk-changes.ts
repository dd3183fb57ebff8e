import { getMonth } from "@berapa/core/calendar/local-date";
import type { Entry } from "@berapa/core/entries/entry";
import { groupEntries } from "@berapa/core/entries/group-entries";
import { extendDateRange, type Session } from "@berapa/core/sessions/session";
import type { AppStores } from "../app/app-stores";
import {
  appendItems,
  listSinglePageSteps,
  mapItems,
  type Pages,
  removeItems,
} from "../storage/pages";
import { type ProgressListener, visitInTimeSlices } from "../time/time-slicing";
import { commitJournalChange, createSessionChange } from "./journal-commit";
import { createEntryRecalculator, readMonth } from "./journal-months";
import { readClosedSessionPages } from "./journal-sessions";
import { createJournalMonth, type JournalMonth, listMonthsInRange } from "./journal-state";

// A bulk change is too large for one transaction record, so it commits one page at a time, in an
// order that leaves a valid journal after every step. Call inside `database.runExclusive`.

/** `sessions` are closed. */
export type JournalRecords = { entries: Entry[]; sessions: Session[] };

async function commitMonthByPage(
  stores: AppStores,
  { month, pages }: JournalMonth,
  nextPages: Pages<Entry>,
): Promise<void> {
  for (const stepPages of listSinglePageSteps(pages, nextPages)) {
    await commitJournalChange(stores, { journalMonths: [createJournalMonth(month, stepPages)] });
  }
}

/** Returns a function that extends a session's `dateRange` over those of `entries` that it owns. */
export function createSessionExtender(entries: Entry[]): (session: Session) => Session {
  const entriesBySessionId = groupEntries(entries, (entry) => entry.sessionId);
  return (session) => {
    const dates = (entriesBySessionId.get(session.id) ?? []).map((entry) => entry.localDate);
    return dates.reduce(extendDateRange, session);
  };
}

/** Adds the missing sessions, and extends every session's `dateRange` over its new entries. */
async function insertSessions(
  stores: AppStores,
  { entries, sessions }: JournalRecords,
): Promise<void> {
  const extendSession = createSessionExtender(entries);
  const openSession = extendSession(stores.journal.getState().openSession);
  await commitJournalChange(stores, await createSessionChange(stores, openSession));

  const pages = await readClosedSessionPages(stores);
  const storedIds = new Set([openSession, ...pages.flat()].map((session) => session.id));
  const newSessions = sessions.filter((session) => !storedIds.has(session.id));
  const nextPages = mapItems(appendItems(pages, newSessions), extendSession);
  for (const closedSessionPages of listSinglePageSteps(pages, nextPages)) {
    await commitJournalChange(stores, { closedSessionPages });
  }
}

async function insertMonthEntries(
  stores: AppStores,
  month: string,
  entries: Entry[],
): Promise<void> {
  const journalMonth = await readMonth(stores, month);
  const storedIds = new Set(journalMonth.entries.map((entry) => entry.id));
  const newEntries = entries
    .filter((entry) => !storedIds.has(entry.id))
    .map(createEntryRecalculator(stores));
  await commitMonthByPage(stores, journalMonth, appendItems(journalMonth.pages, newEntries));
}

/** Never overwrites a record. Sessions go first, so that no entry is stored without its session. */
export async function insertRecords(
  stores: AppStores,
  records: JournalRecords,
  onProgress?: ProgressListener,
): Promise<void> {
  await insertSessions(stores, records);
  const entriesByMonth = groupEntries(records.entries, (entry) => getMonth(entry.localDate));
  await visitInTimeSlices(
    [...entriesByMonth],
    ([month, entries]) => insertMonthEntries(stores, month, entries),
    { onProgress },
  );
}

/** Resolves with the removed entries, in stored order. */
export async function removeSessionEntries(stores: AppStores, session: Session): Promise<Entry[]> {
  const removedEntriesByMonth: Entry[][] = [];
  await visitInTimeSlices(
    listMonthsInRange(stores.journal.getState(), session.dateRange),
    async (month) => {
      const journalMonth = await readMonth(stores, month);
      const entries = journalMonth.pages.flat().filter((entry) => entry.sessionId === session.id);
      const entryIds = new Set(entries.map((entry) => entry.id));
      await commitMonthByPage(stores, journalMonth, removeItems(journalMonth.pages, entryIds));
      removedEntriesByMonth.push(entries);
    },
  );
  return removedEntriesByMonth.flat();
}

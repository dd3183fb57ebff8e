import { getMonth } from "@berapa/core/calendar/local-date";
import { createEntry, type EntryDraft } from "@berapa/core/entries/create-entry";
import { applyEntryChanges, type EntryChanges } from "@berapa/core/entries/edit-entry";
import { type Entry, entrySchema } from "@berapa/core/entries/entry";
import { extendDateRange } from "@berapa/core/sessions/session";
import type { AppStores } from "../app/app-stores";
import { getConversionContext } from "../rates/conversion-context";
import { runSaveTask } from "../storage/database";
import { removeItems, upsertItem } from "../storage/pages";
import { syncCurrentTime } from "../time/current-time";
import { insertRecords, type JournalRecords } from "./bulk-changes";
import { commitJournalChange, createSessionChange } from "./journal-commit";
import { readMonth } from "./journal-months";
import { readSession } from "./journal-sessions";
import { createJournalMonth, type JournalMonth } from "./journal-state";

// Each action resolves once its change is stored, or with null when nothing was changed.

async function readStoredEntry(stores: AppStores, { id, localDate }: Entry): Promise<Entry | null> {
  const { entries } = await readMonth(stores, getMonth(localDate));
  return entries.find((entry) => entry.id === id) ?? null;
}

async function readMonthWithoutEntry(stores: AppStores, entry: Entry): Promise<JournalMonth> {
  const { month, pages } = await readMonth(stores, getMonth(entry.localDate));
  return createJournalMonth(month, removeItems(pages, new Set([entry.id])));
}

/** Commits `entry`, its session's date range and, after a move, its previous month together. */
async function saveEntry(
  stores: AppStores,
  entry: Entry,
  previousEntry: Entry | null,
): Promise<Entry> {
  // An entry that fails the schema could be written but never read back.
  const validEntry = entrySchema.parse(entry);
  const { month, pages } = await readMonth(stores, getMonth(entry.localDate));
  const journalMonths = [createJournalMonth(month, upsertItem(pages, validEntry))];
  if (previousEntry !== null && getMonth(previousEntry.localDate) !== month) {
    journalMonths.push(await readMonthWithoutEntry(stores, previousEntry));
  }
  const session = await readSession(stores, entry.sessionId);
  const sessionChange =
    session === null
      ? {}
      : await createSessionChange(stores, extendDateRange(session, entry.localDate));
  await commitJournalChange(stores, { journalMonths, ...sessionChange });
  return validEntry;
}

/** Adds `draft` to the open session. Adding the same `draft.id` twice yields one entry. */
export function addEntry(stores: AppStores, draft: EntryDraft): Promise<Entry | null> {
  const timestamp = syncCurrentTime(stores);
  return runSaveTask(stores.database, () => {
    const sessionId = stores.journal.getState().openSession.id;
    const context = getConversionContext(stores);
    return saveEntry(stores, createEntry(draft, { sessionId, timestamp, context }), null);
  });
}

export function updateEntry(
  stores: AppStores,
  entry: Entry,
  changes: EntryChanges,
): Promise<Entry | null> {
  return runSaveTask(stores.database, async () => {
    const storedEntry = await readStoredEntry(stores, entry);
    if (storedEntry === null) {
      return null;
    }
    return saveEntry(
      stores,
      applyEntryChanges(storedEntry, changes, getConversionContext(stores)),
      storedEntry,
    );
  });
}

/** Pass the result to `undoDeletion` to restore the entry. */
export function deleteEntry(stores: AppStores, entry: Entry): Promise<JournalRecords | null> {
  return runSaveTask(stores.database, async () => {
    const storedEntry = await readStoredEntry(stores, entry);
    if (storedEntry === null) {
      return null;
    }
    await commitJournalChange(stores, {
      journalMonths: [await readMonthWithoutEntry(stores, storedEntry)],
    });
    return { entries: [storedEntry], sessions: [] };
  });
}

export async function undoDeletion(
  stores: AppStores,
  deletedRecords: JournalRecords,
): Promise<void> {
  await runSaveTask(stores.database, () => insertRecords(stores, deletedRecords));
}

import type { DateRange } from "@berapa/core/calendar/local-date";
import { type Entry, entrySchema } from "@berapa/core/entries/entry";
import { recalculateEntry } from "@berapa/core/entries/recalculate-entry";
import { z } from "zod";
import type { AppStores } from "../app/app-stores";
import { mapItems, type Pages } from "../storage/pages";
import { getMonthKeyPrefix } from "../storage/storage-keys";
import { listPageChanges, readPages } from "../storage/stored-pages";
import {
  type ProgressListener,
  type TimeSlicingOptions,
  visitInTimeSlices,
} from "../time/time-slicing";
import { createJournalMonth, type JournalMonth, listMonthsInRange } from "./journal-state";

/** Validation dominates the time to read a month, and the compiled form is five times as fast. */
const compiledEntrySchema = z.compile(entrySchema);

/** Returns a function that brings an entry to the current home currency and fills missing rates. */
export function createEntryRecalculator(stores: AppStores): (entry: Entry) => Entry {
  const { homeCurrency, onboarded } = stores.settings.getState();
  const rateSet = stores.rateSet.getState().value;
  // Before onboarding, `homeCurrency` is only a default, and must not rewrite stored entries.
  return (entry) => (onboarded ? recalculateEntry(entry, homeCurrency, rateSet) : entry);
}

/**
 * Every month passes through here on its way into the store. That is what completes a home
 * currency change that was interrupted, before any of its entries is counted.
 */
async function recalculateMonth(stores: AppStores, month: string): Promise<JournalMonth> {
  const { database, journal } = stores;
  const keyPrefix = getMonthKeyPrefix(month);
  const loadedMonth = journal.getState().loadedMonths[month];
  const storedPages: Pages<Entry> =
    loadedMonth?.pages ?? (await readPages(database, keyPrefix, compiledEntrySchema));
  const pages = mapItems(storedPages, createEntryRecalculator(stores));
  const changes = listPageChanges(keyPrefix, storedPages, pages);
  if (loadedMonth !== undefined && changes.length === 0) {
    return loadedMonth;
  }
  changes.forEach(database.commitInBackground);
  const journalMonth = createJournalMonth(month, pages);
  journal.setState(({ loadedMonths, revision }) => ({
    loadedMonths: { ...loadedMonths, [month]: journalMonth },
    revision: loadedMonth === undefined ? revision : revision + 1,
  }));
  return journalMonth;
}

/** Must be called inside `database.runExclusive`. */
export async function readMonth(stores: AppStores, month: string): Promise<JournalMonth> {
  return stores.journal.getState().loadedMonths[month] ?? recalculateMonth(stores, month);
}

/** Queues `readMonth`. One task per month lets a save run in the middle of a long read. */
export function loadMonth(stores: AppStores, month: string): Promise<JournalMonth> {
  return stores.database.runExclusive(() => readMonth(stores, month));
}

/** Visits the months that overlap `dateRange`, newest first. */
export function visitMonths(
  stores: AppStores,
  dateRange: DateRange | null,
  visitMonth: (journalMonth: JournalMonth) => void,
  options?: TimeSlicingOptions,
): Promise<void> {
  const months = listMonthsInRange(stores.journal.getState(), dateRange);
  return visitInTimeSlices(
    months,
    async (month) => visitMonth(await loadMonth(stores, month)),
    options,
  );
}

export function recalculateMonths(
  stores: AppStores,
  months: string[],
  onProgress?: ProgressListener,
): Promise<void> {
  return visitInTimeSlices(
    months,
    (month) => stores.database.runExclusive(() => recalculateMonth(stores, month)),
    { onProgress },
  );
}

/** The other months are recalculated when they are read. */
export function recalculateLoadedMonths(stores: AppStores): Promise<void> {
  return recalculateMonths(stores, Object.keys(stores.journal.getState().loadedMonths));
}

import type { Session } from "@berapa/core/sessions/session";
import type { AppStores } from "../app/app-stores";
import { type Pages, upsertItem } from "../storage/pages";
import { createRecordChange } from "../storage/records";
import { getMonthKeyPrefix, SESSIONS_KEY_PREFIX, STORAGE_KEYS } from "../storage/storage-keys";
import { listPageChanges } from "../storage/stored-pages";
import type { StorageChange } from "../storage/write-buffer";
import { readClosedSessionPages } from "./journal-sessions";
import { type JournalMonth, type JournalState, sortMonthsNewestFirst } from "./journal-state";

// The functions of this module must be called inside `database.runExclusive`.

/** The next value of each part that changes. Each part must have been read before. */
type JournalChange = {
  journalMonths?: JournalMonth[];
  openSession?: Session;
  closedSessionPages?: Pages<Session>;
};

function listStorageChanges(state: JournalState, change: JournalChange): StorageChange[] {
  const changes = (change.journalMonths ?? []).flatMap(({ month, pages }) =>
    listPageChanges(getMonthKeyPrefix(month), state.loadedMonths[month]?.pages ?? [], pages),
  );
  if (change.openSession !== undefined) {
    changes.push(createRecordChange(STORAGE_KEYS.openSession, change.openSession));
  }
  if (change.closedSessionPages !== undefined) {
    changes.push(
      ...listPageChanges(
        SESSIONS_KEY_PREFIX,
        state.closedSessionPages ?? [],
        change.closedSessionPages,
      ),
    );
  }
  return changes;
}

function applyJournalChange(state: JournalState, change: JournalChange): JournalState {
  const { journalMonths = [], ...sessionChange } = change;
  const loadedMonths = { ...state.loadedMonths };
  let { months } = state;
  for (const journalMonth of journalMonths) {
    const { month, entries } = journalMonth;
    loadedMonths[month] = journalMonth;
    if (entries.length === 0) {
      months = months.filter((otherMonth) => otherMonth !== month);
    } else if (!months.includes(month)) {
      months = sortMonthsNewestFirst([...months, month]);
    }
  }
  return { ...state, ...sessionChange, months, loadedMonths, revision: state.revision + 1 };
}

/** Writes `change` atomically, and only then shows it. */
export async function commitJournalChange(
  { database, journal }: AppStores,
  change: JournalChange,
): Promise<void> {
  await database.commitChanges(listStorageChanges(journal.getState(), change));
  journal.setState((state) => applyJournalChange(state, change));
}

export async function createSessionChange(
  stores: AppStores,
  session: Session,
): Promise<JournalChange> {
  if (session.state === "open") {
    return session === stores.journal.getState().openSession ? {} : { openSession: session };
  }
  return { closedSessionPages: upsertItem(await readClosedSessionPages(stores), session) };
}

import {
  closeSession,
  createOpenSession,
  type Session,
  setSessionName,
} from "@berapa/core/sessions/session";
import type { AppStores } from "../app/app-stores";
import { runSaveTask } from "../storage/database";
import { removeItems } from "../storage/pages";
import { syncCurrentTime } from "../time/current-time";
import { type JournalRecords, removeSessionEntries } from "./bulk-changes";
import { commitJournalChange, createSessionChange } from "./journal-commit";
import { readClosedSessionPages, readSession } from "./journal-sessions";

// Each action resolves once its change is stored, or with null when it was not completed.

/** Closes the open session under `closedSessionName`, and resolves with the new open session. */
export function startNewSession(
  stores: AppStores,
  closedSessionName: string | null,
): Promise<Session | null> {
  const { instant } = syncCurrentTime(stores);
  return runSaveTask(stores.database, async () => {
    const namedSession = setSessionName(stores.journal.getState().openSession, closedSessionName);
    const closingChange = await createSessionChange(stores, closeSession(namedSession, instant));
    const openSession = createOpenSession(stores.services.createUuid(), instant);
    await commitJournalChange(stores, { ...closingChange, openSession });
    return openSession;
  });
}

export function renameSession(
  stores: AppStores,
  sessionId: string,
  name: string | null,
): Promise<Session | null> {
  return runSaveTask(stores.database, async () => {
    const session = await readSession(stores, sessionId);
    if (session === null) {
      return null;
    }
    const renamedSession = setSessionName(session, name);
    await commitJournalChange(stores, await createSessionChange(stores, renamedSession));
    return renamedSession;
  });
}

/** Deletes the open session's entries. Pass the result to `undoDeletion` to restore them. */
export function clearOpenSession(stores: AppStores): Promise<JournalRecords | null> {
  return runSaveTask(stores.database, async () => {
    const entries = await removeSessionEntries(stores, stores.journal.getState().openSession);
    return { entries, sessions: [] };
  });
}

/** Deletes the session and its entries. Pass the result to `undoDeletion` to restore them. */
export function deleteClosedSession(
  stores: AppStores,
  sessionId: string,
): Promise<JournalRecords | null> {
  return runSaveTask(stores.database, async () => {
    const session = await readSession(stores, sessionId);
    if (session?.state !== "closed") {
      return null;
    }
    const entries = await removeSessionEntries(stores, session);
    const closedSessionPages = removeItems(
      await readClosedSessionPages(stores),
      new Set([sessionId]),
    );
    await commitJournalChange(stores, { closedSessionPages });
    return { entries, sessions: [session] };
  });
}

import { type Session, sessionSchema } from "@berapa/core/sessions/session";
import { z } from "zod";
import type { AppStores } from "../app/app-stores";
import type { Pages } from "../storage/pages";
import { SESSIONS_KEY_PREFIX } from "../storage/storage-keys";
import { readPages } from "../storage/stored-pages";

/** Must be called inside `database.runExclusive`. */
export async function readClosedSessionPages({
  database,
  journal,
}: AppStores): Promise<Pages<Session>> {
  const loadedPages = journal.getState().closedSessionPages;
  if (loadedPages !== null) {
    return loadedPages;
  }
  const closedSessionPages = await readPages(
    database,
    SESSIONS_KEY_PREFIX,
    z.compile(sessionSchema),
  );
  journal.setState({ closedSessionPages });
  return closedSessionPages;
}

/** Must be called inside `database.runExclusive`. */
export async function readSession(stores: AppStores, sessionId: string): Promise<Session | null> {
  const { openSession } = stores.journal.getState();
  if (openSession.id === sessionId) {
    return openSession;
  }
  const closedSessions = (await readClosedSessionPages(stores)).flat();
  return closedSessions.find((session) => session.id === sessionId) ?? null;
}

/** The closed sessions and the open one. */
export async function loadSessionsById(stores: AppStores): Promise<Map<string, Session>> {
  const closedSessionPages = await stores.database.runExclusive(() =>
    readClosedSessionPages(stores),
  );
  const sessions = [...closedSessionPages.flat(), stores.journal.getState().openSession];
  return new Map(sessions.map((session) => [session.id, session]));
}

import { getEnclosingRange } from "@berapa/core/calendar/local-date";
import { groupEntries } from "@berapa/core/entries/group-entries";
import { createJournalSession, type JournalSession } from "@berapa/core/journal/journal-session";
import { compareSessionsNewestFirst, type Session } from "@berapa/core/sessions/session";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useAppStores } from "../app/app-stores";
import { useSettings } from "../settings/use-settings";
import { loadSessionsById } from "./journal-sessions";
import { listMonthsInRange } from "./journal-state";
import { useUnlockedRange } from "./unlocked-range";
import { useMonths } from "./use-months";

const SESSION_BATCH_SIZE = 30;

type LoadedSessions = { sessions: JournalSession[]; isLoading: boolean };

type ClosedSessions = LoadedSessions & { loadMore(): void };

/** `session` is null for an unknown ID, and for a session with no entries. */
type ClosedSession = { session: JournalSession | null; isLoading: boolean };

/** Newest first; null while they are being read. */
function useClosedSessionRecords(): Session[] | null {
  const stores = useAppStores();
  const pages = useStore(stores.journal, (state) => state.closedSessionPages);
  useEffect(() => void loadSessionsById(stores), [stores]);
  return useMemo(() => pages?.flat().reverse().sort(compareSessionsNewestFirst) ?? null, [pages]);
}

/** Leaves out a session that has no entries, or whose months have not all been read yet. */
function useJournalSessions(records: Session[] | null): LoadedSessions {
  const { journal } = useAppStores();
  const { homeCurrency } = useSettings();
  const unlockedRange = useUnlockedRange();
  const dateRange = useMemo(
    () => getEnclosingRange((records ?? []).flatMap((session) => session.dateRange ?? [])),
    [records],
  );
  const { journalMonths, isLoading } = useMonths((state) => listMonthsInRange(state, dateRange));

  const sessions = useMemo(() => {
    const state = journal.getState();
    const loadedMonths = new Set(journalMonths.map(({ month }) => month));
    const entries = journalMonths.flatMap((journalMonth) => journalMonth.entries);
    const entriesBySessionId = groupEntries(entries, (entry) => entry.sessionId);
    return (records ?? [])
      .filter((session) =>
        listMonthsInRange(state, session.dateRange).every((month) => loadedMonths.has(month)),
      )
      .map((session) =>
        createJournalSession(
          session,
          entriesBySessionId.get(session.id) ?? [],
          unlockedRange,
          homeCurrency,
        ),
      )
      .filter((session) => session !== null);
  }, [journal, journalMonths, records, unlockedRange, homeCurrency]);

  return { sessions, isLoading: records === null || isLoading };
}

/** Newest first. Call `loadMore` when the list nears its end. */
export function useClosedSessions(): ClosedSessions {
  const allRecords = useClosedSessionRecords();
  const [recordCount, setRecordCount] = useState(SESSION_BATCH_SIZE);
  const records = useMemo(
    () => allRecords?.slice(0, recordCount) ?? null,
    [allRecords, recordCount],
  );
  const { sessions, isLoading } = useJournalSessions(records);
  const canLoadMore = !isLoading && recordCount < (allRecords?.length ?? 0);

  function loadMore(): void {
    if (canLoadMore) {
      setRecordCount(recordCount + SESSION_BATCH_SIZE);
    }
  }

  // A batch of emptied sessions has no rows, so no list would ask for the next one.
  if (sessions.length === 0) {
    loadMore();
  }
  return { sessions, isLoading, loadMore };
}

export function useClosedSession(sessionId: string): ClosedSession {
  const allRecords = useClosedSessionRecords();
  const records = useMemo(
    () => allRecords?.filter((session) => session.id === sessionId) ?? null,
    [allRecords, sessionId],
  );
  const { sessions, isLoading } = useJournalSessions(records);
  return { session: sessions[0] ?? null, isLoading };
}

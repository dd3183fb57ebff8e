import { addDays } from "@berapa/core/calendar/local-date";
import type { LocalTimestamp } from "@berapa/core/calendar/local-timestamp";
import { DEFAULT_CATEGORY } from "@berapa/core/entries/category";
import { createEntry, type EntryDraft } from "@berapa/core/entries/create-entry";
import type { Entry } from "@berapa/core/entries/entry";
import type { ConversionContext } from "@berapa/core/money/conversion-terms";
import {
  closeSession,
  createOpenSession,
  extendDateRange,
  type Session,
  setSessionName,
} from "@berapa/core/sessions/session";

/** By default: today at 09:00, in the open session and the source currency of the settings. */
export type SeedEntry = Partial<EntryDraft> & {
  sourceAmount: string;
  daysAgo?: number;
  localTime?: string;
  /** Entries with the same `sessionName` form one closed session. */
  sessionName?: string;
};

type SeedContext = ConversionContext & { sourceCurrency: string };

type SeedRecords = { entries: Entry[]; openSession: Session; closedSessions: Session[] };

function createSeedId(kindDigit: string, index: number): string {
  return `5eed000${kindDigit}-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

/** Index 0 is the open session; closed sessions follow in the order of their first entry. */
export function getSeedSessionId(sessionIndex: number): string {
  return createSeedId("5", sessionIndex);
}

export function createSeedRecords(
  seedEntries: SeedEntry[],
  { localDate: today, instant: currentInstant }: LocalTimestamp,
  context: SeedContext,
): SeedRecords {
  let openSession = createOpenSession(getSeedSessionId(0), `${today}T00:00:00.000Z`);
  const closedSessionsByName = new Map<string, Session>();

  function addToSession(name: string | undefined, instant: string, localDate: string): Session {
    if (name === undefined) {
      openSession = extendDateRange(openSession, localDate);
      return openSession;
    }
    const newSessionId = getSeedSessionId(closedSessionsByName.size + 1);
    const session =
      closedSessionsByName.get(name) ??
      setSessionName(createOpenSession(newSessionId, instant), name);
    closedSessionsByName.set(name, closeSession(extendDateRange(session, localDate), instant));
    return session;
  }

  const entries = seedEntries.map(
    ({ daysAgo = 0, localTime = "09:00", sessionName, ...fields }, index) => {
      const localDate = addDays(today, -daysAgo);
      // Never in the future, so that an entry added after seeding is the newest.
      const seedInstant = `${localDate}T${localTime}:00.000Z`;
      const instant = seedInstant < currentInstant ? seedInstant : currentInstant;
      const draft: EntryDraft = {
        id: createSeedId("e", index),
        sourceCurrency: context.sourceCurrency,
        quantity: 1,
        category: DEFAULT_CATEGORY,
        note: null,
        rawText: "",
        edited: false,
        ...fields,
      };
      const sessionId = addToSession(sessionName, instant, localDate).id;
      return createEntry(draft, {
        sessionId,
        timestamp: { instant, localDate, localTime },
        context,
      });
    },
  );

  return { entries, openSession, closedSessions: [...closedSessionsByName.values()] };
}

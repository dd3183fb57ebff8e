import { z } from "zod";
import {
  compareNewestFirst,
  getPeriodRange,
  isDateInRange,
  mergeRanges,
} from "../calendar/local-date";
import { normalizeOptionalText } from "../entries/optional-text";

export const MAX_SESSION_NAME_LENGTH = 60;

export const sessionSchema = z.object({
  id: z.guid(),
  name: z.string().max(MAX_SESSION_NAME_LENGTH).nullable(),
  startedAt: z.iso.datetime(),
  closedAt: z.iso.datetime().nullable(),
  state: z.enum(["open", "closed"]),
  /** Contains the `localDate` of every entry, and so tells which months to read. Never shrinks. */
  dateRange: z.object({ startDate: z.iso.date(), endDate: z.iso.date() }).nullable(),
});

export type Session = z.infer<typeof sessionSchema>;

export function createOpenSession(id: string, startedAt: string): Session {
  return { id, name: null, startedAt, closedAt: null, state: "open", dateRange: null };
}

export function closeSession(session: Session, closedAt: string): Session {
  return { ...session, closedAt, state: "closed" };
}

export function setSessionName(session: Session, name: string | null): Session {
  return { ...session, name: normalizeOptionalText(name, MAX_SESSION_NAME_LENGTH) };
}

/** Returns the same object when `session.dateRange` already contains `date`. */
export function extendDateRange(session: Session, date: string): Session {
  const { dateRange } = session;
  if (dateRange !== null && isDateInRange(date, dateRange)) {
    return session;
  }
  const dayRange = getPeriodRange("day", date);
  return { ...session, dateRange: mergeRanges(dateRange ?? dayRange, dayRange) };
}

export function compareSessionsNewestFirst(first: Session, second: Session): number {
  return compareNewestFirst(first.closedAt ?? first.startedAt, second.closedAt ?? second.startedAt);
}

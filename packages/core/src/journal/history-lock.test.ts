import { createTestEntry, TEST_SESSION_ID } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { createOpenSession } from "../sessions/session";
import { getUnlockedDateRange } from "./history-lock";
import { createJournalDays } from "./journal-days";
import { createJournalSession } from "./journal-session";

const freeRange = getUnlockedDateRange("2027-01-09", false);

function createDay(localDate, unlockedRange) {
  return createJournalDays([createTestEntry({ localDate })], unlockedRange, "USD")[0];
}

describe("history lock", () => {
  it.each([
    ["2027-01-10", false],
    ["2027-01-03", false],
    ["2027-01-02", true],
  ])("for a free user on 2027-01-09, %s has isLocked %s", (localDate, expected) => {
    expect(createDay(localDate, freeRange).isLocked).toBe(expected);
  });

  it("locks no day for Pro", () => {
    expect(createDay("2017-01-02", getUnlockedDateRange("2027-01-09", true)).isLocked).toBe(false);
  });

  it("exposes only the date and entry count of a locked day", () => {
    expect(createDay("2027-01-02", freeRange)).toEqual({
      isLocked: true,
      date: "2027-01-02",
      entryCount: 1,
    });
  });

  it("locks a session that has one locked day", () => {
    const session = createOpenSession(TEST_SESSION_ID, "2027-01-02T12:00:00Z");
    const entries = [createTestEntry(), createTestEntry({ localDate: "2027-01-02" })];
    expect(createJournalSession(session, entries, freeRange, "USD").isLocked).toBe(true);
  });
});

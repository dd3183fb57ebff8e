import { createTestDraft } from "@berapa/test/support/create-test-entry";
import { mountHook } from "@berapa/test/support/mount-hook";
import { createTestStores } from "@berapa/test/support/test-stores";
import { beforeEach, describe, expect, it } from "vitest";
import { addEntry } from "./entry-actions";
import { useOpenSession } from "./use-open-session";

/** 1.00 USD in each of 12 months. */
const entries = Array.from({ length: 12 }, (_, index) => ({
  sourceAmount: "16000",
  daysAgo: (11 - index) * 30,
}));

let stores;
let hook;
let renders;

function useRecordedSession() {
  const session = useOpenSession();
  renders.push(session);
  return session;
}

describe("useOpenSession for a session that spans a year", () => {
  beforeEach(async () => {
    renders = [];
    stores = await createTestStores({ entries });
    hook = mountHook(stores, useRecordedSession);
    await hook.waitUntil(({ totals }) => totals !== null);
  });

  it("lists the newest entry in its first render", () => {
    expect(renders[0].entries[0].localDate).toBe("2027-01-09");
  });

  it("never reports a partial sum", () => {
    const homeAmounts = renders.flatMap(({ totals }) => totals?.homeAmount ?? []);
    expect(new Set(homeAmounts)).toEqual(new Set(["12.00"]));
  });

  it("does not render once per month", () => {
    expect(renders.length).toBeLessThan(6);
  });

  it("adds a new entry to the sum", async () => {
    await addEntry(stores, createTestDraft());
    const { totals } = await hook.waitUntil((session) => session.entries.length === 13);
    expect(totals.homeAmount).toBe("13.00");
  });
});

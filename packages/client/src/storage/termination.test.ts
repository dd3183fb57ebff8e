import { sumEntries } from "@berapa/core/entries/entry-totals";
import { getSeedSessionId } from "@berapa/dev/seed/seed-records";
import { createBackupText } from "@berapa/test/support/create-backup-text";
import { createTestDraft } from "@berapa/test/support/create-test-entry";
import {
  cancelFailedWrites,
  createTestStores,
  loadEntries,
  restartStores,
  restoreFromText,
  waitForQueuedWrites,
} from "@berapa/test/support/test-stores";
import { describe, expect, it, vi } from "vitest";
import { addEntry, updateEntry } from "../journal/entry-actions";
import { loadSessionsById } from "../journal/journal-sessions";
import { deleteClosedSession, startNewSession } from "../journal/session-actions";
import { changeHomeCurrency } from "../settings/settings-actions";

/** "Bali" totals 3.00 USD over two months, and the open session 4.00 USD. */
const seedState = {
  settings: { dailyLimit: "100" },
  entries: [
    { sourceAmount: "16000", daysAgo: 100, sessionName: "Bali" },
    { sourceAmount: "32000", daysAgo: 60, sessionName: "Bali" },
    { sourceAmount: "64000", daysAgo: 1 },
  ],
};

const INITIAL_SUMMARY = "Bali 3.00, open 4.00, journal 7.00, limit 100 USD";

async function summarizeJournal(stores) {
  const { homeCurrency, dailyLimit } = stores.settings.getState();
  const parts = [];
  for (const session of (await loadSessionsById(stores)).values()) {
    const entries = (await loadEntries(stores, session.dateRange)).filter(
      (entry) => entry.sessionId === session.id,
    );
    parts.push(`${session.name ?? session.state} ${sumEntries(entries, homeCurrency).homeAmount}`);
  }
  const journalAmount = sumEntries(await loadEntries(stores), homeCurrency).homeAmount;
  return `${parts.join(", ")}, journal ${journalAmount}, limit ${dailyLimit} ${homeCurrency}`;
}

async function countWrites(initialState, runOperation) {
  const stores = await createTestStores(initialState);
  const spies = ["setItem", "removeItem"].map((name) => vi.spyOn(stores.services.storage, name));
  await runOperation(stores);
  await waitForQueuedWrites(stores);
  return spies.flatMap((spy) => spy.mock.calls).length;
}

/** Terminates `runOperation` after 0, 1, 2… writes, and returns the distinct states on restart. */
async function listStatesAfterTermination(
  runOperation,
  initialState = seedState,
  summarizeState = summarizeJournal,
) {
  const totalWriteCount = await countWrites(initialState, runOperation);
  const summaries = new Set();
  for (let writeCount = 0; writeCount <= totalWriteCount; writeCount += 1) {
    const stores = await createTestStores(initialState);
    cancelFailedWrites(stores);
    stores.services.storage.failAfterWrites(writeCount);
    await runOperation(stores);
    summaries.add(await summarizeState(await restartStores(stores)));
  }
  return [...summaries];
}

describe("termination between any two writes", () => {
  it.each([
    [
      "an add",
      (stores) => addEntry(stores, createTestDraft()),
      "Bali 3.00, open 5.00, journal 8.00, limit 100 USD",
    ],
    [
      "an edit that moves an entry to another month",
      async (stores) =>
        updateEntry(stores, (await loadEntries(stores))[1], {
          localDate: "2026-12-25",
          quantity: 2,
        }),
      "Bali 5.00, open 4.00, journal 9.00, limit 100 USD",
    ],
    [
      "a session change",
      (stores) => startNewSession(stores, "Ubud"),
      "Bali 3.00, Ubud 4.00, open 0.00, journal 7.00, limit 100 USD",
    ],
    [
      "a home currency change",
      (stores) => changeHomeCurrency(stores, "THB"),
      "Bali 96.00, open 128.00, journal 224.00, limit 3200.00 THB",
    ],
  ])("of %s leaves the state before or after it", async (_name, runOperation, finalSummary) => {
    expect(await listStatesAfterTermination(runOperation)).toEqual([INITIAL_SUMMARY, finalSummary]);
  });

  it("of a session deletion leaves every remaining entry in its session", async () => {
    expect(
      await listStatesAfterTermination((stores) =>
        deleteClosedSession(stores, getSeedSessionId(1)),
      ),
    ).toEqual([
      INITIAL_SUMMARY,
      "Bali 1.00, open 4.00, journal 5.00, limit 100 USD",
      "Bali 0.00, open 4.00, journal 4.00, limit 100 USD",
      "open 4.00, journal 4.00, limit 100 USD",
    ]);
  });
});

describe("termination between any two writes of a restore", () => {
  const emptyState = { settings: { homeCurrency: "THB" } };

  async function restoreSeedState(stores) {
    const backupText = await createBackupText(seedState);
    // A different phone has a different open session.
    await restoreFromText(stores, backupText.replaceAll(getSeedSessionId(0), getSeedSessionId(9)));
  }

  it("leaves every restored entry in its session and in the home currency", async () => {
    expect(await listStatesAfterTermination(restoreSeedState, emptyState)).toEqual([
      "open 0.00, journal 0.00, limit null THB",
      "open 0.00, journal 0.00, limit 100 USD",
      "Bali 0.00, closed 0.00, open 0.00, journal 0.00, limit 100 USD",
      "Bali 1.00, closed 0.00, open 0.00, journal 1.00, limit 100 USD",
      "Bali 3.00, closed 0.00, open 0.00, journal 3.00, limit 100 USD",
      "Bali 3.00, closed 4.00, open 0.00, journal 7.00, limit 100 USD",
    ]);
  });

  it("is completed by restoring again", async () => {
    async function restoreAndSummarize(stores) {
      await restoreSeedState(stores);
      return summarizeJournal(stores);
    }
    expect(
      await listStatesAfterTermination(restoreSeedState, emptyState, restoreAndSummarize),
    ).toEqual(["Bali 3.00, closed 4.00, open 0.00, journal 7.00, limit 100 USD"]);
  });
});

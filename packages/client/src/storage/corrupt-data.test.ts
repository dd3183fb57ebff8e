import { createTestDraft } from "@berapa/test/support/create-test-entry";
import {
  createSeededServices,
  createTestStores,
  loadEntries,
  loadTestStores,
  restartStores,
  waitForQueuedWrites,
} from "@berapa/test/support/test-stores";
import { describe, expect, it } from "vitest";
import { addEntry } from "../journal/entry-actions";
import { shareCorruptData } from "./corrupt-data";

const PAGE_KEY = "berapa/entries/2027-01/0";

const seedState = {
  settings: { homeCurrency: "THB" },
  entries: [
    { sourceAmount: "1000", daysAgo: 30 },
    { sourceAmount: "2000", rawText: "Rp 2.000" },
    { sourceAmount: "3000" },
  ],
};

const truncateValue = (value) => value.slice(0, -40);
const invalidateOneEntry = (value) => value.replace('"2000"', '"two"');

async function launchWithCorruptValue(key, transformValue) {
  const services = await createSeededServices(seedState);
  const corruptValue = transformValue(services.storage.values.get(key));
  services.storage.values.set(key, corruptValue);
  return { stores: await loadTestStores(services), corruptValue };
}

describe.each([
  ["a corrupt month", truncateValue, ["1000"]],
  ["an invalid entry", invalidateOneEntry, ["3000", "1000"]],
])("%s", (_name, transformValue, expectedAmounts) => {
  it("does not stop the other entries from loading", async () => {
    const { stores } = await launchWithCorruptValue(PAGE_KEY, transformValue);
    expect((await loadEntries(stores)).map((entry) => entry.sourceAmount)).toEqual(expectedAmounts);
  });

  it("is reported", async () => {
    const { stores } = await launchWithCorruptValue(PAGE_KEY, transformValue);
    expect(stores.storageStatus.getState().hasUnreportedCorruption).toBe(true);
  });

  it("is not reported again after a restart", async () => {
    const { stores } = await launchWithCorruptValue(PAGE_KEY, transformValue);
    expect((await restartStores(stores)).storageStatus.getState().hasUnreportedCorruption).toBe(
      false,
    );
  });

  it("is preserved when an entry is added to its month", async () => {
    const { stores, corruptValue } = await launchWithCorruptValue(PAGE_KEY, transformValue);
    await addEntry(stores, createTestDraft());
    expect(stores.services.storage.values.get(`berapa/quarantine/0/${PAGE_KEY}`)).toBe(
      corruptValue,
    );
  });

  it("is shared without rawText", async () => {
    const { stores, corruptValue } = await launchWithCorruptValue(PAGE_KEY, transformValue);
    await shareCorruptData(stores);
    expect(stores.services.files.sharedFiles[0].text).toContain(
      corruptValue.replace("Rp 2.000", ""),
    );
  });
});

describe("a corrupt month on a full disk", () => {
  it("stays under its key until a copy can be written", async () => {
    const services = await createSeededServices(seedState);
    services.storage.values.set(PAGE_KEY, "[{");
    services.storage.setWriteFailure(true);
    await waitForQueuedWrites(await loadTestStores(services));
    expect(services.storage.values.get(PAGE_KEY)).toBe("[{");
  });
});

describe("a corrupt transaction record", () => {
  it("is shared without rawText", async () => {
    const stores = await createTestStores();
    const { storage, files } = stores.services;
    storage.failAfterWrites(1);
    await addEntry(stores, createTestDraft({ rawText: "Rp 16.000" }));
    storage.values.set(
      "berapa/transaction",
      truncateValue(storage.values.get("berapa/transaction")),
    );
    await shareCorruptData(await restartStores(stores));
    expect(files.sharedFiles[0].text).toContain('"rawText":""');
  });
});

describe("corrupt settings", () => {
  it("do not convert the entries into the default home currency", async () => {
    const { stores } = await launchWithCorruptValue("berapa/settings", truncateValue);
    expect((await loadEntries(stores)).map((entry) => entry.homeCurrency)).toEqual([
      "THB",
      "THB",
      "THB",
    ]);
  });
});

import { createTestDraft } from "@berapa/test/support/create-test-entry";
import {
  cancelFailedWrites,
  createSeededServices,
  createTestStores,
  loadEntries,
  loadTestStores,
  restartStores,
  waitForStorageFailure,
} from "@berapa/test/support/test-stores";
import { describe, expect, it, vi } from "vitest";
import { loadAppStores } from "../app/load-app-stores";
import { addEntry, deleteEntry } from "../journal/entry-actions";
import { consumeScan } from "../quota/remaining-scans";
import { changeHomeCurrency, updateSettings } from "../settings/settings-actions";
import { createStorageStatusStore } from "./storage-status";

const seedState = { entries: [{ sourceAmount: "1000", daysAgo: 90 }, { sourceAmount: "2000" }] };
const twoEntryState = { entries: [{ sourceAmount: "1000" }, { sourceAmount: "2000" }] };

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

describe("a failed read at launch", () => {
  async function launchWithReadFailure() {
    const services = await createSeededServices(seedState);
    const statusStore = createStorageStatusStore();
    const initialValues = new Map(services.storage.values);
    services.storage.setReadFailure(true);
    const launch = loadAppStores(services, statusStore);
    return { services, launch, initialValues, failure: await waitForStorageFailure(statusStore) };
  }

  it("writes nothing", async () => {
    const { services, initialValues } = await launchWithReadFailure();
    await flushPromises();
    expect(services.storage.values).toEqual(initialValues);
  });

  it("loads every entry after a successful retry", async () => {
    const { services, launch, failure } = await launchWithReadFailure();
    services.storage.setReadFailure(false);
    failure.retry();
    expect(await loadEntries(await launch)).toHaveLength(2);
  });
});

describe("a failed read of an older month", () => {
  it("blocks later writes", async () => {
    const stores = await createTestStores(seedState);
    const initialValues = new Map(stores.services.storage.values);
    stores.services.storage.setReadFailure(true);
    void loadEntries(stores);
    await waitForStorageFailure(stores.storageStatus);
    void addEntry(stores, createTestDraft());
    consumeScan(stores);
    await flushPromises();
    expect(stores.services.storage.values).toEqual(initialValues);
  });
});

describe("a failed write", () => {
  async function addEntryWithWriteFailure() {
    const stores = await createTestStores();
    stores.services.storage.setWriteFailure(true);
    const addition = addEntry(stores, createTestDraft());
    const failure = await waitForStorageFailure(stores.storageStatus);
    stores.services.storage.setWriteFailure(false);
    return { stores, addition, failure };
  }

  it("leaves the entry out of the journal", async () => {
    const { stores } = await addEntryWithWriteFailure();
    expect(stores.journal.getState().months).toEqual([]);
  });

  it("stores the entry on retry", async () => {
    const { stores, failure } = await addEntryWithWriteFailure();
    failure.retry();
    expect(await loadEntries(await restartStores(stores))).toHaveLength(1);
  });

  it("resolves with null on cancel", async () => {
    const { addition, failure } = await addEntryWithWriteFailure();
    failure.cancel();
    expect(await addition).toBeNull();
  });

  it("does not store a cancelled entry with a later write", async () => {
    const { stores, failure } = await addEntryWithWriteFailure();
    failure.cancel();
    await updateSettings(stores, { showUsd: false });
    expect(await loadEntries(await restartStores(stores))).toEqual([]);
  });

  it("keeps the order of the writes queued behind it", async () => {
    const { stores, failure } = await addEntryWithWriteFailure();
    void updateSettings(stores, { dailyLimit: "10" });
    void updateSettings(stores, { dailyLimit: "20" });
    failure.retry();
    expect((await restartStores(stores)).settings.getState().dailyLimit).toBe("20");
  });

  it("stores a failed background write with the next save", async () => {
    const stores = await createTestStores();
    stores.services.storage.setWriteFailure(true);
    consumeScan(stores);
    await flushPromises();
    stores.services.storage.setWriteFailure(false);
    await addEntry(stores, createTestDraft());
    expect((await restartStores(stores)).scanQuota.getState().value).toEqual([
      { day: "2027-01-09", used: 1 },
    ]);
  });
});

// On iOS, async-storage keeps a short value in memory when saving it fails, and saves it later.
describe("a cancelled write that persisted despite reporting failure", () => {
  it.each([
    ["add", (stores) => addEntry(stores, createTestDraft())],
    ["delete", async (stores) => deleteEntry(stores, (await loadEntries(stores))[0])],
  ])("does not %s an entry", async (_name, runOperation) => {
    const stores = await createTestStores(twoEntryState);
    const { storage } = stores.services;
    cancelFailedWrites(stores);
    vi.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
      storage.values.set(key, value);
      throw new Error("Injected failure after the write");
    });
    await runOperation(stores);
    await updateSettings(stores, { showUsd: false });
    expect(await loadEntries(await restartStores(stores))).toHaveLength(2);
  });
});

// On iOS, async-storage deletes a long value's file before it saves a short value in its place.
describe("a page write that fails after erasing the previous value", () => {
  it.each([
    ["a deletion", async (stores) => deleteEntry(stores, (await loadEntries(stores))[0]), 1],
    ["a home currency change", (stores) => changeHomeCurrency(stores, "THB"), 2],
  ])("loses no entry in %s", async (_name, runOperation, expectedEntryCount) => {
    const stores = await createTestStores(twoEntryState);
    const { storage } = stores.services;
    cancelFailedWrites(stores);
    vi.spyOn(storage, "setItem").mockImplementation(async (key, value) => {
      if (key === "berapa/entries/2027-01/0") {
        storage.values.delete(key);
        throw new Error("Injected failure after the removal");
      }
      storage.values.set(key, value);
    });
    await runOperation(stores);
    expect(await loadEntries(await restartStores(stores))).toHaveLength(expectedEntryCount);
  });
});

describe("the format version", () => {
  it("leaves data of a newer version untouched", async () => {
    const services = await createSeededServices(seedState);
    services.storage.values.set("berapa/format-version", "2").set("berapa/settings", "[2]");
    const initialValues = new Map(services.storage.values);
    await loadAppStores(services, createStorageStatusStore());
    await flushPromises();
    expect(services.storage.values).toEqual(initialValues);
  });

  it("is the first value written to empty storage", async () => {
    const services = await createSeededServices();
    services.storage.values.clear();
    await addEntry(await loadTestStores(services), createTestDraft());
    expect([...services.storage.values][0]).toEqual(["berapa/format-version", "1"]);
  });
});

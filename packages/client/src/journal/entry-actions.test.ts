import { createTestDraft } from "@berapa/test/support/create-test-entry";
import { createTestStores, loadEntries, restartStores } from "@berapa/test/support/test-stores";
import { beforeEach, describe, expect, it } from "vitest";
import { changeHomeCurrency } from "../settings/settings-actions";
import { addEntry, deleteEntry, undoDeletion, updateEntry } from "./entry-actions";

let stores;

beforeEach(async () => {
  stores = await createTestStores();
});

describe("addEntry", () => {
  it("stores an entry that survives a restart", async () => {
    const entry = await addEntry(stores, createTestDraft());
    expect(await loadEntries(await restartStores(stores))).toEqual([entry]);
  });

  it("stores one entry when a draft is added twice", async () => {
    const draft = createTestDraft();
    await Promise.all([addEntry(stores, draft), addEntry(stores, draft)]);
    expect(await loadEntries(stores)).toHaveLength(1);
  });

  it("stores all of 250 concurrent entries", async () => {
    await Promise.all(Array.from({ length: 250 }, () => addEntry(stores, createTestDraft())));
    expect(await loadEntries(await restartStores(stores))).toHaveLength(250);
  });

  it("keeps every stored value under 200 kB with the longest texts", async () => {
    const texts = { note: "ก".repeat(5000), rawText: "ก".repeat(5000) };
    await Promise.all(Array.from({ length: 250 }, () => addEntry(stores, createTestDraft(texts))));
    const sizes = [...stores.services.storage.values.values()].map((value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...sizes)).toBeLessThan(200_000);
  });

  it("keeps the local date and time after a change of time zone", async () => {
    stores.services.clock.setTime("2027-01-10T16:30:00Z");
    stores.services.clock.setTimeZone("Asia/Makassar");
    await addEntry(stores, createTestDraft());
    stores.services.clock.setTimeZone("Europe/Istanbul");
    expect(await loadEntries(await restartStores(stores))).toMatchObject([
      { localDate: "2027-01-11", localTime: "00:30" },
    ]);
  });

  it("rejects a draft that could not be read back", async () => {
    await expect(addEntry(stores, createTestDraft({ sourceAmount: "NaN" }))).rejects.toThrow(
      "sourceAmount",
    );
  });
});

describe("updateEntry", () => {
  it("moves an entry to the month of its new date", async () => {
    const entry = await addEntry(stores, createTestDraft());
    await updateEntry(stores, entry, { localDate: "2026-11-30" });
    expect((await restartStores(stores)).journal.getState().months).toEqual(["2026-11"]);
  });

  it("does not recreate a deleted entry", async () => {
    const entry = await addEntry(stores, createTestDraft());
    await deleteEntry(stores, entry);
    await updateEntry(stores, entry, { quantity: 2 });
    expect(await loadEntries(stores)).toEqual([]);
  });
});

describe("undoDeletion", () => {
  it("restores the entry once when it is called twice", async () => {
    const entry = await addEntry(stores, createTestDraft());
    const deletedRecords = await deleteEntry(stores, entry);
    await undoDeletion(stores, deletedRecords);
    await undoDeletion(stores, deletedRecords);
    expect(await loadEntries(stores)).toEqual([entry]);
  });

  it("converts the entry when the home currency changed after the deletion", async () => {
    const deletedRecords = await deleteEntry(stores, await addEntry(stores, createTestDraft()));
    await changeHomeCurrency(stores, "THB");
    await undoDeletion(stores, deletedRecords);
    expect(await loadEntries(stores)).toMatchObject([{ homeCurrency: "THB", homeAmount: "32.00" }]);
  });
});

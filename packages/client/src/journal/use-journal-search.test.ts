import { mountHook } from "@berapa/test/support/mount-hook";
import { createTestStores } from "@berapa/test/support/test-stores";
import { beforeEach, describe, expect, it } from "vitest";
import { createStore, useStore } from "zustand";
import { deleteEntry } from "./entry-actions";
import { useJournalSearch } from "./use-journal-search";

const categoryLabels = { other: "Other" };

const seedState = {
  settings: { sourceCurrency: "USD" },
  entries: [
    { sourceAmount: "100", note: "Kopi", daysAgo: 7 },
    { sourceAmount: "10", note: "Kopi", daysAgo: 6 },
    { sourceAmount: "1", note: "Kopi" },
    { sourceAmount: "5", note: "Taxi" },
  ],
};

let stores;
let queryStore;
let search;
let firstResult;
/** The query and the sum of every render that has a sum. */
let renderedSums;

function useRecordedSearch() {
  const query = useStore(queryStore);
  const result = useJournalSearch(query, categoryLabels);
  if (result.totals !== null) {
    renderedSums.add(`${query} ${result.totals.homeAmount}`);
  }
  return result;
}

beforeEach(async () => {
  stores = await createTestStores(seedState);
  queryStore = createStore(() => "kopi");
  renderedSums = new Set();
  search = mountHook(stores, useRecordedSearch);
  firstResult = await search.waitUntil(({ totals }) => totals !== null);
});

describe("useJournalSearch", () => {
  it("leaves locked days out of the sum", () => {
    expect(firstResult.totals.homeAmount).toBe("11.00");
  });

  it("never returns the sum of the previous query", async () => {
    queryStore.setState("taxi");
    await search.waitUntil(({ totals }) => totals?.entryCount === 1);
    expect([...renderedSums]).toEqual(["kopi 11.00", "taxi 5.00"]);
  });

  it("updates the sum when a match is deleted", async () => {
    await deleteEntry(stores, firstResult.days[0].entries[0]);
    const { totals } = await search.waitUntil((result) => result.totals?.entryCount === 1);
    expect(totals.homeAmount).toBe("10.00");
  });
});

import { mountHook } from "@berapa/test/support/mount-hook";
import { createTestStores } from "@berapa/test/support/test-stores";
import { describe, expect, it, vi } from "vitest";
import { createStore, useStore } from "zustand";
import { deleteEntry } from "./entry-actions";
import { useJournalSearch } from "./use-journal-search";

// Without it, react-test-renderer prints a deprecation notice that applies to the web only.
vi.stubGlobal("IS_REACT_NATIVE_TEST_ENVIRONMENT", true);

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

/** `renderedSums` lists the query and the sum of every render that has a sum. */
async function mountSearch(initialQuery) {
  const stores = await createTestStores(seedState);
  const queryStore = createStore(() => initialQuery);
  const renderedSums = new Set();
  const { waitUntil } = mountHook(stores, function useRecordedSearch() {
    const query = useStore(queryStore);
    const result = useJournalSearch(query, categoryLabels);
    if (result.totals !== null) {
      renderedSums.add(`${query} ${result.totals.homeAmount}`);
    }
    return result;
  });
  const firstResult = await waitUntil(({ totals }) => totals !== null);
  return { stores, queryStore, renderedSums, firstResult, waitUntil };
}

describe("useJournalSearch", () => {
  it("leaves locked days out of the sum", async () => {
    const { firstResult } = await mountSearch("kopi");
    expect(firstResult.totals.homeAmount).toBe("11.00");
  });

  it("never returns the sum of the previous query", async () => {
    const { queryStore, renderedSums, waitUntil } = await mountSearch("kopi");
    queryStore.setState("taxi");
    await waitUntil(({ totals }) => totals?.entryCount === 1);
    expect([...renderedSums]).toEqual(["kopi 11.00", "taxi 5.00"]);
  });

  it("updates the sum when a match is deleted", async () => {
    const { stores, firstResult, waitUntil } = await mountSearch("kopi");
    await deleteEntry(stores, firstResult.days[0].entries[0]);
    const { totals } = await waitUntil((result) => result.totals?.entryCount === 1);
    expect(totals.homeAmount).toBe("10.00");
  });
});

import type { Category } from "@berapa/core/entries/category";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAppStores } from "../app/app-stores";
import { type SearchResult, searchJournal } from "./search-journal";
import { useUnlockedRange } from "./unlocked-range";

const PENDING_RESULT: SearchResult = { days: [], totals: null };

/** Returns null for a blank `query`. `categoryLabels` must keep its identity between renders. */
export function useJournalSearch(
  query: string,
  categoryLabels: Record<Category, string>,
): SearchResult | null {
  const stores = useAppStores();
  const unlockedRange = useUnlockedRange();
  const revision = useStore(stores.journal, (state) => state.revision);
  const [result, setResult] = useState(PENDING_RESULT);
  const isBlank = query.trim() === "";

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new `revision` repeats the search.
  useEffect(() => {
    if (isBlank) {
      setResult(PENDING_RESULT);
      return undefined;
    }
    const controller = new AbortController();
    function publishResult(nextResult: SearchResult): void {
      if (!controller.signal.aborted) {
        setResult(nextResult);
      }
    }
    const options = { signal: controller.signal, onPartialResult: publishResult };
    void searchJournal(stores, { query, categoryLabels, unlockedRange }, options).then(
      publishResult,
    );
    return () => controller.abort();
  }, [stores, query, isBlank, categoryLabels, unlockedRange, revision]);

  return isBlank ? null : result;
}

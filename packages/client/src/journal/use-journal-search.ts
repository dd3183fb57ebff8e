import type { Category } from "@berapa/core/entries/category";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useAppStores } from "../app/app-stores";
import { type SearchRequest, type SearchResult, searchJournal } from "./search-journal";
import { useUnlockedRange } from "./unlocked-range";

type SearchResponse = { request: SearchRequest; result: SearchResult };

/** Returns null for a blank `query`. `categoryLabels` must keep its identity between renders. */
export function useJournalSearch(
  query: string,
  categoryLabels: Record<Category, string>,
): SearchResult | null {
  const stores = useAppStores();
  const unlockedRange = useUnlockedRange();
  const revision = useStore(stores.journal, (state) => state.revision);
  const request = useMemo(
    () => ({ query, categoryLabels, unlockedRange }),
    [query, categoryLabels, unlockedRange],
  );
  const [response, setResponse] = useState<SearchResponse | null>(null);
  const isBlank = query.trim() === "";

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new `revision` repeats the search.
  useEffect(() => {
    if (isBlank) {
      setResponse(null);
      return undefined;
    }
    const controller = new AbortController();
    function publishResult(result: SearchResult): void {
      if (!controller.signal.aborted) {
        setResponse({ request, result });
      }
    }
    const options = { signal: controller.signal, onPartialResult: publishResult };
    void searchJournal(stores, request, options).then(publishResult);
    return () => controller.abort();
  }, [stores, request, isBlank, revision]);

  if (isBlank) {
    return null;
  }
  if (response?.request === request) {
    return response.result;
  }
  // The previous request's rows stay, so that typing does not empty the list. Its sum does not.
  return { days: response?.result.days ?? [], totals: null };
}

import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAppStores } from "../app/app-stores";
import { visitInTimeSlices } from "../time/time-slicing";
import { loadMonth } from "./journal-months";
import type { JournalMonth, JournalState } from "./journal-state";

type LoadedMonths = { journalMonths: JournalMonth[]; isLoading: boolean };

/** Reads the months that `selectMonths` names, in order, and returns those read so far. */
export function useMonths(selectMonths: (state: JournalState) => string[]): LoadedMonths {
  const stores = useAppStores();
  const months = useStore(stores.journal, useShallow(selectMonths));
  const journalMonths = useStore(
    stores.journal,
    useShallow(({ loadedMonths }) => months.flatMap((month) => loadedMonths[month] ?? [])),
  );

  useEffect(() => {
    const { loadedMonths } = stores.journal.getState();
    const missingMonths = months.filter((month) => loadedMonths[month] === undefined);
    const controller = new AbortController();
    void visitInTimeSlices(missingMonths, (month) => loadMonth(stores, month), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, [stores, months]);

  return { journalMonths, isLoading: journalMonths.length < months.length };
}

/** A change replaces only its own `JournalMonth`, so every other month keeps its result. */
export function memoizeByMonth<Result extends object>(
  mapMonth: (journalMonth: JournalMonth) => Result,
): (journalMonth: JournalMonth) => Result {
  const cache = new WeakMap<JournalMonth, Result>();
  return (journalMonth) => {
    const result = cache.get(journalMonth) ?? mapMonth(journalMonth);
    cache.set(journalMonth, result);
    return result;
  };
}

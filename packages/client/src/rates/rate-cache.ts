import { getRateAge, type RateAge } from "@berapa/core/rates/rate-age";
import type { RateSet } from "@berapa/core/rates/rate-set";
import { useStore } from "zustand";
import { type AppStores, useAppStores } from "../app/app-stores";
import { useCurrentInstant } from "../time/current-time";

/** Replaces a missing or older cache with the snapshot that this build ships. */
export function applyBundledRateSet({ rateSet, services }: AppStores): void {
  const { bundledRateSet } = services;
  const cachedDate = rateSet.getState().value?.date;
  if (bundledRateSet !== null && (cachedDate === undefined || cachedDate < bundledRateSet.date)) {
    rateSet.setState({ value: bundledRateSet });
  }
}

export function useRateSet(): RateSet | null {
  return useStore(useAppStores().rateSet, ({ value }) => value);
}

/** Null when there are no rates. */
export function useRateAge(): RateAge | null {
  const rateSet = useRateSet();
  const currentInstant = useCurrentInstant();
  return rateSet === null ? null : getRateAge(rateSet, currentInstant);
}

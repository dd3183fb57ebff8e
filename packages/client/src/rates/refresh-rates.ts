import { isRefreshDue } from "@berapa/core/rates/rate-age";
import type { RateSet } from "@berapa/core/rates/rate-set";
import { useIsFetching } from "@tanstack/react-query";
import { shallow } from "zustand/vanilla/shallow";
import { type AppStores, useAppStores } from "../app/app-stores";
import { logError } from "../diagnostics/log-error";
import { recalculateLoadedMonths } from "../journal/journal-months";

const RATES_QUERY_KEY = ["rates"];
const AUTOMATIC_RETRY_COUNT = 2;

/** "bundledOnly" means that this build has no rates URL, so new rates arrive with app updates. */
export type RateRefreshOutcome = "updated" | "alreadyNewest" | "bundledOnly" | "offline" | "failed";

async function applyRateSet(
  stores: AppStores,
  fetchedRateSet: RateSet,
): Promise<RateRefreshOutcome> {
  const cachedRateSet = stores.rateSet.getState().value;
  const unchangedOutcome = stores.services.rateSource.isRemote ? "alreadyNewest" : "bundledOnly";
  if (cachedRateSet !== null && fetchedRateSet.date < cachedRateSet.date) {
    return unchangedOutcome;
  }
  // Equal rates are stored too, because `fetchedAt` restarts the refresh interval.
  stores.rateSet.setState({ value: fetchedRateSet });
  if (
    fetchedRateSet.date === cachedRateSet?.date &&
    shallow(fetchedRateSet.rates, cachedRateSet.rates)
  ) {
    return unchangedOutcome;
  }
  await recalculateLoadedMonths(stores);
  return "updated";
}

/** Keeps the cache on any failure. With no retries by default, a waiting user is answered sooner. */
export async function refreshRates(stores: AppStores, retryCount = 0): Promise<RateRefreshOutcome> {
  const { rateSource, connectivity } = stores.services;
  try {
    if (rateSource.isRemote && !(await connectivity.checkIsOnline())) {
      return "offline";
    }
    const fetchedRateSet = await stores.queryClient.fetchQuery({
      queryKey: RATES_QUERY_KEY,
      queryFn: () => rateSource.fetchLatest(),
      retry: retryCount,
      networkMode: "always",
      gcTime: Number.POSITIVE_INFINITY,
    });
    return await applyRateSet(stores, fetchedRateSet);
  } catch (error) {
    logError("Rate refresh failed", error);
    return "failed";
  }
}

export async function refreshRatesIfDue(stores: AppStores): Promise<void> {
  if (isRefreshDue(stores.rateSet.getState().value, stores.time.getState().instant)) {
    await refreshRates(stores, AUTOMATIC_RETRY_COUNT);
  }
}

export function useIsRefreshingRates(): boolean {
  return useIsFetching({ queryKey: RATES_QUERY_KEY }, useAppStores().queryClient) > 0;
}

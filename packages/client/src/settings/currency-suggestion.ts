import { getRegionCurrency } from "@berapa/core/currencies/currency-table";
import { getCountryForTimezone } from "countries-and-timezones";
import { useStore } from "zustand";
import { type AppStores, useAppStores } from "../app/app-stores";
import { useSettings } from "./use-settings";

export type CurrencySuggestion = { regionCode: string; currencyCode: string };

function getTimeZoneCurrency(timeZone: string): CurrencySuggestion | null {
  const regionCode = getCountryForTimezone(timeZone)?.id;
  if (regionCode === undefined) {
    return null;
  }
  const currencyCode = getRegionCurrency(regionCode);
  return currencyCode === null ? null : { regionCode, currencyCode };
}

/** Suggests the currency of `timeZone` if both `lastTimeZone` and `sourceCurrency` have another. */
export function getCurrencySuggestion(
  timeZone: string,
  lastTimeZone: string | null,
  sourceCurrency: string,
): CurrencySuggestion | null {
  if (lastTimeZone === null || lastTimeZone === timeZone) {
    return null;
  }
  const suggestion = getTimeZoneCurrency(timeZone);
  const knownCurrencies = [sourceCurrency, getTimeZoneCurrency(lastTimeZone)?.currencyCode];
  return knownCurrencies.includes(suggestion?.currencyCode) ? null : suggestion;
}

/** Records the current time zone, so that its currency is not offered again. */
export function dismissCurrencySuggestion({ lastTimeZone, time }: AppStores): void {
  const { timeZone } = time.getState();
  if (lastTimeZone.getState().value !== timeZone) {
    lastTimeZone.setState({ value: timeZone });
  }
}

/** Records a time zone that has nothing to offer, so that the next change is compared with it. */
export function syncLastTimeZone(stores: AppStores): void {
  const { timeZone } = stores.time.getState();
  const { sourceCurrency } = stores.settings.getState();
  if (
    getCurrencySuggestion(timeZone, stores.lastTimeZone.getState().value, sourceCurrency) === null
  ) {
    dismissCurrencySuggestion(stores);
  }
}

/** The offer on Scan. Call `dismissCurrencySuggestion` when it is accepted or declined. */
export function useCurrencySuggestion(): CurrencySuggestion | null {
  const stores = useAppStores();
  const timeZone = useStore(stores.time, (time) => time.timeZone);
  const lastTimeZone = useStore(stores.lastTimeZone, ({ value }) => value);
  return getCurrencySuggestion(timeZone, lastTimeZone, useSettings().sourceCurrency);
}

/** The currency of the device's time zone, for onboarding. */
export function useTimeZoneCurrency(): CurrencySuggestion | null {
  return getTimeZoneCurrency(useStore(useAppStores().time, (time) => time.timeZone));
}

import type { ConversionContext } from "@berapa/core/money/conversion-terms";
import type { AppStores } from "../app/app-stores";
import { useSettings } from "../settings/use-settings";
import { useRateSet } from "./rate-cache";

export function getConversionContext(stores: AppStores): ConversionContext {
  return { ...stores.settings.getState(), rateSet: stores.rateSet.getState().value };
}

export function useConversionContext(): ConversionContext {
  return { ...useSettings(), rateSet: useRateSet() };
}

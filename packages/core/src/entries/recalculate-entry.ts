import { selectMarketRates } from "../money/conversion-terms";
import { convertAmount } from "../money/convert-amount";
import type { RateSet } from "../rates/rate-set";
import type { Entry } from "./entry";

function applyStoredTerms(entry: Entry): Entry {
  return { ...entry, ...convertAmount(entry.sourceAmount, entry.quantity, entry) };
}

/**
 * Converts an entry at `rateSet` if it is in another home currency or was saved without rates.
 * The custom rate and card fee are kept. Returns the same object when nothing changes.
 */
export function recalculateEntry(
  entry: Entry,
  homeCurrency: string,
  rateSet: RateSet | null,
): Entry {
  const isInHomeCurrency = entry.homeCurrency === homeCurrency;
  const hasRates = entry.homeAmount !== null && entry.rateDate !== null;
  if (isInHomeCurrency && (hasRates || rateSet === null)) {
    return entry;
  }
  const retargetedEntry = { ...entry, homeCurrency };
  const convertedEntry = applyStoredTerms({
    ...retargetedEntry,
    ...selectMarketRates(retargetedEntry, rateSet),
  });
  if (convertedEntry.homeAmount !== null) {
    return convertedEntry;
  }
  // `rateSet` lacks a currency, such as a retired one. The stored rates may still cover it.
  return isInHomeCurrency ? entry : applyStoredTerms(retargetedEntry);
}

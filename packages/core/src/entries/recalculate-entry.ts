import { selectMarketRates } from "../money/conversion-terms";
import { convertAmount } from "../money/convert-amount";
import type { RateSet } from "../rates/rate-set";
import type { Entry } from "./entry";

/** Derives `homeAmount` and `usdAmount` from the price, quantity and terms of `entry`. */
export function applyStoredTerms(entry: Entry): Entry {
  return { ...entry, ...convertAmount(entry.sourceAmount, entry.quantity, entry) };
}

/** A currency that `rateSet` lacks, such as a retired one, keeps its stored rate. */
function replaceMarketRates(entry: Entry, rateSet: RateSet): Entry {
  const rates = { ...entry.marketRates, ...selectMarketRates(entry, rateSet).marketRates };
  return { ...entry, ...selectMarketRates(entry, { date: rateSet.date, rates }) };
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
  const convertedEntry = applyStoredTerms(
    rateSet === null ? retargetedEntry : replaceMarketRates(retargetedEntry, rateSet),
  );
  return isInHomeCurrency && convertedEntry.homeAmount === null ? entry : convertedEntry;
}

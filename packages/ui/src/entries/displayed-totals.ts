import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import type { Money } from "@berapa/core/money/money";

/**
 * The sums to show, main one first and one per currency. With no converted entry, only the source
 * total is left, because a home total of zero would be wrong.
 */
export function listDisplayedTotals(totals: EntryTotals, showUsd = false): Money[] {
  const { entryCount, unconvertedCount, homeCurrency, homeAmount, usdAmount, sourceTotal } = totals;
  if (entryCount > 0 && unconvertedCount === entryCount) {
    return sourceTotal === null ? [] : [sourceTotal];
  }
  const sums = [{ amount: homeAmount, currencyCode: homeCurrency }];
  if (sourceTotal !== null && sourceTotal.currencyCode !== homeCurrency) {
    sums.push(sourceTotal);
  }
  const hasUsdSum = sums.some(({ currencyCode }) => currencyCode === "USD");
  if (showUsd && usdAmount !== null && !hasUsdSum) {
    sums.push({ amount: usdAmount, currencyCode: "USD" });
  }
  return sums;
}

import type { ConversionTerms } from "./conversion-terms";
import { convertAmount } from "./convert-amount";
import type { Money } from "./money";

/** The home amount, then the USD amount unless it is hidden or the same. Empty without a rate. */
export function listDisplayAmounts(
  sourceAmount: string,
  quantity: number,
  terms: ConversionTerms,
  showUsd: boolean,
): Money[] {
  const { homeAmount, usdAmount } = convertAmount(sourceAmount, quantity, terms);
  if (homeAmount === null) {
    return [];
  }
  const homeMoney = { amount: homeAmount, currencyCode: terms.homeCurrency };
  const isUsdVisible = showUsd && usdAmount !== null && terms.homeCurrency !== "USD";
  return isUsdVisible ? [homeMoney, { amount: usdAmount, currencyCode: "USD" }] : [homeMoney];
}

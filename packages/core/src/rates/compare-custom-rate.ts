import { type CustomRate, createMarketTerms } from "../money/conversion-terms";
import { getExchangeRatio } from "../money/convert-amount";
import { type DisplayRate, getDisplayRate } from "../money/display-rate";
import type { RateSet } from "./rate-set";

/** Wider than an airport money changer's margin, and far narrower than a missed digit. */
const MAX_PLAUSIBLE_DIFFERENCE_PERCENT = 25;

/** `differencePercent` is unsigned, and relative to the amount that the market rate would give. */
export type RateComparison =
  | { status: "better" | "worse"; differencePercent: string }
  | { status: "equal" | "implausible" | "noMarketRate" };

/** The rate between the two exchanged currencies, whatever the home currency is. */
export function getCustomDisplayRate(
  receivedCurrency: string,
  customRate: CustomRate,
): DisplayRate | null {
  const terms = createMarketTerms(receivedCurrency, customRate.paidCurrency, null);
  return getDisplayRate({ ...terms, customRate });
}

export function compareCustomRate(
  receivedCurrency: string,
  { paidCurrency, paidAmount, receivedAmount }: CustomRate,
  rateSet: RateSet | null,
): RateComparison {
  const marketTerms = createMarketTerms(receivedCurrency, paidCurrency, rateSet);
  const marketRatio = getExchangeRatio(marketTerms, paidCurrency);
  if (marketRatio === null) {
    return { status: "noMarketRate" };
  }
  const receivedShare = marketRatio.targetUnits
    .times(receivedAmount)
    .dividedBy(marketRatio.sourceUnits.times(paidAmount));
  const signedPercent = receivedShare.minus(1).times(100).toDecimalPlaces(1);
  if (signedPercent.isZero()) {
    return { status: "equal" };
  }
  if (signedPercent.abs().greaterThan(MAX_PLAUSIBLE_DIFFERENCE_PERCENT)) {
    return { status: "implausible" };
  }
  return {
    status: signedPercent.isPositive() ? "better" : "worse",
    differencePercent: signedPercent.abs().toFixed(),
  };
}

import { type EntryTotals, getCompleteHomeTotal } from "../entries/entry-totals";
import { Decimal } from "../money/decimal";
import { type Money, roundToMinorUnits } from "../money/money";

/** The amount that a service charge or tax is a percentage of, preferably in the till's currency. */
export function getSurchargeBase(totals: EntryTotals): Money | null {
  return totals.sourceTotal ?? getCompleteHomeTotal(totals);
}

/** Returns null when the surcharge rounds to zero. */
export function calculateSurcharge(base: Money, percent: string): Money | null {
  const { currencyCode } = base;
  const amount = roundToMinorUnits(Decimal.mul(base.amount, percent).dividedBy(100), currencyCode);
  return new Decimal(amount).isZero() ? null : { amount, currencyCode };
}

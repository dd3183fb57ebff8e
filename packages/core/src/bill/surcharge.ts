import { Decimal } from "../money/decimal";
import { type Money, roundToMinorUnits } from "../money/money";

/** Returns null when the surcharge rounds to zero. */
export function calculateSurcharge(base: Money, percent: string): Money | null {
  const { currencyCode } = base;
  const amount = roundToMinorUnits(Decimal.mul(base.amount, percent).dividedBy(100), currencyCode);
  return new Decimal(amount).isZero() ? null : { amount, currencyCode };
}

import { Decimal } from "../money/decimal";

const THOUSAND = 1000;

/** Indonesian menus omit the thousands: 85 may mean 85,000. The user confirms the suggestion. */
export function getThousandsSuggestion(amount: string, currencyCode: string): string | null {
  const value = new Decimal(amount);
  if (currencyCode !== "IDR" || value.isZero() || value.greaterThanOrEqualTo(THOUSAND)) {
    return null;
  }
  return value.times(THOUSAND).toFixed();
}

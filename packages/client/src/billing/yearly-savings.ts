import { Decimal } from "@berapa/core/money/decimal";
import type { Plan } from "./billing";

const MONTHS_PER_YEAR = 12;

/** A whole percentage, rounded down so that it never overstates. Null when there is no saving. */
export function calculateYearlySavingsPercent(plans: Plan[]): string | null {
  const monthlyPlan = plans.find((plan) => plan.id === "monthly");
  const yearlyPlan = plans.find((plan) => plan.id === "yearly");
  if (monthlyPlan === undefined || yearlyPlan === undefined) {
    return null;
  }
  const twelveMonthPrice = new Decimal(monthlyPlan.priceAmount).times(MONTHS_PER_YEAR);
  const savedAmount = twelveMonthPrice.minus(yearlyPlan.priceAmount);
  const savingsPercent = savedAmount.times(100).dividedBy(twelveMonthPrice).floor();
  return savingsPercent.greaterThan(0) ? savingsPercent.toFixed() : null;
}

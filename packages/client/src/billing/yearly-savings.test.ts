import { expect, it } from "vitest";
import { calculateYearlySavingsPercent } from "./yearly-savings";

it.each([
  ["2.99", "19.99", "44"],
  ["10", "60.01", "49"],
  ["10", "120", null],
  ["10", "150", null],
  ["0", "0", null],
])("compares %s a month with %s a year as %s", (monthlyPrice, yearlyPrice, expected) => {
  const plans = [
    { id: "monthly", priceAmount: monthlyPrice },
    { id: "yearly", priceAmount: yearlyPrice },
  ];

  expect(calculateYearlySavingsPercent(plans)).toBe(expected);
});

it("returns null without a monthly plan", () => {
  expect(calculateYearlySavingsPercent([{ id: "yearly", priceAmount: "19.99" }])).toBeNull();
});

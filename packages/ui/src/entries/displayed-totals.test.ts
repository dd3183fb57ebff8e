import { expect, it } from "vitest";
import { listDisplayedTotals } from "./displayed-totals";

const totals = {
  entryCount: 2,
  unconvertedCount: 0,
  homeCurrency: "EUR",
  homeAmount: "4.00",
  usdAmount: "5.00",
  sourceTotal: { amount: "80000", currencyCode: "IDR" },
};
const usdTotal = { amount: "5.00", currencyCode: "USD" };

it.each([
  ["three different currencies", {}, ["EUR", "IDR", "USD"]],
  ["mixed source currencies", { sourceTotal: null }, ["EUR", "USD"]],
  ["home USD", { homeCurrency: "USD" }, ["USD", "IDR"]],
  ["source USD", { sourceTotal: usdTotal }, ["EUR", "USD"]],
  ["home and source USD", { homeCurrency: "USD", sourceTotal: usdTotal }, ["USD"]],
  ["no converted entry", { unconvertedCount: 2 }, ["IDR"]],
  ["no converted entry and mixed sources", { unconvertedCount: 2, sourceTotal: null }, []],
])("lists the sums for %s", (_description, overrides, expectedCodes) => {
  const sums = listDisplayedTotals({ ...totals, ...overrides }, true);

  expect(sums.map((sum) => sum.currencyCode)).toEqual(expectedCodes);
});

it("leaves out USD when showUsd is false", () => {
  expect(listDisplayedTotals(totals, false)).toEqual([
    { amount: "4.00", currencyCode: "EUR" },
    { amount: "80000", currencyCode: "IDR" },
  ]);
});

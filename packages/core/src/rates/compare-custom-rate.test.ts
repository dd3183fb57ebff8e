import { expect, it } from "vitest";
import { compareCustomRate, getCustomDisplayRate } from "./compare-custom-rate";

const rateSet = { base: "EUR", date: "2027-01-09", rates: { IDR: 20_000, USD: 1.25 } };

function createCustomRate(receivedAmount) {
  return { paidCurrency: "USD", paidAmount: "100", receivedAmount };
}

it.each([
  ["1750000", { status: "better", differencePercent: "9.4" }],
  ["1552000", { status: "worse", differencePercent: "3" }],
  ["1200000", { status: "worse", differencePercent: "25" }],
  ["1600100", { status: "equal" }],
  ["175000", { status: "implausible" }],
  ["17500000", { status: "implausible" }],
])("compares %s IDR for 100 USD with the market as %o", (receivedAmount, expected) => {
  expect(compareCustomRate("IDR", createCustomRate(receivedAmount), rateSet)).toEqual(expected);
});

it("reports noMarketRate for a currency that rateSet lacks", () => {
  expect(compareCustomRate("JPY", createCustomRate("15000"), rateSet)).toEqual({
    status: "noMarketRate",
  });
});

it("displays a custom rate in the direction that is at least 1", () => {
  expect(getCustomDisplayRate("BHD", createCustomRate("40"))).toEqual({
    baseCurrency: "BHD",
    quoteCurrency: "USD",
    rate: "2.5",
  });
});

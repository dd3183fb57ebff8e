import { expect, it } from "vitest";
import { DEFAULT_LOCALE } from "./locale";
import { createNumberFormatters } from "./number-formatters";

const english = createNumberFormatters(DEFAULT_LOCALE);
const turkish = createNumberFormatters({
  ...DEFAULT_LOCALE,
  languageCode: "tr",
  decimalSeparator: ",",
  groupSeparator: ".",
});

it.each([
  ["15000", "IDR", "15,000"],
  ["1299.9", "TRY", "1,299.90"],
  ["4.714", "BHD", "4.714"],
  ["1.005", "USD", "1.01"],
])("formats %s %s with the currency's minor units", (amount, currencyCode, expected) => {
  expect(english.formatAmount(amount, currencyCode)).toBe(expected);
});

it("keeps every digit of an amount beyond float precision", () => {
  expect(english.formatAmount("1979999999999980200.01", "USD")).toBe(
    "1,979,999,999,999,980,200.01",
  );
});

it("uses the separators of the locale", () => {
  expect(turkish.formatAmount("1234567.5", "TRY")).toBe("1.234.567,50");
});

it("joins an amount and its code with a no-break space", () => {
  expect(english.formatAmountWithCode("5", "EUR")).toBe("5.00\u00a0EUR");
});

it.each([
  ["20000", "20,000"],
  ["1234567.8", "1,234,568"],
  ["37", "37.00"],
  ["1.162349", "1.1623"],
  ["0.00005", "0.00005"],
])("formats the rate %s as %s", (rate, expected) => {
  expect(english.formatRate(rate)).toBe(expected);
});

it("formats an exchange rate as an equation", () => {
  const displayRate = { baseCurrency: "USD", quoteCurrency: "IDR", rate: "16000" };
  expect(english.formatExchangeRate(displayRate)).toBe("1 USD = 16,000 IDR");
});

it("puts the percent sign last in English", () => {
  expect(english.formatPercent("2.50")).toBe("2.5%");
});

it("puts the percent sign first in Turkish", () => {
  expect(turkish.formatPercent("2.5")).toBe("%2,5");
});

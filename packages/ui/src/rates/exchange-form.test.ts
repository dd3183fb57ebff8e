import { expect, it } from "vitest";
import {
  applyExchangeKey,
  createExchangeForm,
  getExchangeFormError,
  parseExchangeForm,
  setExchangeCurrency,
} from "./exchange-form";

const customRate = { paidCurrency: "USD", paidAmount: "100.5", receivedAmount: "1750000" };
const form = createExchangeForm("IDR", customRate, "EUR");

it("parses the form of a stored rate back into that rate", () => {
  expect(parseExchangeForm(form)).toEqual(customRate);
});

it.each(["paid", "received"])("parses to null while the %s amount is empty", (side) => {
  expect(parseExchangeForm(applyExchangeKey(form, side, "clear"))).toBeNull();
});

it("rounds an amount when its new currency has fewer minor units", () => {
  expect(setExchangeCurrency(form, "paid", "JPY").paid.inputText).toBe("101");
});

it.each([
  ["THB", null],
  ["USD", "sameCurrency"],
  ["EUR", "homeCurrency"],
])("reports %s received for USD, with home EUR, as %s", (currencyCode, expected) => {
  const changedForm = setExchangeCurrency(form, "received", currencyCode);

  expect(getExchangeFormError(changedForm, "EUR")).toBe(expected);
});

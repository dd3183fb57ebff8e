import { createTestConversionContext } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { createConversionTerms } from "./conversion-terms";
import { convertAmount } from "./convert-amount";

const customRates = { IDR: { paidCurrency: "USD", paidAmount: "100", receivedAmount: "1750000" } };

function createTerms(sourceCurrency, overrides = {}) {
  return createConversionTerms(sourceCurrency, createTestConversionContext(overrides));
}

describe("convertAmount", () => {
  it.each([
    ["15000", "IDR", "USD", "0.94"],
    ["1000", "TRY", "USD", "25.00"],
    ["45000", "IDR", "EUR", "2.25"],
    ["10", "EUR", "BHD", "4.714"],
    ["1299.90", "TRY", "IDR", "519960"],
  ])("converts %s %s to %s %s", (amount, sourceCurrency, homeCurrency, expected) => {
    expect(convertAmount(amount, 1, createTerms(sourceCurrency, { homeCurrency })).homeAmount).toBe(
      expected,
    );
  });

  it("converts to the home currency and USD together", () => {
    expect(convertAmount("120", 2, createTerms("THB", { homeCurrency: "EUR" }))).toEqual({
      homeAmount: "6.00",
      usdAmount: "7.50",
    });
  });

  it("rounds an exact half up", () => {
    expect(convertAmount("16080", 1, createTerms("IDR")).homeAmount).toBe("1.01");
  });

  it("rounds after multiplying by quantity", () => {
    expect(convertAmount("15000", 3, createTerms("IDR")).homeAmount).toBe("2.81");
  });

  it("keeps every digit of the largest amount and quantity", () => {
    const terms = createTerms("USD", { homeCurrency: "IDR" });
    expect(convertAmount("999999999999.99", 99, terms).homeAmount).toBe("1583999999999984160");
  });

  it("returns null amounts when the source currency has no rate", () => {
    expect(convertAmount("500", 1, createTerms("JPY"))).toEqual({
      homeAmount: null,
      usdAmount: null,
    });
  });

  it("returns the USD amount when only the home currency has no rate", () => {
    expect(convertAmount("120", 1, createTerms("THB", { homeCurrency: "JPY" }))).toEqual({
      homeAmount: null,
      usdAmount: "3.75",
    });
  });

  it("needs no rates when the source currency is the home currency", () => {
    expect(convertAmount("12.5", 2, createTerms("USD", { rateSet: null })).homeAmount).toBe(
      "25.00",
    );
  });
});

describe("convertAmount with a custom rate", () => {
  it("converts to the paid currency at the custom rate", () => {
    expect(convertAmount("35000", 1, createTerms("IDR", { customRates })).homeAmount).toBe("2.00");
  });

  it("continues from the paid currency at the market rate", () => {
    expect(
      convertAmount("35000", 1, createTerms("IDR", { customRates, homeCurrency: "EUR" }))
        .homeAmount,
    ).toBe("1.60");
  });

  it("needs no market rates when the paid currency is the home currency", () => {
    expect(
      convertAmount("35000", 1, createTerms("IDR", { customRates, rateSet: null })).homeAmount,
    ).toBe("2.00");
  });

  it("adds no card fee", () => {
    expect(
      convertAmount("35000", 1, createTerms("IDR", { customRates, cardFeePercent: "2.5" }))
        .homeAmount,
    ).toBe("2.00");
  });
});

describe("convertAmount with a card fee", () => {
  it("adds the fee to the market rate", () => {
    expect(convertAmount("120", 1, createTerms("THB", { cardFeePercent: "2.5" })).homeAmount).toBe(
      "3.84",
    );
  });

  it("adds no fee to a price in the home currency", () => {
    const terms = createTerms("EUR", { homeCurrency: "EUR", cardFeePercent: "2.5" });
    expect(convertAmount("100", 1, terms)).toEqual({ homeAmount: "100.00", usdAmount: "125.00" });
  });
});

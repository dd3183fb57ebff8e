import { createTestEntry, TEST_RATE_SET } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { recalculateEntry } from "./recalculate-entry";

const laterRateSet = { ...TEST_RATE_SET, rates: { IDR: 10_000, THB: 40, USD: 2 } };

describe("recalculateEntry", () => {
  it("leaves a converted entry unchanged when rates change", () => {
    const entry = createTestEntry();
    expect(recalculateEntry(entry, "USD", laterRateSet)).toBe(entry);
  });

  it("converts an entry that was saved without rates", () => {
    const entry = createTestEntry({}, { rateSet: null });
    expect(recalculateEntry(entry, "USD", TEST_RATE_SET)).toMatchObject({
      homeAmount: "1.00",
      rateDate: "2027-01-09",
    });
  });

  it("converts to a new home currency at the current rates", () => {
    expect(recalculateEntry(createTestEntry(), "THB", laterRateSet).homeAmount).toBe("64.00");
  });

  it("keeps the custom rate and redoes only the market step", () => {
    const customRates = {
      IDR: { paidCurrency: "USD", paidAmount: "100", receivedAmount: "1750000" },
    };
    const entry = createTestEntry({ sourceAmount: "35000" }, { customRates });
    expect(recalculateEntry(entry, "EUR", laterRateSet)).toMatchObject({
      homeAmount: "1.00",
      usdAmount: "2.00",
    });
  });

  it("keeps the card fee", () => {
    const entry = createTestEntry(
      { sourceAmount: "400", sourceCurrency: "THB" },
      { cardFeePercent: "2.5" },
    );
    expect(recalculateEntry(entry, "EUR", laterRateSet).homeAmount).toBe("10.25");
  });

  it("uses the stored rate for a currency that has left the rate set", () => {
    const entry = createTestEntry({ sourceAmount: "100", sourceCurrency: "TRY" });
    expect(recalculateEntry(entry, "THB", laterRateSet).homeAmount).toBe("80.00");
  });

  it("leaves an unconverted entry unchanged while its currency has no rate", () => {
    const entry = createTestEntry({ sourceCurrency: "JPY" });
    expect(recalculateEntry(entry, "USD", laterRateSet)).toBe(entry);
  });

  it("sets homeAmount to null when the new home currency has no rate", () => {
    expect(recalculateEntry(createTestEntry(), "JPY", laterRateSet)).toMatchObject({
      homeCurrency: "JPY",
      homeAmount: null,
    });
  });
});

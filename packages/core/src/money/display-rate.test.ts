import { TEST_RATE_SET } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { createMarketTerms } from "./conversion-terms";
import { getDisplayRate } from "./display-rate";

describe("getDisplayRate", () => {
  it.each([
    ["IDR", "USD"],
    ["USD", "IDR"],
  ])(
    "uses the direction that is at least 1 for source %s and home %s",
    (sourceCurrency, homeCurrency) => {
      expect(
        getDisplayRate(createMarketTerms(sourceCurrency, homeCurrency, TEST_RATE_SET)),
      ).toEqual({
        baseCurrency: "USD",
        quoteCurrency: "IDR",
        rate: "16000",
      });
    },
  );

  it("returns the custom rate when one applies", () => {
    const customRate = { paidCurrency: "USD", paidAmount: "100", receivedAmount: "1750000" };
    const terms = { ...createMarketTerms("IDR", "USD", TEST_RATE_SET), customRate };
    expect(getDisplayRate(terms).rate).toBe("17500");
  });

  it("returns null when the source currency is the home currency", () => {
    expect(getDisplayRate(createMarketTerms("USD", "USD", TEST_RATE_SET))).toBeNull();
  });
});

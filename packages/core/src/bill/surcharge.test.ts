import { createTestEntry } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { sumEntries } from "../entries/entry-totals";
import { calculateSurcharge, getSurchargeBase } from "./surcharge";

describe("getSurchargeBase", () => {
  it.each([
    ["IDR", { amount: "32000", currencyCode: "IDR" }],
    ["THB", { amount: "501.00", currencyCode: "USD" }],
    ["JPY", null],
  ])("for entries in IDR and %s returns %o", (sourceCurrency, expected) => {
    const totals = sumEntries([createTestEntry(), createTestEntry({ sourceCurrency })], "USD");
    expect(getSurchargeBase(totals)).toEqual(expected);
  });
});

describe("calculateSurcharge", () => {
  it("rounds half up to the currency's minor units", () => {
    expect(calculateSurcharge({ amount: "12.50", currencyCode: "THB" }, "7").amount).toBe("0.88");
  });

  it("returns null when the surcharge rounds to zero", () => {
    expect(calculateSurcharge({ amount: "4", currencyCode: "IDR" }, "10")).toBeNull();
  });
});

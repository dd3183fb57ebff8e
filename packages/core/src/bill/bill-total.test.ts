import { createTestEntry } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { sumEntries } from "../entries/entry-totals";
import { getBillTotal } from "./bill-total";

describe("getBillTotal", () => {
  it.each([
    ["IDR", { amount: "32000", currencyCode: "IDR" }],
    ["THB", { amount: "501.00", currencyCode: "USD" }],
    ["JPY", null],
  ])("for entries in IDR and %s returns %o", (sourceCurrency, expected) => {
    const totals = sumEntries([createTestEntry(), createTestEntry({ sourceCurrency })], "USD");
    expect(getBillTotal(totals)).toEqual(expected);
  });
});

import { createTestEntry } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { combineTotals, sumEntries } from "./entry-totals";

describe("sumEntries", () => {
  it("sums the rounded rows", () => {
    const entries = Array.from({ length: 3 }, () => createTestEntry({ sourceAmount: "15000" }));
    expect(sumEntries(entries, "USD").homeAmount).toBe("2.82");
  });

  it("returns zero for no entries", () => {
    expect(sumEntries([], "USD")).toMatchObject({ homeAmount: "0.00", sourceTotal: null });
  });

  it("returns the source total when all entries share a currency", () => {
    const entries = [createTestEntry({ quantity: 2 }), createTestEntry()];
    expect(sumEntries(entries, "USD").sourceTotal).toEqual({
      amount: "48000",
      currencyCode: "IDR",
    });
  });

  it("returns no source total for mixed currencies", () => {
    expect(
      sumEntries([createTestEntry(), createTestEntry({ sourceCurrency: "THB" })], "USD")
        .sourceTotal,
    ).toBeNull();
  });

  it("counts an entry without homeAmount as unconverted", () => {
    const entries = [createTestEntry(), createTestEntry({ sourceCurrency: "JPY" })];
    expect(sumEntries(entries, "USD")).toMatchObject({ homeAmount: "1.00", unconvertedCount: 1 });
  });

  it("never adds an amount that is in another home currency", () => {
    const entries = [createTestEntry(), createTestEntry({}, { homeCurrency: "THB" })];
    expect(sumEntries(entries, "USD")).toMatchObject({ homeAmount: "1.00", unconvertedCount: 1 });
  });
});

describe("combineTotals", () => {
  it("ignores a group with no entries", () => {
    const totals = sumEntries([createTestEntry()], "USD");
    expect(combineTotals([sumEntries([], "USD"), totals], "USD")).toEqual(totals);
  });
});

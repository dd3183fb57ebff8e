import { createTestEntry } from "@berapa/test/support/create-test-entry";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { sumEntries } from "../entries/entry-totals";
import { Decimal } from "../money/decimal";
import { getMinorUnitAmount } from "../money/money";
import { splitBill, splitMoney } from "./split-bill";

describe("splitMoney", () => {
  it("returns shares that sum exactly to the amount", () => {
    const property = fc.property(
      fc.nat(),
      fc.constantFrom("IDR", "USD", "BHD"),
      fc.integer({ min: 2, max: 20 }),
      (unitCount, currencyCode, personCount) => {
        const amount = getMinorUnitAmount(currencyCode).times(unitCount).toFixed();
        const shares = splitMoney({ amount, currencyCode }, personCount);
        expect(Decimal.sum(...shares.map((share) => share.amount)).toFixed()).toBe(amount);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe("splitBill", () => {
  it("merges the people who pay the same in both currencies", () => {
    const shares = splitBill(sumEntries([createTestEntry({ sourceAmount: "160000" })], "USD"), 3);
    expect(
      shares.map(({ personCount, source, home }) => [personCount, source.amount, home.amount]),
    ).toEqual([
      [1, "53334", "3.34"],
      [2, "53333", "3.33"],
    ]);
  });

  it("returns no home share while an entry is not converted", () => {
    const totals = sumEntries([createTestEntry({ sourceCurrency: "JPY" })], "USD");
    expect(splitBill(totals, 2)[0].home).toBeNull();
  });
});

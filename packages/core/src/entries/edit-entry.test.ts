import {
  createTestConversionContext,
  createTestEntry,
  TEST_RATE_SET,
} from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { applyEntryChanges, hasEntryChanges } from "./edit-entry";

const entry = createTestEntry({ sourceAmount: "1000", sourceCurrency: "TRY" });
const laterContext = createTestConversionContext({
  rateSet: { ...TEST_RATE_SET, rates: { TRY: 100, THB: 50, USD: 1 } },
});

describe("applyEntryChanges", () => {
  it.each([[{ quantity: 2 }], [{ sourceAmount: "2000" }]])(
    "reuses the stored rates for %o",
    (changes) => {
      expect(applyEntryChanges(entry, changes, laterContext).homeAmount).toBe("50.00");
    },
  );

  it("uses the current rates when the currency changes", () => {
    expect(applyEntryChanges(entry, { sourceCurrency: "THB" }, laterContext).homeAmount).toBe(
      "20.00",
    );
  });

  it("ignores a card fee that was set after the entry was saved", () => {
    expect(
      applyEntryChanges(entry, { quantity: 2 }, { ...laterContext, cardFeePercent: "10" })
        .homeAmount,
    ).toBe("50.00");
  });

  it.each([
    [{ sourceAmount: "999" }, true],
    [{ sourceCurrency: "THB" }, true],
    [{ sourceAmount: "1000.00" }, false],
    [{ quantity: 3 }, false],
  ])("for %o sets edited to %s", (changes, expected) => {
    expect(applyEntryChanges(entry, changes, laterContext).edited).toBe(expected);
  });

  it.each([
    ["trims a note", "  Çay ", "Çay"],
    ["stores a blank note as null", "   ", null],
    ["cuts a long note before a surrogate pair", `${"a".repeat(119)}🍜`, "a".repeat(119)],
  ])("%s", (_name, note, expected) => {
    expect(applyEntryChanges(entry, { note }, laterContext).note).toBe(expected);
  });
});

describe("hasEntryChanges", () => {
  it.each([
    [{}, false],
    [{ sourceAmount: "1000.00" }, false],
    [{ note: "  " }, false],
    [{ sourceAmount: "1000.01" }, true],
    [{ sourceCurrency: "THB" }, true],
    [{ quantity: 2 }, true],
    [{ category: "food" }, true],
    [{ note: "Tea" }, true],
    [{ localDate: "2027-01-08" }, true],
  ])("for %j returns %s", (changes, expected) => {
    expect(hasEntryChanges(entry, changes)).toBe(expected);
  });
});

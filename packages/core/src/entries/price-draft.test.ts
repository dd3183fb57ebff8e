import { expect, it } from "vitest";
import { createEntryDraft, createScannedDraft, createTypedDraft } from "./price-draft";

const SCANNED_PRICE = { amount: "49.9", currencyCode: "TRY", rawText: "49,90 TL" };

it("gives a scanned price a quantity of 1 and the default category", () => {
  expect(createEntryDraft(createScannedDraft("draft-id", SCANNED_PRICE))).toEqual({
    id: "draft-id",
    sourceAmount: "49.9",
    sourceCurrency: "TRY",
    quantity: 1,
    category: "other",
    note: null,
    rawText: "49,90 TL",
    edited: false,
  });
});

it.each([
  ["49.90", "TRY", false],
  ["48.9", "TRY", true],
  ["49.9", "EUR", true],
])("marks 49.9 TRY changed to %s %s with edited=%s", (amount, currencyCode, expected) => {
  const draft = {
    ...createScannedDraft("draft-id", SCANNED_PRICE),
    price: { amount, currencyCode },
  };

  expect(createEntryDraft(draft).edited).toBe(expected);
});

it("never marks a typed price as edited", () => {
  const draft = createTypedDraft("draft-id", { amount: "5", currencyCode: "THB" });

  expect(createEntryDraft({ ...draft, price: { amount: "50", currencyCode: "THB" } }).edited).toBe(
    false,
  );
});

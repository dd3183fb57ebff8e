import { Decimal } from "../money/decimal";
import type { Money } from "../money/money";
import { type Category, DEFAULT_CATEGORY } from "./category";
import type { EntryDraft } from "./create-entry";
import { MIN_QUANTITY } from "./entry";

type ScannedPrice = Money & { rawText: string };

/** A scanned or typed price that has not been added yet. */
export type PriceDraft = {
  /** Becomes the entry's ID. */
  id: string;
  price: Money;
  /** The price as it was read; null for a typed price. */
  scannedPrice: ScannedPrice | null;
  quantity: number;
  category: Category | null;
};

export function createTypedDraft(id: string, { amount, currencyCode }: Money): PriceDraft {
  return {
    id,
    price: { amount, currencyCode },
    scannedPrice: null,
    quantity: MIN_QUANTITY,
    category: null,
  };
}

export function createScannedDraft(id: string, scannedPrice: ScannedPrice): PriceDraft {
  return { ...createTypedDraft(id, scannedPrice), scannedPrice };
}

/** "edited" means that the amount or the currency differs from what was read. */
export function getPriceOrigin({
  price,
  scannedPrice,
}: PriceDraft): "typed" | "scanned" | "edited" {
  if (scannedPrice === null) {
    return "typed";
  }
  const isUnchanged =
    price.currencyCode === scannedPrice.currencyCode &&
    new Decimal(price.amount).equals(scannedPrice.amount);
  return isUnchanged ? "scanned" : "edited";
}

export function createEntryDraft(draft: PriceDraft): EntryDraft {
  return {
    id: draft.id,
    sourceAmount: draft.price.amount,
    sourceCurrency: draft.price.currencyCode,
    quantity: draft.quantity,
    category: draft.category ?? DEFAULT_CATEGORY,
    note: null,
    rawText: draft.scannedPrice?.rawText ?? "",
    edited: getPriceOrigin(draft) === "edited",
  };
}

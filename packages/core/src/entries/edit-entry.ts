import { type ConversionContext, createConversionTerms } from "../money/conversion-terms";
import { convertAmount } from "../money/convert-amount";
import { Decimal } from "../money/decimal";
import { type Entry, MAX_NOTE_LENGTH } from "./entry";
import { normalizeOptionalText } from "./optional-text";

export type EntryChanges = Partial<
  Pick<Entry, "sourceAmount" | "sourceCurrency" | "quantity" | "category" | "note" | "localDate">
>;

/** Reuses the entry's stored terms, unless the currency changes: then `context` supplies them. */
export function applyEntryChanges(
  entry: Entry,
  changes: EntryChanges,
  context: ConversionContext,
): Entry {
  const changedEntry = { ...entry, ...changes };
  const { sourceAmount, sourceCurrency, quantity } = changedEntry;
  const isCurrencyChanged = sourceCurrency !== entry.sourceCurrency;
  const isAmountChanged = !new Decimal(sourceAmount).equals(entry.sourceAmount);
  const terms = isCurrencyChanged ? createConversionTerms(sourceCurrency, context) : changedEntry;
  return {
    ...changedEntry,
    ...terms,
    ...convertAmount(sourceAmount, quantity, terms),
    note: normalizeOptionalText(changedEntry.note, MAX_NOTE_LENGTH),
    edited: entry.edited || isCurrencyChanged || isAmountChanged,
  };
}

/** False when `changes` only repeats the entry's values, such as "4.5" for "4.50". */
export function hasEntryChanges(entry: Entry, changes: EntryChanges): boolean {
  const changedEntry = { ...entry, ...changes };
  return (
    !new Decimal(changedEntry.sourceAmount).equals(entry.sourceAmount) ||
    normalizeOptionalText(changedEntry.note, MAX_NOTE_LENGTH) !== entry.note ||
    changedEntry.sourceCurrency !== entry.sourceCurrency ||
    changedEntry.quantity !== entry.quantity ||
    changedEntry.category !== entry.category ||
    changedEntry.localDate !== entry.localDate
  );
}

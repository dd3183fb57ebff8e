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

import type { LocalTimestamp } from "../calendar/local-timestamp";
import { type ConversionContext, createConversionTerms } from "../money/conversion-terms";
import { convertAmount } from "../money/convert-amount";
import { type Entry, MAX_NOTE_LENGTH, MAX_RAW_TEXT_LENGTH } from "./entry";
import { normalizeOptionalText } from "./optional-text";

/** `id` is assigned when the draft is opened, so that saving it twice yields one entry. */
export type EntryDraft = Pick<
  Entry,
  "id" | "sourceAmount" | "sourceCurrency" | "quantity" | "category" | "note" | "rawText" | "edited"
>;

type EntryOrigin = { sessionId: string; timestamp: LocalTimestamp; context: ConversionContext };

export function createEntry(
  draft: EntryDraft,
  { sessionId, timestamp, context }: EntryOrigin,
): Entry {
  const terms = createConversionTerms(draft.sourceCurrency, context);
  return {
    ...draft,
    ...terms,
    ...convertAmount(draft.sourceAmount, draft.quantity, terms),
    sessionId,
    createdAt: timestamp.instant,
    localDate: timestamp.localDate,
    localTime: timestamp.localTime,
    note: normalizeOptionalText(draft.note, MAX_NOTE_LENGTH),
    rawText: draft.rawText.slice(0, MAX_RAW_TEXT_LENGTH),
  };
}

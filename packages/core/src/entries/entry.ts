import { z } from "zod";
import { compareNewestFirst } from "../calendar/local-date";
import { conversionTermsSchema } from "../money/conversion-terms";
import { amountSchema, positiveAmountSchema } from "../money/money";
import { CATEGORIES } from "./category";

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 99;
export const MAX_NOTE_LENGTH = 120;
export const MAX_RAW_TEXT_LENGTH = 200;

export const entrySchema = z.object({
  id: z.guid(),
  sessionId: z.guid(),
  createdAt: z.iso.datetime(),
  /** The day that the entry counts towards. A later change of time zone does not move it. */
  localDate: z.iso.date(),
  localTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  /** The price of one item. */
  sourceAmount: positiveAmountSchema,
  quantity: z.int().min(MIN_QUANTITY).max(MAX_QUANTITY),
  /** For the whole quantity; null until a rate exists. */
  homeAmount: amountSchema.nullable(),
  usdAmount: amountSchema.nullable(),
  ...conversionTermsSchema.shape,
  category: z.enum(CATEGORIES),
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  /** The recognized text; empty for a typed price. Never leaves the device. */
  rawText: z.string().max(MAX_RAW_TEXT_LENGTH),
  /** True when the amount or currency was changed after it was read or saved. */
  edited: z.boolean(),
});

export type Entry = z.infer<typeof entrySchema>;

export function compareEntriesNewestFirst(first: Entry, second: Entry): number {
  return (
    compareNewestFirst(first.localDate, second.localDate) ||
    compareNewestFirst(first.createdAt, second.createdAt)
  );
}

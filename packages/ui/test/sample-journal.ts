import type { Category } from "@berapa/core/entries/category";
import { createEntry } from "@berapa/core/entries/create-entry";
import type { Entry } from "@berapa/core/entries/entry";
import { sumEntries } from "@berapa/core/entries/entry-totals";
import { SAMPLE_RATE_SET } from "./sample-rate-set";

export const SAMPLE_TODAY = "2027-01-09";

const CONVERSION_CONTEXT = {
  homeCurrency: "EUR",
  customRates: {},
  cardFeePercent: null,
  rateSet: SAMPLE_RATE_SET,
};

function createSampleEntry(
  localDate: string,
  note: string,
  category: Category,
  sourceAmount: string,
): Entry {
  const price = { sourceAmount, sourceCurrency: "IDR", quantity: 1 };
  const timestamp = { instant: `${localDate}T12:40:00.000Z`, localDate, localTime: "12:40" };
  return createEntry(
    { ...price, id: note, note, category, rawText: "", edited: false },
    { sessionId: "sample", timestamp, context: CONVERSION_CONTEXT },
  );
}

export const SAMPLE_ENTRY = createSampleEntry(SAMPLE_TODAY, "Nasi campur", "food", "170000");

/** Newest first. */
export const SAMPLE_ENTRIES = [
  SAMPLE_ENTRY,
  createSampleEntry(SAMPLE_TODAY, "Kopi Bali", "groceries", "90000"),
  createSampleEntry("2027-01-08", "Sandals", "shopping", "460000"),
  createSampleEntry("2027-01-06", "Boat to Nusa Penida", "transport", "1160000"),
  createSampleEntry("2026-12-30", "Airport taxi", "transport", "240000"),
];

export const SAMPLE_TOTALS = sumEntries(SAMPLE_ENTRIES, "EUR");

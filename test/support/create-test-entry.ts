import { randomUUID } from "node:crypto";
import { createEntry, type EntryDraft } from "@berapa/core/entries/create-entry";
import type { Entry } from "@berapa/core/entries/entry";
import type { ConversionContext } from "@berapa/core/money/conversion-terms";
import { createFixedRateSet } from "@berapa/dev/fakes/fake-rate-source";

/** Per EUR: IDR 20,000; THB 40; TRY 50; USD 1.25; BHD 0.4714. */
export const TEST_RATE_SET = createFixedRateSet("2027-01-09T12:00:00.000Z");

export const TEST_SESSION_ID = "00000000-0000-4000-8000-000000000001";

/** Home USD at TEST_RATE_SET. */
export function createTestConversionContext(
  overrides: Partial<ConversionContext> = {},
): ConversionContext {
  return {
    homeCurrency: "USD",
    customRates: {},
    cardFeePercent: null,
    rateSet: TEST_RATE_SET,
    ...overrides,
  };
}

/** 16,000 IDR, which is 1.00 USD. */
export function createTestDraft(overrides: Partial<EntryDraft> = {}): EntryDraft {
  return {
    id: randomUUID(),
    sourceAmount: "16000",
    sourceCurrency: "IDR",
    quantity: 1,
    category: "other",
    note: null,
    rawText: "Rp 16.000",
    edited: false,
    ...overrides,
  };
}

export function createTestEntry(
  {
    localDate = "2027-01-09",
    ...draftOverrides
  }: Partial<EntryDraft & Pick<Entry, "localDate">> = {},
  contextOverrides: Partial<ConversionContext> = {},
): Entry {
  return createEntry(createTestDraft(draftOverrides), {
    sessionId: TEST_SESSION_ID,
    timestamp: { instant: `${localDate}T12:00:00.000Z`, localDate, localTime: "12:00" },
    context: createTestConversionContext(contextOverrides),
  });
}

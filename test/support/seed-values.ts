import { createFixedRateSet } from "@berapa/dev/fakes/fake-rate-source";
import type { SeedEntry } from "@berapa/dev/seed/seed-records";

/** 5 days old at TEST_TIME. */
export const STALE_RATE_SET = createFixedRateSet("2027-01-04T08:00:00.000Z");

/** 288,000 IDR, which is 18.00 USD or 14.40 EUR. */
export const THREE_ENTRIES: SeedEntry[] = [
  { sourceAmount: "48000", category: "groceries", note: "Kopi Bali", localTime: "09:05" },
  { sourceAmount: "80000", category: "food", note: "Nasi campur", localTime: "10:20" },
  { sourceAmount: "160000", category: "shopping", note: "Sarong", localTime: "11:30" },
];

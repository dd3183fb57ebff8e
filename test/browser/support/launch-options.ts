import type { SeedEntry } from "@berapa/dev/seed/seed-records";
import { createTripEntries } from "@berapa/dev/seed/trip-entries";
import type { OpenAppOptions } from "./open-app";

export const EUR_HOME_SETTINGS = {
  homeCurrency: "EUR",
  dailyLimit: "50",
  recentCurrencies: ["IDR", "THB", "TRY"],
};

/** 18.40 EUR spent today. `lines` matches the default sample tag. */
export const SCAN_OPTIONS: OpenAppOptions = {
  settings: EUR_HOME_SETTINGS,
  entries: [{ sourceAmount: "368000" }],
  usedScanCount: 2,
  lines: ["Rp 45.000"],
};

export const LARGEST_LIMITS = {
  dailyLimit: "999999999999.99",
  weeklyLimit: "1000000000000",
  monthlyLimit: "1000000000000",
};

// biome-ignore format: one entry per line keeps the table readable.
/** 732,000 IDR, which is 36.60 EUR or 45.76 USD. */
export const FOUR_ENTRIES: SeedEntry[] = [
  { localTime: "11:05", sourceAmount: "45000", category: "groceries", note: "Kopi Bali", quantity: 2 },
  { localTime: "11:09", sourceAmount: "72000", category: "groceries" },
  { localTime: "11:22", sourceAmount: "150000", category: "food", note: "Babi guling" },
  { localTime: "11:31", sourceAmount: "420000", category: "shopping", note: "Sarong" },
];

export const TRIP_OPTIONS: OpenAppOptions = {
  settings: EUR_HOME_SETTINGS,
  entries: createTripEntries(),
};

/** The fixed rates have no VND. */
export const UNCONVERTED_OPTIONS: OpenAppOptions = {
  settings: EUR_HOME_SETTINGS,
  entries: [...FOUR_ENTRIES, { localTime: "11:50", sourceAmount: "60000", sourceCurrency: "VND" }],
};

export const LARGEST_AMOUNT_OPTIONS: OpenAppOptions = {
  isPro: true,
  settings: { ...LARGEST_LIMITS, homeCurrency: "TRY" },
  entries: [
    { sourceAmount: "0.01", sourceCurrency: "EUR", daysAgo: 2 },
    {
      sourceAmount: "1000000000000",
      sourceCurrency: "EUR",
      quantity: 99,
      category: "shopping",
      note: "A hand-knotted silk carpet from the Grand Bazaar",
    },
  ],
};

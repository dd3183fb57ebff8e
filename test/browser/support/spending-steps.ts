import type { SeedEntry } from "@berapa/dev/seed/seed-records";
import { createTripEntries } from "@berapa/dev/seed/trip-entries";
import type { Locator, Page } from "@playwright/test";
import type { OpenAppOptions } from "./open-app";
import { TRAVELLER_SETTINGS } from "./scan-steps";
import { LARGEST_LIMITS } from "./settings-steps";

const SWIPE_DISTANCE = 120;

// biome-ignore format: one entry per line keeps the table readable.
/** 732,000 IDR, which is 36.60 EUR or 45.76 USD. */
export const BASKET_ENTRIES: SeedEntry[] = [
  { localTime: "11:05", sourceAmount: "45000", category: "groceries", note: "Kopi Bali", quantity: 2 },
  { localTime: "11:09", sourceAmount: "72000", category: "groceries" },
  { localTime: "11:22", sourceAmount: "150000", category: "food", note: "Babi guling" },
  { localTime: "11:31", sourceAmount: "420000", category: "shopping", note: "Sarong" },
];

export const TRIP_OPTIONS: OpenAppOptions = {
  settings: TRAVELLER_SETTINGS,
  entries: createTripEntries(),
};

/** The fixed rates have no VND. */
export const UNCONVERTED_OPTIONS: OpenAppOptions = {
  settings: TRAVELLER_SETTINGS,
  entries: [
    ...BASKET_ENTRIES,
    { localTime: "11:50", sourceAmount: "60000", sourceCurrency: "VND" },
  ],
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

export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error("row has no bounding box");
  }
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}

/** Leaves every later storage read pending. */
export async function suspendStorageReads(page: Page): Promise<void> {
  await page.evaluate("Storage.prototype.getItem = () => new Promise(() => {}); undefined");
}

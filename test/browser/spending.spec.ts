import { expect, type Page, test } from "@playwright/test";
import { FOUR_ENTRIES } from "./support/launch-options";
import { openApp } from "./support/open-app";
import { swipeLeft } from "./support/page-actions";
import { waitUntilIdle } from "./support/scenario";

const SCROLL_STEP = 700;

function createDailyEntries(dayCount: number) {
  return Array.from({ length: dayCount }, (_, daysAgo) => ({
    sourceAmount: "16000",
    note: `Coffee (${daysAgo} days ago)`,
    daysAgo,
  }));
}

async function scrollToText(page: Page, text: string) {
  await page.mouse.move(195, 500);
  while ((await page.getByText(text).count()) === 0) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await waitUntilIdle(page);
  }
}

test("a swipe reveals Delete, which removes the entry from the total", async ({ page }) => {
  await openApp(page, { url: "/total", entries: FOUR_ENTRIES });

  await swipeLeft(page.getByRole("button", { name: "Sarong" }));
  await page.getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("312,000 IDR")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sarong" })).toHaveCount(0);
});

test("a swipe closes the row that was open", async ({ page }) => {
  await openApp(page, { url: "/total", entries: FOUR_ENTRIES });

  await swipeLeft(page.getByRole("button", { name: "Sarong" }));
  await swipeLeft(page.getByRole("button", { name: "Kopi Bali" }));

  await expect(page.getByRole("button", { name: "Delete" })).toHaveCount(1);
});

test("a swiped row is closed when the list recycles it", async ({ page }) => {
  await openApp(page, { url: "/total", entries: createDailyEntries(80) });
  await swipeLeft(page.getByRole("button", { name: "(0 days ago)" }));

  await scrollToText(page, "(45 days ago)");

  const rowOffsets = await page
    .getByRole("button", { name: "days ago" })
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().x));
  expect(new Set(rowOffsets).size).toBe(1);
});

for (const url of ["/total", "/journal"]) {
  test(`${url} loads entries beyond the first batch on scroll`, async ({ page }) => {
    await openApp(page, { url, isPro: true, entries: createDailyEntries(365) });

    await scrollToText(page, "(80 days ago)");

    await expect(page.getByText("(80 days ago)")).toBeVisible();
  });
}

test("a tap on a bar selects its day", async ({ page }) => {
  const entries = [{ sourceAmount: "32000", daysAgo: 5 }, { sourceAmount: "160000" }];
  await openApp(page, { url: "/summaries", isPro: true, entries });
  const chart = page.getByRole("slider", { name: "Daily spending" });

  await chart.click({ position: { x: 20, y: 140 } });

  await expect(chart).toContainText("4 Jan2.00");
});

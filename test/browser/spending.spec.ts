import { expect, test } from "@playwright/test";
import { openApp } from "./support/open-app";
import { BASKET_ENTRIES, swipeLeft } from "./support/spending-steps";

test("a swipe reveals Delete, which removes the entry from the total", async ({ page }) => {
  await openApp(page, { url: "/total", entries: BASKET_ENTRIES });

  await swipeLeft(page.getByRole("button", { name: "Sarong" }));
  await page.getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("312,000 IDR")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sarong" })).toHaveCount(0);
});

test("a row that is recycled after a deletion is not swiped open", async ({ page }) => {
  const entries = Array.from({ length: 40 }, (_, index) => ({
    sourceAmount: "16000",
    note: `Item ${index}`,
  }));
  await openApp(page, { url: "/total", entries });

  await swipeLeft(page.getByRole("button", { name: "Item 39" }));
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByText("39 entries").waitFor();

  const rows = page.getByRole("button", { name: "Item" });
  await expect
    .poll(() =>
      rows.evaluateAll((elements) => [
        ...new Set(elements.map((row) => row.getBoundingClientRect().x)),
      ]),
    )
    .toEqual([21]);
});

test("a tap on a bar selects its day", async ({ page }) => {
  const entries = [{ sourceAmount: "32000", daysAgo: 5 }, { sourceAmount: "160000" }];
  await openApp(page, { url: "/summaries", isPro: true, entries });
  const chart = page.getByRole("slider", { name: "Daily spending" });

  await chart.click({ position: { x: 20, y: 140 } });

  await expect(chart).toContainText("4 Jan2.00");
});

import { expect, test } from "@playwright/test";
import { openApp } from "./support/open-app";

test("leads from a used quota through a purchase to another scan", async ({ page }) => {
  await openApp(page, { usedScanCount: 5 });

  await page.getByRole("button", { name: "Scan price" }).click();
  await expect(page.getByText("You have used today’s 5 free scans")).toBeVisible();
  await page.getByRole("button", { name: "Subscribe for $19.99 a year" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Scan price" }).click();

  await expect(page.getByRole("dialog", { name: "Result" })).toContainText("IDR 15,000");
});

import { expect, test } from "@playwright/test";
import { openApp } from "./support/open-app";

test("reads a tag's pixels into a total that survives a restart", async ({ page }) => {
  await openApp(page, { usesRealRecognizer: true, settings: { homeCurrency: "EUR" } });

  await page.getByRole("button", { name: "Scan price" }).click();
  await expect(page.getByRole("dialog", { name: "Result" })).toContainText("IDR 45,000");
  await page.getByRole("button", { name: "Add to total" }).click();
  await expect(page.getByText("Added 2.25 EUR")).toBeVisible();
  await page.reload();

  await expect(page.getByText("2.25 EUR", { exact: true })).toBeVisible();
  await expect(page.getByText("4 of 5 scans left")).toBeVisible();
});

test("rejects a blurred tag's pixels without using a scan", async ({ page }) => {
  await openApp(page, { usesRealRecognizer: true, devSettings: { sampleTagId: "blurred" } });

  await page.getByRole("button", { name: "Scan price" }).click();

  await expect(page.getByText("Couldn't read a price clearly — try closer")).toBeVisible();
  await expect(page.getByText("5 of 5 scans left")).toBeVisible();
});

test("leads from the first launch to the first entry", async ({ page }) => {
  await openApp(page, { isFirstLaunch: true, lines: ["120.-"] });

  await page.getByRole("button", { name: "Prices you will scan" }).click();
  await page.getByRole("searchbox").click();
  await page.getByRole("searchbox").pressSequentially("thailand");
  await page.getByRole("radio", { name: "Thai baht" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("Photos are never sent anywhere")).toBeVisible();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Scan price" }).click();
  await page.getByRole("button", { name: "Add to total" }).click();

  await expect(page.getByText("Added 3.75 USD")).toBeVisible();
});

test("saves one entry, and stays on Scan, after a double tap on Add", async ({ page }) => {
  await openApp(page);

  await page.getByRole("button", { name: "Scan price" }).click();
  await page.getByRole("button", { name: "Add to total" }).dblclick();

  await expect(page.getByText("1 entry", { exact: true })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Scan", selected: true })).toBeVisible();
});

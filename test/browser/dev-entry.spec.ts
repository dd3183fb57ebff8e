import { expect, type Page, test } from "@playwright/test";
import { openApp } from "./support/open-app";

const RECOGNITION_TIMEOUT_MS = 60_000;

async function openPanel(page: Page, tabName: string): Promise<void> {
  await page.keyboard.press("Control+.");
  await page.getByRole("radio", { name: tabName, exact: true }).click();
}

async function closePanel(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Close the developer panel" }).click();
}

async function pressShutter(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Scan price" }).click({ timeout: RECOGNITION_TIMEOUT_MS });
}

test("reads the selected sample tag with the real recognizer", async ({ page }) => {
  await openApp(page, { usesRealRecognizer: true });
  await openPanel(page, "Camera");
  await page.getByRole("radio", { name: "1.299,90 TL" }).click();
  await closePanel(page);

  await pressShutter(page);

  await expect(page.getByRole("dialog", { name: "Result" })).toContainText(/TRY\s*1,299\.90/);
});

test("reads a chosen photo with the real recognizer", async ({ page }) => {
  await openApp(page, { usesRealRecognizer: true, devSettings: { cameraSource: "photo" } });
  await openPanel(page, "Camera");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a photo" }).click();
  await (await fileChooser).setFiles("dev/sample-tags/rupiah.jpg");
  await page.getByLabel("Photo to aim at").click({ position: { x: 120, y: 234 } });
  await closePanel(page);

  await pressShutter(page);

  await expect(page.getByRole("dialog", { name: "Result" })).toContainText(/IDR\s*15,000/);
});

test("requests nothing but the dev server during a scan", async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  await openApp(page, { usesRealRecognizer: true });

  await pressShutter(page);
  await page.getByRole("dialog", { name: "Result" }).waitFor();

  expect([...origins]).toEqual([baseURL]);
});

test("keeps a developer setting after a reload", async ({ page }) => {
  await openApp(page);
  await openPanel(page, "Camera");
  await page.getByRole("radio", { name: "Denied" }).click();
  await closePanel(page);

  await page.reload();

  await expect(page.getByRole("button", { name: /Open settings/i })).toBeVisible();
});

test("unlocks Pro without a restart", async ({ page }) => {
  await openApp(page);
  await page.getByText("scans left").waitFor();
  await openPanel(page, "Services");

  await page.getByRole("switch", { name: "Pro subscription" }).click();

  await expect(page.getByText("scans left")).toHaveCount(0);
});

test("restarts without rates", async ({ page }) => {
  await openApp(page);
  await openPanel(page, "Services");
  const restart = page.waitForEvent("load");
  await page.getByRole("button", { name: "Remove the rates" }).click();
  await restart;
  await closePanel(page);

  await pressShutter(page);

  await expect(page.getByText("Rates unavailable — connect once")).toBeVisible();
});

test("seeds the journal", async ({ page }) => {
  await openApp(page, { url: "/journal" });
  await openPanel(page, "Data");

  await page.getByRole("button", { name: "Seed six weeks of entries" }).click();

  await expect(page.getByText("Nasi campur").first()).toBeAttached();
});

test("resets the app to onboarding", async ({ page }) => {
  await openApp(page);
  await openPanel(page, "Data");

  await page.getByRole("button", { name: "Reset to first launch" }).click();

  await expect(page).toHaveURL("/onboarding");
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

  test("applies a setting of the side panel to the embedded app", async ({ page }) => {
    await openApp(page);
    const appFrame = page.frameLocator("iframe");
    await appFrame.getByRole("button", { name: "Scan price" }).waitFor();
    await page.getByRole("button", { name: "Developer panel" }).click();

    await page.getByRole("radio", { name: "Denied" }).click();

    await expect(appFrame.getByRole("button", { name: /Open settings/i })).toBeVisible();
  });
});

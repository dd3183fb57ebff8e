import type { Scenario } from "../browser/support/scenario";

export const scenarios: Scenario[] = [
  { state: "storage-read-failure", options: { devSettings: { storageBehavior: "readFails" } } },
  { state: "newer-format", options: { storageValues: { "berapa/format-version": "2" } } },
  {
    state: "corrupt-data",
    options: { url: "/journal", storageValues: { "berapa/entries/2027-01/0": "[{" } },
  },
  {
    state: "save-failure",
    async runSteps({ page, app, t }) {
      await page.getByRole("button", { name: t("scan.shutter") }).click();
      await app.updateDevSettings({ storageBehavior: "writeFails" });
      await page.getByRole("button", { name: t("result.addToTotal") }).click();
      await page.getByRole("alertdialog").waitFor();
    },
  },
  {
    state: "render-error",
    options: { devSettings: { cameraBehavior: "throwing" } },
    runSteps: ({ page }) => page.getByRole("heading").waitFor(),
  },
  { state: "unknown-route", options: { url: "/missing" } },
];

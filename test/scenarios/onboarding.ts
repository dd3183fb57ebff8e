import type { Scenario } from "../browser/support/scenario";

export const scenarios: Scenario[] = [
  { state: "currencies", options: { settings: { onboarded: false, homeCurrency: "EUR" } } },
  { state: "currency-suggestion", options: { isFirstLaunch: true, timeZone: "Asia/Makassar" } },
  {
    state: "camera-explanation",
    options: { isFirstLaunch: true },
    async runSteps({ page, t }) {
      await page.getByRole("button", { name: t("common.continue") }).click();
      await page.getByRole("heading", { name: t("onboarding.camera.title") }).waitFor();
    },
  },
];

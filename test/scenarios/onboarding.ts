import type { Scenario } from "../browser/support/scenario";

const settings = { onboarded: false, homeCurrency: "EUR", sourceCurrency: "EUR" };

export const scenarios: Scenario[] = [
  { state: "currencies", options: { settings: { ...settings, sourceCurrency: "IDR" } } },
  { state: "currency-suggestion", options: { settings, timeZone: "Asia/Makassar" } },
  {
    state: "camera-explanation",
    options: { settings },
    async runSteps({ page, t }) {
      await page.getByRole("button", { name: t("common.continue") }).click();
      await page.getByRole("heading", { name: t("onboarding.camera.title") }).waitFor();
    },
  },
];

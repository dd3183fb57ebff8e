import {
  EUR_HOME_SETTINGS,
  LARGEST_AMOUNT_OPTIONS,
  TRIP_OPTIONS,
  UNCONVERTED_OPTIONS,
} from "../browser/support/launch-options";
import type { Scenario } from "../browser/support/scenario";

const url = "/summaries";
const options = {
  url,
  ...TRIP_OPTIONS,
  isPro: true,
  settings: { ...EUR_HOME_SETTINGS, weeklyLimit: "210", monthlyLimit: "1240" },
};

export const scenarios: Scenario[] = [
  { state: "week", options },
  {
    state: "month",
    options,
    async runSteps({ page, t }) {
      await page.getByRole("radio", { name: t("summaries.month.label") }).click();
      await page.getByRole("button", { name: t("summaries.month.previous") }).click();
    },
  },
  { state: "empty-period", options: { url, isPro: true } },
  { state: "locked", options: { url, ...TRIP_OPTIONS } },
  { state: "unconverted-entries", options: { url, ...UNCONVERTED_OPTIONS, isPro: true } },
  { state: "largest-amount", options: { url, ...LARGEST_AMOUNT_OPTIONS } },
];

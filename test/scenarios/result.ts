import {
  SCAN_OPTIONS as options,
  EUR_HOME_SETTINGS as settings,
} from "../browser/support/launch-options";
import { openResult } from "../browser/support/page-actions";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";
import { STALE_RATE_SET } from "../support/seed-values";

const liraOptions = { ...options, lines: ["1.299,90 TL"], devSettings: { sampleTagId: "lira" } };
const offlineOptions = { ...options, devSettings: { isOnline: false } };
const customRates = { IDR: { paidCurrency: "EUR", paidAmount: "100", receivedAmount: "1950000" } };

async function openPriceEditor(context: ScenarioContext): Promise<void> {
  await openResult(context);
  await context.page.getByRole("button", { name: context.t("result.editPrice") }).click();
}

async function selectTwoGroceries(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await openResult(context);
  const increaseLabel = t("common.stepper.increase", { label: t("common.quantity") });
  await page.getByRole("button", { name: increaseLabel }).click();
  await page.getByRole("radio", { name: t("common.categories.groceries") }).click();
}

export const scenarios: Scenario[] = [
  { state: "converted", options, runSteps: selectTwoGroceries },
  {
    state: "stale-rate",
    options: { ...offlineOptions, rateSet: STALE_RATE_SET },
    runSteps: openResult,
  },
  { state: "no-rates", options: { ...offlineOptions, rateSet: null }, runSteps: openResult },
  {
    state: "same-currency",
    options: { ...options, settings: { homeCurrency: "IDR", dailyLimit: "500000" } },
    runSteps: openResult,
  },
  {
    state: "usd-hidden",
    options: { ...options, settings: { ...settings, showUsd: false } },
    runSteps: openResult,
  },
  {
    state: "custom-rate",
    options: { ...options, settings: { ...settings, customRates } },
    runSteps: openResult,
  },
  {
    state: "card-fee",
    options: { ...options, settings: { ...settings, cardFeePercent: "2.5" } },
    runSteps: openResult,
  },
  { state: "thousands-suggestion", options: { ...options, lines: ["85"] }, runSteps: openResult },
  { state: "editing", options: liraOptions, runSteps: openPriceEditor },
  {
    state: "edited",
    options: liraOptions,
    async runSteps(context) {
      const { page, t } = context;
      await openPriceEditor(context);
      await page.getByRole("button", { name: t("common.keypad.backspace") }).click();
      await page.getByRole("button", { name: t("common.done") }).click();
      await page.getByText(t("result.editedPrice")).waitFor();
    },
  },
  {
    state: "largest-amount",
    options: {
      lines: ["€1.000.000.000.000,00"],
      settings: { homeCurrency: "IDR", dailyLimit: "500000" },
    },
    runSteps: selectTwoGroceries,
  },
];

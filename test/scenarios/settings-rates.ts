import { pressButtonAndWait, typeDigits } from "../browser/support/page-actions";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";
import { STALE_RATE_SET } from "../support/seed-values";

const options = { url: "/rates" };
const staleOptions = { ...options, rateSet: STALE_RATE_SET, devSettings: { isOnline: false } };
const customRates = {
  IDR: { paidCurrency: "USD", paidAmount: "100", receivedAmount: "1750000" },
  THB: { paidCurrency: "EUR", paidAmount: "200", receivedAmount: "7740" },
};
const customOptions = { ...options, settings: { customRates, cardFeePercent: "2.5" } };

async function typeCustomRate({ page, t }: ScenarioContext, receivedDigits: string): Promise<void> {
  await page.getByRole("button", { name: t("rates.custom.add") }).click();
  await typeDigits(page, "100");
  await page.getByRole("button", { name: t("rates.custom.next") }).click();
  await typeDigits(page, receivedDigits);
}

export const scenarios: Scenario[] = [
  { state: "fresh", options },
  { state: "stale", options: staleOptions },
  { state: "missing", options: { ...staleOptions, rateSet: null } },
  {
    state: "refreshing",
    options: { ...staleOptions, devSettings: { rateSourceBehavior: "pending" } },
  },
  {
    state: "bundled-only",
    options: { ...options, rateSet: null, devSettings: { usesBundledRates: true } },
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("rates.refresh"), t("rates.outcomes.bundledOnly.title")),
  },
  {
    state: "updated",
    options,
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("rates.refresh"), t("rates.outcomes.updated.title")),
  },
  {
    state: "offline",
    options: staleOptions,
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("rates.refresh"), t("rates.outcomes.offline.title")),
  },
  {
    state: "failed",
    options: { ...options, devSettings: { rateSourceBehavior: "failing" } },
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("rates.refresh"), t("rates.outcomes.failed.title")),
  },
  { state: "custom", options: customOptions },
  { state: "custom-new", options, runSteps: (context) => typeCustomRate(context, "") },
  {
    state: "custom-implausible",
    options,
    runSteps: (context) => typeCustomRate(context, "175000"),
  },
  {
    state: "custom-editing",
    options: customOptions,
    runSteps: ({ page, t }) => pressButtonAndWait(page, "1 USD =", t("rates.custom.paid")),
  },
  {
    state: "card-fee",
    options: customOptions,
    runSteps: ({ page, t }) => pressButtonAndWait(page, t("rates.cardFee.title"), t("common.save")),
  },
];

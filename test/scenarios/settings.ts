import { createSubscription } from "@berapa/dev/fakes/fake-billing";
import { EUR_HOME_SETTINGS, LARGEST_LIMITS } from "../browser/support/launch-options";
import { pressButtonAndWait } from "../browser/support/page-actions";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";
import { TEST_TIME } from "../support/create-test-services";
import { STALE_RATE_SET } from "../support/seed-values";

const options = { url: "/settings", settings: EUR_HOME_SETTINGS };
const proOptions = {
  ...options,
  settings: { ...EUR_HOME_SETTINGS, weeklyLimit: "300" },
  isPro: true,
};
const subscription = createSubscription("yearly", new Date(TEST_TIME));

async function selectHomeCurrency(
  { page, t }: ScenarioContext,
  currencyCode: string,
): Promise<void> {
  await page.getByRole("button", { name: t("currencies.home.title") }).click();
  await page.getByRole("searchbox").fill(currencyCode);
  await page.getByRole("radio", { name: currencyCode }).first().click();
  await page.getByText(t("settings.homeCurrency.title", { currencyCode })).waitFor();
}

export const scenarios: Scenario[] = [
  {
    state: "free",
    options: { ...options, rateSet: STALE_RATE_SET, devSettings: { isOnline: false } },
  },
  { state: "pro", options: proOptions },
  {
    state: "scrolled",
    options,
    runSteps: ({ page }) => page.getByText(/^Berapa \d/).scrollIntoViewIfNeeded(),
  },
  {
    state: "home-currency-confirmation",
    options: proOptions,
    runSteps: (context) => selectHomeCurrency(context, "THB"),
  },
  {
    state: "home-currency-no-rate",
    options: proOptions,
    runSteps: (context) => selectHomeCurrency(context, "JPY"),
  },
  {
    state: "home-currency-largest-amount",
    options: { ...proOptions, settings: LARGEST_LIMITS },
    runSteps: (context) => selectHomeCurrency(context, "IDR"),
  },
  {
    state: "restore-succeeded",
    options,
    async runSteps({ page, app, t }) {
      await app.updateDevSettings({ subscription });
      await pressButtonAndWait(page, t("paywall.restore"), t("paywall.notices.restored.title"));
    },
  },
  {
    state: "restore-nothing-found",
    options,
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("paywall.restore"), t("paywall.notices.nothingToRestore.title")),
  },
  {
    state: "restore-failed",
    options: { ...options, devSettings: { billingBehavior: "failed" } },
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("paywall.restore"), t("paywall.notices.failed.title")),
  },
  { state: "language", options: { url: "/language" } },
  { state: "terms", options: { url: "/terms" } },
  { state: "privacy", options: { url: "/privacy" } },
  { state: "notices", options: { url: "/notices" } },
  {
    state: "license",
    options: { url: "/notices" },
    runSteps: ({ page }) => pressButtonAndWait(page, "IBM Plex", "SIL Open Font License"),
  },
];

import { createSubscription } from "@berapa/dev/fakes/fake-billing";
import { TRAVELLER_SETTINGS } from "../browser/support/scan-steps";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";
import { LARGEST_LIMITS, pressAndWait, STALE_RATE_SET } from "../browser/support/settings-steps";
import { TEST_TIME } from "../support/create-test-services";

const options = { url: "/settings", settings: TRAVELLER_SETTINGS };
const proOptions = {
  ...options,
  settings: { ...TRAVELLER_SETTINGS, weeklyLimit: "300" },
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
      await pressAndWait(page, t("paywall.restore"), t("paywall.notices.restored.title"));
    },
  },
  {
    state: "restore-nothing-found",
    options,
    runSteps: ({ page, t }) =>
      pressAndWait(page, t("paywall.restore"), t("paywall.notices.nothingToRestore.title")),
  },
  {
    state: "restore-failed",
    options: { ...options, devSettings: { billingBehavior: "failed" } },
    runSteps: ({ page, t }) =>
      pressAndWait(page, t("paywall.restore"), t("paywall.notices.failed.title")),
  },
  { state: "language", options: { url: "/language" } },
  { state: "terms", options: { url: "/terms" } },
  { state: "privacy", options: { url: "/privacy" } },
  { state: "notices", options: { url: "/notices" } },
  {
    state: "license",
    options: { url: "/notices" },
    runSteps: ({ page }) => pressAndWait(page, "IBM Plex", "SIL Open Font License"),
  },
];

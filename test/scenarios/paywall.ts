import { pressButtonAndWait } from "../browser/support/page-actions";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";

const options = { url: "/paywall?reason=quota", usedScanCount: 5 };

function getSubscribeLabel({ t }: ScenarioContext): string {
  return t("paywall.plans.yearly.subscribe", { price: "$19.99" });
}

function createPurchaseScenario(billingBehavior: "cancelled" | "failed" | "timeout"): Scenario {
  return {
    state: billingBehavior,
    options: { ...options, devSettings: { billingBehavior } },
    runSteps(context) {
      const expectedText = context.t(`paywall.notices.${billingBehavior}.title`);
      return pressButtonAndWait(context.page, getSubscribeLabel(context), expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  { state: "loading", options: { ...options, devSettings: { billingBehavior: "pending" } } },
  { state: "plans", options },
  {
    state: "purchasing",
    options,
    async runSteps(context) {
      const button = context.page.getByRole("button", { name: getSubscribeLabel(context) });
      await button.waitFor();
      await context.app.updateDevSettings({ billingBehavior: "pending" });
      await button.click();
    },
  },
  createPurchaseScenario("cancelled"),
  createPurchaseScenario("failed"),
  createPurchaseScenario("timeout"),
  { state: "offline", options: { ...options, devSettings: { billingBehavior: "offline" } } },
  {
    state: "store-unavailable",
    options: { url: "/paywall", devSettings: { billingBehavior: "unavailable" } },
  },
  {
    state: "success",
    options,
    runSteps: (context) =>
      pressButtonAndWait(
        context.page,
        getSubscribeLabel(context),
        context.t("paywall.success.title"),
      ),
  },
];

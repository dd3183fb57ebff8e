import { EUR_HOME_SETTINGS, LARGEST_LIMITS } from "../browser/support/launch-options";
import { pressButtonAndWait } from "../browser/support/page-actions";
import type { Scenario } from "../browser/support/scenario";

const url = "/limits";
const entries = [{ sourceAmount: "3400000", daysAgo: 2 }, { sourceAmount: "840000" }];
const options = { url, settings: EUR_HOME_SETTINGS, entries };
const threeLimits = { ...EUR_HOME_SETTINGS, weeklyLimit: "200", monthlyLimit: "1200" };

export const scenarios: Scenario[] = [
  { state: "none-set", options: { url } },
  { state: "free", options },
  { state: "pro", options: { ...options, settings: threeLimits, isPro: true } },
  { state: "pro-daily-only", options: { ...options, isPro: true } },
  { state: "pro-lapsed", options: { ...options, settings: threeLimits } },
  {
    state: "editing",
    options,
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("limits.day.change"), t("limits.day.span")),
  },
  {
    state: "largest-amount",
    options: {
      url,
      settings: LARGEST_LIMITS,
      entries: [{ sourceAmount: "1000000000000", sourceCurrency: "USD", quantity: 99 }],
    },
  },
];

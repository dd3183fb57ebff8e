import {
  EUR_HOME_SETTINGS,
  FOUR_ENTRIES,
  LARGEST_AMOUNT_OPTIONS,
  UNCONVERTED_OPTIONS,
} from "../browser/support/launch-options";
import { pressButtonAndWait, swipeLeft, typeDigits } from "../browser/support/page-actions";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";

const url = "/total";
const options = { url, settings: EUR_HOME_SETTINGS, entries: FOUR_ENTRIES };
const earlierEntries = [
  { sourceAmount: "3880000", daysAgo: 2, sessionName: "Ubud" },
  { sourceAmount: "368000", sessionName: "Ubud" },
];
const exceededOptions = { ...options, entries: [...earlierEntries, ...FOUR_ENTRIES] };

async function selectMenuAction({ page, t }: ScenarioContext, title: string): Promise<void> {
  await page.getByRole("button", { name: t("common.moreActions") }).click();
  await page.getByRole("button", { name: title }).click();
  await page.getByRole("dialog", { name: title }).waitFor();
}

export const scenarios: Scenario[] = [
  { state: "empty", options: { url } },
  { state: "entries", options },
  {
    state: "warning",
    options: { ...options, settings: { ...EUR_HOME_SETTINGS, dailyLimit: "40" } },
  },
  {
    state: "exceeded",
    options: exceededOptions,
    runSteps: ({ page }) => swipeLeft(page.getByRole("button", { name: "Babi guling" })),
  },
  {
    state: "three-limits",
    options: {
      ...exceededOptions,
      isPro: true,
      settings: { ...EUR_HOME_SETTINGS, weeklyLimit: "300", monthlyLimit: "1200" },
    },
  },
  { state: "unconverted-entries", options: { url, ...UNCONVERTED_OPTIONS } },
  { state: "largest-amount", options: { url, ...LARGEST_AMOUNT_OPTIONS } },
  {
    state: "menu",
    options,
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("common.moreActions"), t("total.split.title")),
  },
  {
    state: "new-session",
    options,
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("total.newSession.title"), t("total.newSession.nameLabel")),
  },
  {
    state: "clear-confirmation",
    options,
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("common.clear"), t("total.clear.message")),
  },
  {
    state: "undo",
    options,
    async runSteps({ page, t }) {
      await swipeLeft(page.getByRole("button", { name: "Babi guling" }));
      await pressButtonAndWait(page, t("common.delete"), t("entry.deleted"));
    },
  },
  {
    state: "service-charge",
    options,
    async runSteps(context) {
      await selectMenuAction(context, context.t("total.surcharge.service.title"));
      await typeDigits(context.page, "10");
    },
  },
  {
    state: "split",
    options,
    runSteps: (context) => selectMenuAction(context, context.t("total.split.title")),
  },
  {
    state: "split-uneven",
    options: { ...options, entries: [{ sourceAmount: "1299.95", sourceCurrency: "TRY" }] },
    runSteps: (context) => selectMenuAction(context, context.t("total.split.title")),
  },
];

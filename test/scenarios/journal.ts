import { getSeedSessionId } from "@berapa/dev/seed/seed-records";
import {
  EUR_HOME_SETTINGS,
  FOUR_ENTRIES,
  LARGEST_AMOUNT_OPTIONS,
  TRIP_OPTIONS,
} from "../browser/support/launch-options";
import { pressButtonAndWait, suspendStorageReads } from "../browser/support/page-actions";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";

const url = "/journal";
const options = { url, ...TRIP_OPTIONS };

function createSessionOptions(daysAgo: number): Scenario["options"] {
  return {
    url: `/session/${getSeedSessionId(1)}`,
    settings: EUR_HOME_SETTINGS,
    entries: FOUR_ENTRIES.map((entry) => ({ ...entry, daysAgo, sessionName: "Ubud market" })),
  };
}

async function selectSessionsView({ page, t }: ScenarioContext): Promise<void> {
  await page.getByRole("radio", { name: t("journal.views.sessions") }).click();
}

async function searchJournal({ page, t }: ScenarioContext, query: string): Promise<void> {
  await page.getByRole("button", { name: t("journal.search.open") }).click();
  await page.getByRole("searchbox").fill(query);
}

export const scenarios: Scenario[] = [
  { state: "empty", options: { url } },
  { state: "days", options },
  {
    state: "locked-days",
    options: {
      ...options,
      entries: [
        ...FOUR_ENTRIES.map((entry) => ({ ...entry, daysAgo: 10 })),
        { sourceAmount: "90000", daysAgo: 7 },
        { sourceAmount: "60000", sourceCurrency: "VND", category: "food", daysAgo: 1 },
        { sourceAmount: "444", sourceCurrency: "THB", category: "transport", daysAgo: 1 },
        ...FOUR_ENTRIES.slice(1),
      ],
    },
  },
  { state: "largest-amount", options: { url, ...LARGEST_AMOUNT_OPTIONS } },
  { state: "sessions", options, runSteps: selectSessionsView },
  { state: "sessions-empty", options: { url }, runSteps: selectSessionsView },
  {
    state: "loading",
    options,
    async runSteps(context) {
      await suspendStorageReads(context.page);
      await selectSessionsView(context);
    },
  },
  { state: "session-detail", options: createSessionOptions(2) },
  { state: "session-locked", options: createSessionOptions(10) },
  { state: "session-missing", options: { url: "/session/unknown" } },
  {
    state: "delete-session-confirmation",
    options: createSessionOptions(2),
    async runSteps({ page, t }) {
      await page.getByRole("button", { name: t("common.moreActions") }).click();
      await pressButtonAndWait(page, t("journal.session.delete"), t("journal.session.deleteTitle"));
    },
  },
  {
    state: "entry-editor",
    options: { ...options, entries: FOUR_ENTRIES },
    runSteps: ({ page, t }) => pressButtonAndWait(page, "Kopi Bali", t("entry.editorTitle")),
  },
  { state: "search", options, runSteps: (context) => searchJournal(context, "kopi") },
  { state: "no-match", options, runSteps: (context) => searchJournal(context, "umbrella") },
];

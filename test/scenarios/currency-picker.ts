import { SCAN_OPTIONS as options } from "../browser/support/launch-options";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";

async function openPicker({ page, t }: ScenarioContext): Promise<void> {
  const name = t("scan.changeCurrency", { sourceCurrency: "IDR", homeCurrency: "EUR" });
  await page.getByRole("button", { name }).click();
  await page.getByRole("radio").first().waitFor();
}

async function searchCurrencies(context: ScenarioContext, query: string): Promise<void> {
  await openPicker(context);
  await context.page.getByRole("searchbox").click();
  await context.page.getByRole("searchbox").fill(query);
}

export const scenarios: Scenario[] = [
  { state: "list", options, runSteps: openPicker },
  { state: "search", options, runSteps: (context) => searchCurrencies(context, "rup") },
  { state: "no-match", options, runSteps: (context) => searchCurrencies(context, "doubloon") },
];

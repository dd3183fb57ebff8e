import type { OpenAppOptions } from "./open-app";
import type { ScenarioContext } from "./scenario";

export const TRAVELLER_SETTINGS = {
  homeCurrency: "EUR",
  dailyLimit: "50",
  recentCurrencies: ["IDR", "THB", "TRY"],
};

/** 18.40 EUR spent today, aiming at the default sample tag. */
export const TRAVELLER_OPTIONS: OpenAppOptions = {
  settings: TRAVELLER_SETTINGS,
  entries: [{ sourceAmount: "368000" }],
  usedScanCount: 2,
  lines: ["Rp 45.000"],
};

export async function pressShutter({ page, t }: ScenarioContext): Promise<void> {
  await page.getByRole("button", { name: t("scan.shutter") }).click();
}

export async function openResult(context: ScenarioContext): Promise<void> {
  await pressShutter(context);
  await context.page.getByRole("dialog", { name: context.t("result.title") }).waitFor();
}

import {
  SCAN_OPTIONS as options,
  EUR_HOME_SETTINGS as settings,
} from "../browser/support/launch-options";
import { openResult, pressShutter } from "../browser/support/page-actions";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";

async function waitForCamera({ page, t }: ScenarioContext): Promise<void> {
  await page.getByText(t("scan.hint")).waitFor();
}

async function waitForCameraProblem({ page, t }: ScenarioContext): Promise<void> {
  await page.getByRole("button", { name: t("scan.typePriceInstead") }).waitFor();
}

async function scanUnreadableTag(context: ScenarioContext): Promise<void> {
  await pressShutter(context);
  await context.page.getByText(context.t("scan.rejected")).waitFor();
}

async function addScannedPrice(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await openResult(context);
  await page.getByRole("button", { name: t("result.addToTotal") }).click();
  await page.getByRole("button", { name: t("common.undo") }).waitFor();
}

export const scenarios: Scenario[] = [
  { state: "ready", options, runSteps: waitForCamera },
  {
    state: "camera-starting",
    options: { devSettings: { cameraBehavior: "starting" } },
    runSteps: ({ page, t }) => page.getByText(t("scan.starting")).waitFor(),
  },
  {
    state: "reading",
    options: { ...options, devSettings: { recognizerBehavior: "pending" } },
    runSteps: pressShutter,
  },
  {
    state: "rejected",
    options: {
      ...options,
      lines: [{ text: "Rp 45.000", defect: "blurred" }],
      devSettings: { sampleTagId: "blurred" },
    },
    runSteps: scanUnreadableTag,
  },
  { state: "entry-added", options, runSteps: addScannedPrice },
  {
    state: "limit-warning",
    options: { ...options, entries: [{ sourceAmount: "840000" }] },
    runSteps: waitForCamera,
  },
  {
    state: "limit-exceeded",
    options: { ...options, entries: [{ sourceAmount: "1100000" }] },
    runSteps: waitForCamera,
  },
  {
    state: "largest-amount",
    options: {
      ...options,
      entries: [{ sourceAmount: "1000000000000", sourceCurrency: "EUR", quantity: 99 }],
    },
    runSteps: waitForCamera,
  },
  {
    state: "currency-suggestion",
    options: {
      ...options,
      timeZone: "Asia/Bangkok",
      lastTimeZone: "Asia/Makassar",
      devSettings: { sampleTagId: "baht" },
    },
    runSteps: waitForCamera,
  },
  {
    state: "quota-used",
    options: { ...options, usedScanCount: 5 },
    runSteps: ({ page, t }) => page.getByText(t("scan.quota.used")).waitFor(),
  },
  {
    state: "pro",
    options: { ...options, isPro: true, settings: { ...settings, dailyLimit: null } },
    runSteps: waitForCamera,
  },
  {
    state: "type-price",
    options,
    async runSteps({ page, t }) {
      await page.getByRole("button", { name: t("scan.typePrice") }).click();
      for (const key of ["1", "5", "0", "000"]) {
        await page.getByRole("button", { name: key, exact: true }).click();
      }
    },
  },
  {
    state: "permission-not-asked",
    options: { ...options, devSettings: { cameraPermission: "undetermined" } },
    runSteps: waitForCameraProblem,
  },
  {
    state: "permission-denied",
    options: { ...options, devSettings: { cameraPermission: "denied" } },
    runSteps: waitForCameraProblem,
  },
  {
    state: "camera-unavailable",
    options: { ...options, devSettings: { cameraBehavior: "unavailable" } },
    runSteps: waitForCameraProblem,
  },
  {
    state: "recognizer-unavailable",
    options: { ...options, devSettings: { recognizerBehavior: "unavailable" } },
    runSteps: waitForCameraProblem,
  },
];

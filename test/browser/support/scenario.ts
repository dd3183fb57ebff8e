import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import type { LanguageCode } from "@berapa/core/settings/language";
import { createI18n } from "@berapa/ui/i18n/create-i18n";
import type { Translate } from "@berapa/ui/i18n/use-translate";
import { expect, type Page } from "@playwright/test";
import { type OpenAppOptions, type OpenedApp, openApp } from "./open-app";

const SCENARIO_DIRECTORY = join(__dirname, "../../scenarios");

const IDLE_DURATION_MS = 350;
const IDLE_TIMEOUT_MS = 2_500;

/** `t` translates into the language of the run, so that one scenario works in every language. */
export type ScenarioContext = { page: Page; app: OpenedApp; t: Translate };

/** One state of a screen. test/scenarios/SCREEN.ts exports a list of them as `scenarios`. */
export type Scenario = {
  /** In kebab case, for the file name. */
  state: string;
  options?: OpenAppOptions;
  /** Drives the app from its launch to the state, and waits for that state. */
  runSteps?(context: ScenarioContext): Promise<unknown>;
};

type NamedScenario = Scenario & { name: string };

type DisplayOptions = Pick<OpenAppOptions, "theme" | "textScale"> & { language?: LanguageCode };

export function loadScenarios(): NamedScenario[] {
  return readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) => {
    const scenarios: Scenario[] = require(join(SCENARIO_DIRECTORY, fileName)).scenarios;
    const screenName = basename(fileName, ".ts");
    return scenarios.map((scenario) => ({ ...scenario, name: `${screenName}-${scenario.state}` }));
  });
}

/** Waits until animations stop changing the DOM, or for IDLE_TIMEOUT_MS when one of them loops. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    ([idleDurationMs, timeoutMs]) =>
      new Promise((resolve) => {
        let idleTimer = setTimeout(resolve, idleDurationMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleDurationMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(resolve, timeoutMs);
      }),
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
}

/** Returns an array that receives the page's uncaught exceptions and console errors. */
function collectErrors(page: Page): string[] {
  const errorMessages: string[] = [];
  page.on("pageerror", (error) => errorMessages.push(error.message));
  page.on("console", (message) => {
    if (message.type() === "error") {
      errorMessages.push(message.text());
    }
  });
  return errorMessages;
}

/** Fails when the page reports an error, unless the scenario injects a render error. */
export async function runScenario(
  page: Page,
  scenario: Scenario,
  { language, ...displayOptions }: DisplayOptions = {},
): Promise<void> {
  const settings = { language: language ?? ("system" as const), ...scenario.options?.settings };
  const { t } = createI18n(settings.language === "system" ? "en" : settings.language);
  const errorMessages = collectErrors(page);
  await page.emulateMedia({ reducedMotion: "reduce" });
  const app = await openApp(page, { ...displayOptions, ...scenario.options, settings });
  await scenario.runSteps?.({ page, app, t });
  await waitUntilIdle(page);
  if (scenario.options?.devSettings?.cameraBehavior !== "throwing") {
    expect(errorMessages).toEqual([]);
  }
}

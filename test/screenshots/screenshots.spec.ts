import { join } from "node:path";
import { test } from "@playwright/test";
import { loadScenarios, runScenario, waitUntilIdle } from "../browser/support/scenario";
import type { ScreenshotOptions } from "./screenshot-options";

function defineScreenshots(options: ScreenshotOptions): void {
  const { outputDirectory, filter, themes, viewport, language, textScale, pixelRatio } = options;
  test.use({ viewport, deviceScaleFactor: pixelRatio });

  for (const scenario of loadScenarios().filter(({ name }) => new RegExp(filter).test(name))) {
    test(scenario.name, async ({ page }) => {
      await runScenario(page, scenario, { theme: themes[0], language, textScale });

      // The app follows the system theme, so one launch serves both themes.
      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme });
        await waitUntilIdle(page);
        await page.screenshot({ path: join(outputDirectory, `${scenario.name}-${theme}.png`) });
      }
    });
  }
}

// Set by run-screenshots.ts. Without it, a plain `playwright test` takes no screenshots.
if (process.env.SCREENSHOT_OPTIONS !== undefined) {
  defineScreenshots(JSON.parse(process.env.SCREENSHOT_OPTIONS));
}

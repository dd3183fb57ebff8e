import { spawnSync } from "node:child_process";
import { z } from "zod";
import { parseScreenshotOptions, USAGE } from "./screenshot-options";

const { data: options, error } = parseScreenshotOptions(process.argv.slice(2));
if (error !== undefined) {
  console.error(`${z.prettifyError(error)}\n${USAGE}`);
  process.exit(2);
}

const { status } = spawnSync(
  "npx",
  [
    "playwright",
    "test",
    "--project=screenshots",
    `--workers=${options.workers}`,
    // Playwright empties this directory, so concurrent runs must not share it.
    `--output=test-results/screenshots-${process.pid}`,
  ],
  { stdio: "inherit", env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) } },
);
process.exit(status ?? 1);

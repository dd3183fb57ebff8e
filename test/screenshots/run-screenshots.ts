import { spawnSync } from "node:child_process";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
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
    `--output=${mkdtempSync(join(tmpdir(), "berapa-screenshots-"))}`,
  ],
  { stdio: "inherit", env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) } },
);
process.exit(status ?? 1);

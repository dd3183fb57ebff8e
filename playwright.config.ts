import { execFileSync } from "node:child_process";
import { defineConfig } from "@playwright/test";
import { EXPO_ENVIRONMENT } from "./dev/expo-environment";

const port = process.env.PREVIEW_PORT ?? "8097";
const baseURL = `http://127.0.0.1:${port}`;

function findChromium(): string {
  const script = "command -v chromium || command -v chromium-browser || true";
  const chromiumPath = execFileSync("sh", ["-c", script], { encoding: "utf8" }).trim();
  if (chromiumPath === "") {
    throw new Error("chromium is not on PATH and CHROMIUM_PATH is not set");
  }
  return chromiumPath;
}

export default defineConfig({
  projects: [
    { name: "tests", testDir: "test/browser" },
    { name: "screenshots", testDir: "test/screenshots" },
  ],
  testMatch: "*.spec.ts",
  globalSetup: "./test/browser/support/build-preview-bundle.ts",
  fullyParallel: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: "en-US",
    timezoneId: "UTC",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        // No host name resolves, so neither the app nor Chromium can reach beyond loopback.
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
        "--no-proxy-server",
        // Hinting rounds glyph widths, which a phone does not.
        "--font-render-hinting=none",
      ],
    },
  },
  webServer: {
    command: `npx expo start --localhost --port ${port}`,
    cwd: "dev",
    env: EXPO_ENVIRONMENT,
    url: `${baseURL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});

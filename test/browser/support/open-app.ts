import type { Rectangle } from "@berapa/core/recognition/geometry";
import { DEV_SETTINGS_KEY, type DevSettings } from "@berapa/dev/settings/dev-settings";
import type { Page } from "@playwright/test";
import { createTestServices } from "../../support/create-test-services";
import { applyLaunchState, type LaunchState } from "../../support/launch-state";
import {
  DEFAULT_TAG_TEXT,
  layOutLines,
  type ScriptedLine,
} from "../../support/scripted-text-recognizer";

const LAUNCH_TIMEOUT_MS = 60_000;

/** Phones below this height have a short status bar and no home indicator. */
const MIN_EDGE_TO_EDGE_HEIGHT = 740;

export type OpenAppOptions = LaunchState & {
  devSettings?: Partial<DevSettings>;
  /** Runs the ONNX models on the camera's pixels, in place of `lines`. */
  usesRealRecognizer?: boolean;
  /** Raw storage values by key, written over the seeded state. */
  storageValues?: Record<string, string>;
  theme?: "light" | "dark";
  /** The system font scale, such as 1.3. */
  textScale?: number;
};

export type OpenedApp = {
  setLines(...lines: ScriptedLine[]): void;
  /** Takes effect at once, as in the developer panel. */
  updateDevSettings(changes: Partial<DevSettings>): Promise<void>;
};

async function createStorageValues(options: OpenAppOptions): Promise<Record<string, string>> {
  const services = createTestServices();
  const subscription = await applyLaunchState(services, options);
  const devSettings: Partial<DevSettings> = {
    subscription,
    cameraPermission: options.isFirstLaunch ? "undetermined" : "granted",
    clockOffsetMs: services.clock.getCurrentTime().getTime() - Date.now(),
    timeZone: services.clock.getTimeZone(),
    ...options.devSettings,
  };
  return {
    ...Object.fromEntries(services.storage.values),
    [DEV_SETTINGS_KEY]: JSON.stringify({ state: devSettings }),
    ...options.storageValues,
  };
}

async function emulatePhone(page: Page, { theme, textScale }: OpenAppOptions): Promise<void> {
  const isEdgeToEdge = (page.viewportSize()?.height ?? 0) >= MIN_EDGE_TO_EDGE_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: isEdgeToEdge ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
  await page.emulateMedia({ colorScheme: theme });
  await page.addInitScript((simulatedFontScale) => {
    Object.assign(window, { simulatedFontScale });
  }, textScale);
}

async function updateDevSettings(page: Page, changes: Partial<DevSettings>): Promise<void> {
  await page.evaluate(
    ({ key, changes }) => {
      const { state } = JSON.parse(localStorage.getItem(key) ?? "{}");
      localStorage.setItem(key, JSON.stringify({ state: { ...state, ...changes } }));
      window.dispatchEvent(new StorageEvent("storage", { key }));
    },
    { key: DEV_SETTINGS_KEY, changes },
  );
}

/** Opens the dev entry in the given state. `page.reload()` then restarts it over its storage. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<OpenedApp> {
  let currentLines = options.lines ?? [DEFAULT_TAG_TEXT];
  if (!options.usesRealRecognizer) {
    await page.exposeFunction("getScriptedLines", (framingBox: Rectangle) =>
      layOutLines(currentLines, framingBox),
    );
  }
  await page.addInitScript(
    (storageValues) => {
      if (localStorage.length === 0) {
        Object.assign(localStorage, storageValues);
      }
    },
    await createStorageValues(options),
  );
  await emulatePhone(page, options);
  // Disconnects Fast Refresh, so that saving a file does not reload a running test.
  await page.routeWebSocket(/.*/, () => {});

  await page.goto(options.url ?? "/");
  await page.getByText(/\S/).first().waitFor({ state: "attached", timeout: LAUNCH_TIMEOUT_MS });

  return {
    setLines(...lines) {
      currentLines = lines;
    },
    updateDevSettings: (changes) => updateDevSettings(page, changes),
  };
}

import "./native-defaults.css";
import { createDeviceCamera } from "@berapa/mobile/platform/camera/device-camera";
import { getCoverBounds, getFrameCrop } from "@berapa/mobile/platform/camera/frame-crop";
import { registerApp } from "@berapa/mobile/register-app";
import { registerRootComponent } from "expo";
import { DevShell } from "../panel/dev-shell";
import { createDevServices } from "../services/create-dev-services";
import { DEV_SETTINGS_KEY } from "../settings/dev-settings";
import { loadDevSettings, updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { BrowserDatePicker } from "./browser-date-picker";
import { browserFiles } from "./browser-files";
import { createBrowserTextRecognizer } from "./browser-text-recognizer";
import { cropImage, pickPhoto } from "./canvas-images";
import { defineMissingApis } from "./define-missing-apis";
import { MIN_PREVIEW_PAGE_WIDTH, PreviewPage } from "./preview-page";
import { simulateFontScale } from "./simulate-font-scale";

function handleKeyDown(event: KeyboardEvent): void {
  if (event.ctrlKey && event.key === ".") {
    void updateDevSettings({ isPanelOpen: !useDevSettings.getState().isPanelOpen });
  }
}

/** The preview page and the app in its iframe share the settings through localStorage. */
function handleStorageChange(event: StorageEvent): void {
  if (event.key === DEV_SETTINGS_KEY) {
    void loadDevSettings();
  }
}

function registerBrowserApp(isEmbedded: boolean): void {
  const services = createDevServices({
    camera: createDeviceCamera((pictureUri, geometry) =>
      cropImage(pictureUri, (pictureSize) =>
        getFrameCrop(pictureSize, getCoverBounds(pictureSize, geometry.previewSize), geometry),
      ),
    ),
    textRecognizer: createBrowserTextRecognizer(),
    files: browserFiles,
    DatePicker: BrowserDatePicker,
    cropImage,
  });
  registerApp(services, ({ children }) => (
    <DevShell pickPhoto={pickPhoto} hasPanel={!isEmbedded}>
      {children}
    </DevShell>
  ));
}

defineMissingApis();
if (window.simulatedFontScale !== undefined) {
  simulateFontScale(window.simulatedFontScale);
}
window.addEventListener("keydown", handleKeyDown, { capture: true });
window.addEventListener("storage", handleStorageChange);

const isEmbedded = window.parent !== window;
if (!isEmbedded && window.innerWidth >= MIN_PREVIEW_PAGE_WIDTH) {
  registerRootComponent(PreviewPage);
} else {
  registerBrowserApp(isEmbedded);
}

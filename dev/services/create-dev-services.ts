import type { AppServices } from "@berapa/client/app/app-services";
import {
  BUNDLED_RATE_SET,
  createBundledRateSource,
} from "@berapa/client/rates/bundled-rate-source";
import { deviceClock } from "@berapa/mobile/platform/device-clock";
import { deviceHaptics } from "@berapa/mobile/platform/device-haptics";
import { deviceInfo } from "@berapa/mobile/platform/device-info";
import { deviceLifecycle } from "@berapa/mobile/platform/device-lifecycle";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createDevFrameSource } from "../camera/dev-frame-source";
import { createFakeBilling } from "../fakes/fake-billing";
import { createFakeCamera } from "../fakes/fake-camera";
import { createFakeClock } from "../fakes/fake-clock";
import { createFakeConnectivity } from "../fakes/fake-connectivity";
import { createFakeLifecycle } from "../fakes/fake-lifecycle";
import { createFakeRateSource, FIXED_RATES } from "../fakes/fake-rate-source";
import { addStorageFaults } from "../fakes/fake-storage";
import { createFakeTextRecognizer } from "../fakes/fake-text-recognizer";
import type { DevSettings } from "../settings/dev-settings";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import type { DevPlatform } from "./dev-platform";

const BACKGROUND_DURATION_MS = 100;

/** Creates fakes that follow the developer settings. */
export function createDevServices(platform: DevPlatform): AppServices {
  const clock = createFakeClock(deviceClock);
  const connectivity = createFakeConnectivity();
  const lifecycle = createFakeLifecycle();
  const storage = addStorageFaults(AsyncStorage);
  const textRecognizer = createFakeTextRecognizer(platform.textRecognizer);
  const billing = createFakeBilling(clock, (subscription) => updateDevSettings({ subscription }));
  const camera = createFakeCamera(createDevFrameSource(platform), (cameraPermission) =>
    updateDevSettings({ cameraPermission }),
  );
  const bundledRateSource = createBundledRateSource();
  const fakeRateSource = createFakeRateSource(clock);
  fakeRateSource.setRates({ ...BUNDLED_RATE_SET.rates, ...FIXED_RATES });

  function applySettings(settings: DevSettings): void {
    clock.setOffset(settings.clockOffsetMs);
    clock.setTimeZone(settings.timeZone);
    camera.setPermission(settings.cameraPermission);
    camera.setPromptResponse(settings.cameraPromptResponse);
    camera.setBehavior(settings.cameraBehavior);
    textRecognizer.setBehavior(settings.recognizerBehavior);
    fakeRateSource.setBehavior(settings.rateSourceBehavior);
    billing.setBehavior(settings.isOnline ? settings.billingBehavior : "offline");
    billing.setSubscription(settings.subscription);
    storage.setReadFailure(settings.storageBehavior === "readFails");
    storage.setWriteFailure(settings.storageBehavior === "writeFails");
    connectivity.setOnline(settings.isOnline);
  }

  function handleSettingsChange(settings: DevSettings, previousSettings: DevSettings): void {
    applySettings(settings);
    if (settings.cameraPermission === previousSettings.cameraPermission) {
      lifecycle.resumeApp();
      return;
    }
    // A permission changes in the system settings, so the app must render in the background first.
    lifecycle.setForeground(false);
    setTimeout(() => lifecycle.setForeground(true), BACKGROUND_DURATION_MS);
  }

  applySettings(useDevSettings.getState());
  useDevSettings.subscribe(handleSettingsChange);
  deviceLifecycle.subscribe(lifecycle.setForeground);

  return {
    camera,
    textRecognizer,
    billing,
    storage,
    connectivity,
    lifecycle,
    clock,
    deviceInfo,
    haptics: deviceHaptics,
    files: platform.files,
    DatePicker: platform.DatePicker,
    createUuid: randomUUID,
    // Getters, because the stored settings load after this function returns.
    get rateSource() {
      return useDevSettings.getState().usesBundledRates ? bundledRateSource : fakeRateSource;
    },
    get bundledRateSet() {
      return useDevSettings.getState().usesBundledRates ? BUNDLED_RATE_SET : null;
    },
  };
}

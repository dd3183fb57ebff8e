import type { CameraPermission } from "@berapa/client/scan/camera";
import type { StillImage } from "../camera/still-image";
import type { BillingBehavior, Subscription } from "../fakes/fake-billing";
import type { CameraBehavior } from "../fakes/fake-camera";
import type { RateSourceBehavior } from "../fakes/fake-rate-source";
import type { RecognizerBehavior } from "../fakes/fake-text-recognizer";

export const DEV_SETTINGS_KEY = "dev-settings";

export type DevSettings = {
  isPanelOpen: boolean;
  cameraSource: "sampleTag" | "photo" | "device";
  /** An unknown ID, or null, selects the first tag. */
  sampleTagId: string | null;
  photo: StillImage | null;
  cameraPermission: CameraPermission;
  cameraPromptResponse: "granted" | "denied";
  cameraBehavior: CameraBehavior;
  recognizerBehavior: RecognizerBehavior;
  /** Replaces the fake rate source with the production snapshot. Read at launch. */
  usesBundledRates: boolean;
  rateSourceBehavior: RateSourceBehavior;
  billingBehavior: BillingBehavior;
  subscription: Subscription | null;
  isOnline: boolean;
  clockOffsetMs: number;
  /** Null follows the device. */
  timeZone: string | null;
  storageBehavior: "succeeds" | "readFails" | "writeFails";
};

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  isPanelOpen: false,
  cameraSource: "sampleTag",
  sampleTagId: null,
  photo: null,
  cameraPermission: "undetermined",
  cameraPromptResponse: "granted",
  cameraBehavior: "ready",
  recognizerBehavior: "succeeds",
  usesBundledRates: false,
  rateSourceBehavior: "fixed",
  billingBehavior: "succeeds",
  subscription: null,
  isOnline: true,
  clockOffsetMs: 0,
  timeZone: null,
  storageBehavior: "succeeds",
};

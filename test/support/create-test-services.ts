import { randomUUID } from "node:crypto";
import type { AppServices } from "@berapa/client/app/app-services";
import type {
  DatePickerProps,
  DeviceInfo,
  DeviceLocale,
  HapticEvent,
  Haptics,
} from "@berapa/client/device/device-services";
import { createFakeBilling, type FakeBilling } from "@berapa/dev/fakes/fake-billing";
import { createFakeClock, createFixedClock, type FakeClock } from "@berapa/dev/fakes/fake-clock";
import { createFakeConnectivity, type FakeConnectivity } from "@berapa/dev/fakes/fake-connectivity";
import { createFakeLifecycle, type FakeLifecycle } from "@berapa/dev/fakes/fake-lifecycle";
import {
  createFakeRateSource,
  createFixedRateSet,
  type FakeRateSource,
} from "@berapa/dev/fakes/fake-rate-source";
import { createFakeStorage, type FakeStorage } from "@berapa/dev/fakes/fake-storage";
import { createFakeFiles, type FakeFiles } from "./fake-files";
import { createPropsRecorder } from "./props-recorder";
import {
  createScriptedTextRecognizer,
  type ScriptedTextRecognizer,
} from "./scripted-text-recognizer";
import { createTestCamera, type TestCamera } from "./test-camera";

/** A Saturday. */
export const TEST_TIME = "2027-01-09T12:00:00.000Z";
const TEST_TIME_ZONE = "UTC";

const US_ENGLISH_LOCALE: DeviceLocale = {
  languageCodes: ["en"],
  regionCode: "US",
  decimalSeparator: ".",
  groupSeparator: ",",
  uses24HourClock: false,
};

type FakeDeviceInfo = DeviceInfo & { setLocale(changes: Partial<DeviceLocale>): void };
type FakeHaptics = Haptics & { playedEvents: HapticEvent[] };

export type TestServices = AppServices & {
  camera: TestCamera;
  textRecognizer: ScriptedTextRecognizer;
  rateSource: FakeRateSource;
  billing: FakeBilling;
  storage: FakeStorage;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  clock: FakeClock;
  deviceInfo: FakeDeviceInfo;
  haptics: FakeHaptics;
  files: FakeFiles;
  /** Returns the props of the mounted picker, so that a test can call `onSelect`. */
  getDatePickerProps(): DatePickerProps | null;
};

function createFakeDeviceInfo(): FakeDeviceInfo {
  let locale = US_ENGLISH_LOCALE;
  return {
    appVersion: "1.0.0",
    getLocale: () => locale,
    setLocale(changes) {
      locale = { ...locale, ...changes };
    },
  };
}

function createFakeHaptics(): FakeHaptics {
  const playedEvents: HapticEvent[] = [];
  return { playedEvents, playFeedback: (event) => playedEvents.push(event) };
}

/** An online en-US phone at TEST_TIME, with empty storage, fresh rates and camera permission. */
export function createTestServices(overrides: Partial<AppServices> = {}): TestServices {
  const clock = createFakeClock(createFixedClock(TEST_TIME, TEST_TIME_ZONE));
  const datePicker = createPropsRecorder<DatePickerProps>();
  const fakeServices: TestServices = {
    camera: createTestCamera(),
    textRecognizer: createScriptedTextRecognizer(),
    rateSource: createFakeRateSource(overrides.clock ?? clock),
    bundledRateSet: createFixedRateSet(TEST_TIME),
    billing: createFakeBilling(overrides.clock ?? clock),
    storage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    lifecycle: createFakeLifecycle(),
    clock,
    deviceInfo: createFakeDeviceInfo(),
    haptics: createFakeHaptics(),
    files: createFakeFiles(),
    createUuid: () => randomUUID(),
    DatePicker: datePicker.Component,
    getDatePickerProps: datePicker.getProps,
  };
  return Object.assign(fakeServices, overrides);
}

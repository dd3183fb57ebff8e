import type { RateSet } from "@berapa/core/rates/rate-set";
import type { TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { createContext, use } from "react";
import type { Billing } from "../billing/billing";
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  DatePicker,
  DeviceInfo,
  Files,
  Haptics,
} from "../device/device-services";
import type { RateSource } from "../rates/rate-source";
import type { Camera } from "../scan/camera";
import type { KeyValueStorage } from "../storage/key-value-storage";

/** Everything that touches the device. An entry point creates it and passes it to `registerApp`. */
export type AppServices = {
  camera: Camera;
  textRecognizer: TextRecognizer;
  rateSource: RateSource;
  /** Used at launch when it is newer than the cache, so that a first launch converts offline. */
  bundledRateSet: RateSet | null;
  billing: Billing;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  files: Files;
  DatePicker: DatePicker;
  createUuid(): string;
};

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (services === null) {
    throw new Error("useAppServices requires an AppServicesContext provider");
  }
  return services;
}

import type { AppServices } from "@berapa/client/app/app-services";
import {
  BUNDLED_RATE_SET,
  createBundledRateSource,
} from "@berapa/client/rates/bundled-rate-source";
import { createHttpRateSource } from "@berapa/client/rates/http-rate-source";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createDeviceCamera } from "./camera/device-camera";
import { consumePictureFile, deleteLeftoverPictures } from "./camera/picture-file";
import { deviceClock } from "./device-clock";
import { createDeviceConnectivity } from "./device-connectivity";
import { deleteTransferredFiles, deviceFiles } from "./device-files";
import { deviceHaptics } from "./device-haptics";
import { deviceInfo } from "./device-info";
import { deviceLifecycle } from "./device-lifecycle";
import { createBundledTextRecognizer } from "./recognition/bundled-text-recognizer";
import { loadNativeOnnxRuntime } from "./recognition/native-onnx-runtime";
import { SystemDatePicker } from "./system-date-picker";
import { unavailableBilling } from "./unavailable-billing";

/** Call once, at launch. Also deletes the cache files that the previous run left behind. */
export function createDeviceServices(): AppServices {
  deleteLeftoverPictures();
  deleteTransferredFiles();
  const ratesUrl = process.env.EXPO_PUBLIC_RATES_URL;

  return {
    camera: createDeviceCamera(consumePictureFile),
    textRecognizer: createBundledTextRecognizer(loadNativeOnnxRuntime),
    rateSource: ratesUrl
      ? createHttpRateSource({ url: ratesUrl, clock: deviceClock })
      : createBundledRateSource(),
    bundledRateSet: BUNDLED_RATE_SET,
    billing: unavailableBilling,
    storage: AsyncStorage,
    connectivity: createDeviceConnectivity(),
    lifecycle: deviceLifecycle,
    clock: deviceClock,
    deviceInfo,
    haptics: deviceHaptics,
    files: deviceFiles,
    DatePicker: SystemDatePicker,
    createUuid: randomUUID,
  };
}

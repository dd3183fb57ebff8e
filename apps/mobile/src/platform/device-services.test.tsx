import { storedFiles } from "@berapa/test/support/fake-file-system";
import { createDeviceServices } from "./device-services";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => jest.fn());
jest.mock("@shopify/react-native-skia", () => ({}));
jest.mock("expo-file-system", () => require("@berapa/test/support/fake-file-system"));
jest.mock("../../assets/models/detection.onnx", () => 1);
jest.mock("../../assets/models/recognition.onnx", () => 2);

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_RATES_URL;
});

it("uses the bundled rates when EXPO_PUBLIC_RATES_URL is not set", () => {
  expect(createDeviceServices().rateSource.isRemote).toBe(false);
});

it("uses the HTTP rate source when EXPO_PUBLIC_RATES_URL is set", () => {
  process.env.EXPO_PUBLIC_RATES_URL = "http://127.0.0.1/rates.json";

  expect(createDeviceServices().rateSource.isRemote).toBe(true);
});

it("reports the store as unavailable", async () => {
  await expect(createDeviceServices().billing.getPlans()).rejects.toMatchObject({
    code: "unavailable",
  });
});

it("rejects loadModels when the ONNX runtime is not linked", async () => {
  await expect(createDeviceServices().textRecognizer.loadModels()).rejects.toThrow(
    "The native module Onnxruntime is not linked",
  );
});

it("deletes the cache files of the previous run", () => {
  storedFiles.set("file:///cache/Camera/picture.jpg", "JPEG data");
  storedFiles.set("file:///cache/Shared/journal.csv", "date,amount");

  createDeviceServices();

  expect(storedFiles.size).toBe(0);
});

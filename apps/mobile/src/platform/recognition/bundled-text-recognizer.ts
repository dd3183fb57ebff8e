import type { TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { createTextRecognizer } from "@berapa/ocr/create-text-recognizer";
import type { OnnxRuntime } from "@berapa/ocr/runtime/onnx-runtime";
import { Asset } from "expo-asset";
import detectionModel from "../../../assets/models/detection.onnx";
import dictionary from "../../../assets/models/dictionary.json";
import recognitionModel from "../../../assets/models/recognition.onnx";

/** In a release build, `downloadAsync` reads the app package and makes no request. */
async function loadAssetUri(assetId: number): Promise<string> {
  const { name, localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset "${name}" has no localUri`);
  }
  return localUri;
}

/** Creates the recognizer over the models that ship with the app. */
export function createBundledTextRecognizer(
  loadRuntime: () => Promise<OnnxRuntime>,
): TextRecognizer {
  return createTextRecognizer({
    loadRuntime,
    loadModelUris: async () => ({
      detection: await loadAssetUri(detectionModel),
      recognition: await loadAssetUri(recognitionModel),
    }),
    dictionary,
  });
}

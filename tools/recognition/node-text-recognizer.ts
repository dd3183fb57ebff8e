import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { createTextRecognizer } from "@berapa/ocr/create-text-recognizer";
import type { OnnxRuntime } from "@berapa/ocr/runtime/onnx-runtime";
import * as nodeRuntime from "onnxruntime-node";

export const SINGLE_THREAD_OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1 };

const MODEL_DIRECTORY = new URL("../../apps/mobile/assets/models/", import.meta.url);

function getModelPath(fileName: string): string {
  return fileURLToPath(new URL(fileName, MODEL_DIRECTORY));
}

/** The app's recognizer and models under Node, on one thread. */
export function createNodeTextRecognizer(runtime: OnnxRuntime = nodeRuntime): TextRecognizer {
  return createTextRecognizer({
    loadRuntime: async () => runtime,
    loadModelUris: async () => ({
      detection: getModelPath("detection.onnx"),
      recognition: getModelPath("recognition.onnx"),
    }),
    dictionary: JSON.parse(readFileSync(getModelPath("dictionary.json"), "utf8")),
    sessionOptions: SINGLE_THREAD_OPTIONS,
  });
}

import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import type { TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { createTextRecognizer } from "@berapa/ocr/create-text-recognizer";
import type { OnnxRuntime } from "@berapa/ocr/runtime/onnx-runtime";
import * as nodeRuntime from "onnxruntime-node";

export const SINGLE_THREAD_OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1 };

const APP_MANIFEST_PATH = createRequire(import.meta.url).resolve("@berapa/mobile/package.json");

function getModelPath(fileName: string): string {
  return path.join(path.dirname(APP_MANIFEST_PATH), "assets/models", fileName);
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

import type { TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { createBundledTextRecognizer } from "@berapa/mobile/platform/recognition/bundled-text-recognizer";
import type { OnnxRuntime } from "@berapa/ocr/runtime/onnx-runtime";

/** Loads the prebuilt script that metro.config.js copies to the dev server's public directory. */
function loadWebOnnxRuntime(): Promise<OnnxRuntime> {
  return new Promise((resolve, reject) => {
    const script = document.createElement("script");
    script.src = "/onnxruntime/ort.wasm.min.js";
    script.onload = () => resolve(window.ort);
    script.onerror = () => reject(new Error(`Cannot load ${script.src}`));
    document.head.append(script);
  });
}

export function createBrowserTextRecognizer(): TextRecognizer {
  const { getScriptedLines } = window;
  if (getScriptedLines === undefined) {
    return createBundledTextRecognizer(loadWebOnnxRuntime);
  }
  return {
    loadModels: async () => {},
    recognizeLines: (frame) => getScriptedLines(frame.framingBox),
  };
}

import type { Rectangle } from "@berapa/core/recognition/geometry";
import type { TextLine, TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { createBundledTextRecognizer } from "@berapa/mobile/platform/recognition/bundled-text-recognizer";
import type { OnnxRuntime } from "@berapa/ocr/runtime/onnx-runtime";
import { Asset } from "expo-asset";

declare global {
  interface Window {
    /** Exposed by a browser test that scripts the recognized text. */
    getScriptedLines?: (framingBox: Rectangle) => Promise<TextLine[]>;
  }
}

async function loadWebOnnxRuntime(): Promise<OnnxRuntime> {
  const runtime = await import("onnxruntime-web/wasm");
  const wasmAsset = Asset.fromModule(require("onnxruntime-web/ort-wasm-simd-threaded.wasm"));
  runtime.env.wasm.wasmPaths = { wasm: wasmAsset.uri };
  // More threads would need a cross-origin isolated page.
  runtime.env.wasm.numThreads = 1;
  return runtime;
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

import type { OnnxRuntime } from "@berapa/ocr/runtime/onnx-runtime";
import { NativeModules } from "react-native";

export async function loadNativeOnnxRuntime(): Promise<OnnxRuntime> {
  // Unlinked, the package throws at import, and Metro reports that as fatal even inside `import()`.
  if (!NativeModules.Onnxruntime) {
    throw new Error("The native module Onnxruntime is not linked");
  }
  return import("onnxruntime-react-native");
}

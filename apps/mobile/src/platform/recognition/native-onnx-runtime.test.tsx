import { loadNativeOnnxRuntime } from "./native-onnx-runtime";

it("rejects without importing the package when the native module is not linked", async () => {
  await expect(loadNativeOnnxRuntime()).rejects.toThrow(
    "The native module Onnxruntime is not linked",
  );
});

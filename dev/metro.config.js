const { cpSync } = require("node:fs");
const { dirname, join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const ONNX_RUNTIME_FILES = [
  "ort.wasm.min.js",
  "ort-wasm-simd-threaded.mjs",
  "ort-wasm-simd-threaded.wasm",
];

// Metro cannot bundle the dynamic imports of onnxruntime-web, so its files are served unchanged.
const onnxRuntimeDirectory = dirname(require.resolve("onnxruntime-web/wasm"));
for (const fileName of ONNX_RUNTIME_FILES) {
  cpSync(join(onnxRuntimeDirectory, fileName), join(__dirname, "public/onnxruntime", fileName));
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("onnx");

module.exports = config;

import type { Rectangle } from "@berapa/core/recognition/geometry";
import type { TextLine } from "@berapa/core/recognition/text-recognizer";
import type { OnnxRuntime } from "@berapa/ocr/runtime/onnx-runtime";

declare global {
  interface Window {
    /** Defined by the script of onnxruntime-web. */
    ort: OnnxRuntime;
    /** Set by a browser test that scripts the recognized text. */
    getScriptedLines?: (framingBox: Rectangle) => Promise<TextLine[]>;
    /** Set by a browser test that simulates a system text size. */
    simulatedFontScale?: number;
  }
}

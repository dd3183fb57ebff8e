import type { Frame, TextLine, TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { recognizeLines } from "./recognize-lines";
import { loadModel } from "./runtime/load-model";
import type { Models } from "./runtime/models";
import type { OnnxRuntime, OnnxSessionOptions } from "./runtime/onnx-runtime";

/** File paths or URLs, as the runtime's `InferenceSession.create` accepts them. */
export type ModelUris = { detection: string; recognition: string };

export type TextRecognizerOptions = {
  loadRuntime(): Promise<OnnxRuntime>;
  loadModelUris(): Promise<ModelUris>;
  /** The content of dictionary.json. */
  dictionary: readonly string[];
  sessionOptions?: OnnxSessionOptions;
};

/** The models load on first use. After a failed load, the next call tries again. */
export function createTextRecognizer(options: TextRecognizerOptions): TextRecognizer {
  let modelsPromise: Promise<Models> | null = null;

  function getModels(): Promise<Models> {
    modelsPromise ??= loadModels(options).catch((error: unknown) => {
      modelsPromise = null;
      throw error;
    });
    return modelsPromise;
  }

  return {
    async loadModels(): Promise<void> {
      await getModels();
    },
    async recognizeLines(frame: Frame): Promise<TextLine[]> {
      return recognizeLines(await getModels(), frame);
    },
  };
}

async function loadModels(options: TextRecognizerOptions): Promise<Models> {
  const { dictionary, sessionOptions = {} } = options;
  const [runtime, modelUris] = await Promise.all([options.loadRuntime(), options.loadModelUris()]);
  return {
    runDetection: await loadModel(runtime, modelUris.detection, sessionOptions),
    runRecognition: await loadModel(runtime, modelUris.recognition, sessionOptions),
    dictionary,
  };
}

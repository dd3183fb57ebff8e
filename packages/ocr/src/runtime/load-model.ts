import type { PlanarImage } from "../image/sample-region";
import type { OnnxRuntime, OnnxSessionOptions } from "./onnx-runtime";

const INPUT_NAME = "x";

/** Returns the flat data of the output `outputName`; by default, of the model's first output. */
export type GetOutput = (outputName?: string) => Float32Array | Int32Array;

export type RunModel = (image: PlanarImage) => Promise<GetOutput>;

export async function loadModel(
  runtime: OnnxRuntime,
  modelUri: string,
  sessionOptions: OnnxSessionOptions,
): Promise<RunModel> {
  const session = await runtime.InferenceSession.create(modelUri, sessionOptions);

  return async function runModel(image: PlanarImage): Promise<GetOutput> {
    const input = new runtime.Tensor("float32", image.values, [1, 3, image.height, image.width]);
    const outputs = await session.run({ [INPUT_NAME]: input });

    return function getOutput(outputName = session.outputNames[0] ?? "") {
      const output = outputs[outputName];
      if (output === undefined) {
        throw new Error(`Model ${modelUri} has no output named "${outputName}"`);
      }
      return output.data as Float32Array | Int32Array;
    };
  };
}

// The subset of the API that onnxruntime-node, -web and -react-native share.

export type OnnxTensor = { readonly data: unknown; readonly dims: readonly number[] };

export type OnnxSession = {
  readonly outputNames: readonly string[];
  run(feeds: Record<string, OnnxTensor>): Promise<Record<string, OnnxTensor>>;
};

export type OnnxSessionOptions = { intraOpNumThreads?: number; interOpNumThreads?: number };

export type OnnxRuntime = {
  InferenceSession: {
    create(modelUri: string, options?: OnnxSessionOptions): Promise<OnnxSession>;
  };
  Tensor: new (type: "float32", data: Float32Array, dims: readonly number[]) => OnnxTensor;
};

import { GLYPH_CLASSES } from "@berapa/ocr/glyphs/glyph-classes";
import {
  createConvolutionNodes,
  createIntegerAttribute,
  createNode,
  createOutput,
  FLOAT,
  type FloatTensor,
  type Graph,
  type GraphNode,
} from "./onnx-graph";

/** A convolution over all rows of its input and `kernelWidth` time steps. */
export type LayerShape = {
  inputChannelCount: number;
  outputChannelCount: number;
  kernelHeight: number;
  kernelWidth: number;
};

/** Little-endian float32: the kernel, in ONNX order, and then the bias of each layer in turn. */
export const WEIGHTS_URL = new URL("./glyph-head.weights", import.meta.url);

/** The recognizer backbone's last tensor before its rows are averaged; shape [1, 480, 3, 2T]. */
const BACKBONE_OUTPUT = "p2o.Add.231";
const HIDDEN_CHANNEL_COUNT = 64;

/** Shape [1, 480, 3, T]. The three rows show whether a glyph is raised, lowered or full height. */
export const FEATURE_NODE = createNode("AveragePool", [BACKBONE_OUTPUT], "glyphFeatures", [
  createIntegerAttribute("kernel_shape", [1, 2]),
  createIntegerAttribute("strides", [1, 2]),
]);

export const PROJECTION_LAYER: LayerShape = {
  inputChannelCount: 480,
  outputChannelCount: HIDDEN_CHANNEL_COUNT,
  kernelHeight: 3,
  kernelWidth: 1,
};

const CONTEXT_LAYER: LayerShape = {
  inputChannelCount: HIDDEN_CHANNEL_COUNT,
  outputChannelCount: HIDDEN_CHANNEL_COUNT,
  kernelHeight: 1,
  kernelWidth: 5,
};

export const CONTEXT_LAYERS = [CONTEXT_LAYER, CONTEXT_LAYER];

export const OUTPUT_LAYER: LayerShape = {
  inputChannelCount: HIDDEN_CHANNEL_COUNT,
  outputChannelCount: GLYPH_CLASSES.length,
  kernelHeight: 1,
  kernelWidth: 1,
};

/** Shape [1, T, GLYPH_CLASSES.length]. */
const OUTPUT_NAME = "glyphProbabilities";

type ReadTensor = (dims: number[]) => FloatTensor;

/** Appends the glyph classifier to the recognizer's graph. */
export function appendGlyphHead(graph: Graph, weightBytes: Uint8Array): Graph {
  const readTensor = createTensorReader(weightBytes);
  const nodes = [...graph.nodes, FEATURE_NODE];
  let hiddenName = "glyphFeatures";
  for (const [index, shape] of [PROJECTION_LAYER, ...CONTEXT_LAYERS].entries()) {
    nodes.push(...createLayerNodes(shape, hiddenName, `glyphLayer${index}`, readTensor));
    hiddenName = `glyphHidden${index}`;
    nodes.push(createNode("Relu", [`glyphLayer${index}`], hiddenName));
  }
  nodes.push(...createLayerNodes(OUTPUT_LAYER, hiddenName, "glyphLogits", readTensor));
  nodes.push(...createSoftmaxNodes("glyphLogits", OUTPUT_NAME));
  return { nodes, outputs: [...graph.outputs, createOutput(OUTPUT_NAME, FLOAT)] };
}

function createTensorReader(weightBytes: Uint8Array): ReadTensor {
  const { buffer } = new Uint8Array(weightBytes);
  let byteOffset = 0;
  return function readTensor(dims: number[]): FloatTensor {
    const valueCount = dims.reduce((product, size) => product * size);
    const values = new Float32Array(buffer, byteOffset, valueCount);
    byteOffset += values.byteLength;
    return { dims, values };
  };
}

function createLayerNodes(
  { inputChannelCount, outputChannelCount, kernelHeight, kernelWidth }: LayerShape,
  inputName: string,
  outputName: string,
  readTensor: ReadTensor,
): GraphNode[] {
  const padding = (kernelWidth - 1) / 2;
  return createConvolutionNodes(outputName, {
    inputName,
    kernel: readTensor([outputChannelCount, inputChannelCount, kernelHeight, kernelWidth]),
    bias: readTensor([outputChannelCount]),
    attributes: [createIntegerAttribute("pads", [0, padding, 0, padding])],
  });
}

/** Softmax in opset 9 requires the classes on the last axis. */
function createSoftmaxNodes(logitsName: string, outputName: string): GraphNode[] {
  const squeezedName = `${logitsName}.squeezed`;
  const transposedName = `${logitsName}.transposed`;
  return [
    createNode("Squeeze", [logitsName], squeezedName, [createIntegerAttribute("axes", [2])]),
    createNode("Transpose", [squeezedName], transposedName, [
      createIntegerAttribute("perm", [0, 2, 1]),
    ]),
    createNode("Softmax", [transposedName], outputName, [createIntegerAttribute("axis", 2)]),
  ];
}

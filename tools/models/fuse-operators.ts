// PP-OCRv4 surrounds each convolution with eight element-wise operators: a scalar affine
// transform, a hard swish written as four operators, and a second affine transform. ONNX Runtime
// fuses none of them.
import {
  type Convolution,
  createConstantNode,
  createConvolutionNodes,
  createFloatAttribute,
  createNode,
  type FloatTensor,
  type Graph,
  type GraphNode,
  readConstant,
} from "./onnx-graph";

/** The node that outputs each tensor name. */
type Producers = Map<string | undefined, GraphNode>;

/** Returns the nodes that replace `node`, or null when the rule does not match. */
type FusionRule = (node: GraphNode, producers: Producers) => GraphNode[] | null;

/** `scale * input + offset`. */
type AffineTransform = { inputName: string; scale: number; offset: number };

/** Rewrites the graph with fewer operators. Outputs change only by floating-point rounding. */
export function fuseOperators(graph: Graph): Graph {
  return [fuseHardSwish, fuseAffineAfterConvolution, fuseAffineBeforeConvolution].reduce(
    applyRule,
    graph,
  );
}

function applyRule(graph: Graph, rule: FusionRule): Graph {
  const producers: Producers = new Map(graph.nodes.map((node) => [node.output[0], node]));
  return { ...graph, nodes: graph.nodes.flatMap((node) => rule(node, producers) ?? [node]) };
}

/** `x * clip(x + 3, 0, 6) / 6` becomes `x * hardSigmoid(x)`. */
function fuseHardSwish(node: GraphNode, producers: Producers): GraphNode[] | null {
  const product = producers.get(node.input[0]);
  const [inputName, clipName] = product?.input ?? [];
  if (node.opType !== "Div" || !inputName || producers.get(clipName)?.opType !== "Clip") {
    return null;
  }
  const outputName = getOutputName(node);
  return [
    createNode("HardSigmoid", [inputName], `${outputName}.gate`, [
      createFloatAttribute("alpha", 1 / 6),
      createFloatAttribute("beta", 1 / 2),
    ]),
    createNode("Mul", [inputName, `${outputName}.gate`], outputName),
  ];
}

function fuseAffineAfterConvolution(node: GraphNode, producers: Producers): GraphNode[] | null {
  const affine = matchAffineTransform(node, producers);
  const convolution = matchConvolution(producers.get(affine?.inputName), producers);
  if (!affine || !convolution) {
    return null;
  }
  return createConvolutionNodes(getOutputName(node), {
    ...convolution,
    kernel: mapTensor(convolution.kernel, (weight) => weight * affine.scale),
    bias: mapTensor(convolution.bias, (bias) => bias * affine.scale + affine.offset),
  });
}

function fuseAffineBeforeConvolution(node: GraphNode, producers: Producers): GraphNode[] | null {
  const convolution = matchConvolution(node, producers);
  const affine = matchAffineTransform(producers.get(convolution?.inputName), producers);
  if (!affine || !convolution) {
    return null;
  }
  const outputName = getOutputName(node);
  const kernel = mapTensor(convolution.kernel, (weight) => weight * affine.scale);
  const [, inputChannelCount = 0, kernelHeight, kernelWidth] = kernel.dims;
  if (kernelHeight === 1 && kernelWidth === 1) {
    const bias = mapTensor(convolution.bias, (value, channel) => {
      const start = channel * inputChannelCount;
      const weights = convolution.kernel.values.subarray(start, start + inputChannelCount);
      return weights.reduce((sum, weight) => sum + weight * affine.offset, value);
    });
    const { inputName } = affine;
    return createConvolutionNodes(outputName, { ...convolution, inputName, kernel, bias });
  }
  // A larger kernel also reads zero padding, which has no offset, so only the scale can be fused.
  const inputName = `${outputName}.input`;
  const offset = { dims: [1], values: Float32Array.of(affine.offset / affine.scale) };
  return [
    createConstantNode(`${inputName}.offset`, offset),
    createNode("Add", [affine.inputName, `${inputName}.offset`], inputName),
    ...createConvolutionNodes(outputName, { ...convolution, inputName, kernel }),
  ];
}

function matchAffineTransform(
  node: GraphNode | undefined,
  producers: Producers,
): AffineTransform | null {
  const product = producers.get(node?.input[0]);
  if (node?.opType !== "Add" || product?.opType !== "Mul") {
    return null;
  }
  const [scaleName, inputName] = product.input;
  const scale = readScalar(producers.get(scaleName));
  const offset = readScalar(producers.get(node.input[1]));
  return inputName && scale !== null && offset !== null ? { inputName, scale, offset } : null;
}

function matchConvolution(node: GraphNode | undefined, producers: Producers): Convolution | null {
  if (node?.opType !== "Conv") {
    return null;
  }
  const [inputName, kernelName, biasName] = node.input;
  const kernel = readConstant(producers.get(kernelName));
  const bias = readConstant(producers.get(biasName));
  return inputName && kernel && bias
    ? { inputName, kernel, bias, attributes: node.attribute }
    : null;
}

function readScalar(node: GraphNode | undefined): number | null {
  const values = readConstant(node)?.values;
  return values?.length === 1 ? (values[0] ?? null) : null;
}

function mapTensor(
  { dims, values }: FloatTensor,
  mapValue: (value: number, index: number) => number,
): FloatTensor {
  return { dims, values: values.map(mapValue) };
}

function getOutputName(node: GraphNode): string {
  return node.output[0] ?? "";
}

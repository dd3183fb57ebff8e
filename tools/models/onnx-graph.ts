import { readFileSync } from "node:fs";
import onnxProto, { type onnx } from "onnx-proto";

const { AttributeProto, GraphProto, ModelProto, NodeProto, TensorProto } = onnxProto.onnx;

export const { FLOAT, INT32 } = TensorProto.DataType;

export type GraphNode = onnx.NodeProto;

export type FloatTensor = { dims: number[]; values: Float32Array };

export type Convolution = {
  inputName: string;
  kernel: FloatTensor;
  bias: FloatTensor;
  attributes: onnx.IAttributeProto[];
};

/** The editable part of a model. `nodes` are in topological order. */
export type Graph = { nodes: GraphNode[]; outputs: onnx.IValueInfoProto[] };

/** Returns the serialized model at `modelPath` with `editGraph` applied. */
export function editModel(modelPath: string, editGraph: (graph: Graph) => Graph): Uint8Array {
  const model = ModelProto.decode(readFileSync(modelPath));
  const graph = GraphProto.create(model.graph ?? {});
  const { nodes, outputs } = editGraph({
    nodes: graph.node.map((node) => NodeProto.create(node)),
    outputs: graph.output,
  });
  model.graph = { ...graph, node: removeUnusedNodes({ nodes, outputs }), output: outputs };
  return ModelProto.encode(model).finish();
}

function removeUnusedNodes({ nodes, outputs }: Graph): GraphNode[] {
  const usedNames = new Set(outputs.map((output) => output.name));
  const usedNodes: GraphNode[] = [];
  for (const node of nodes.toReversed()) {
    if (node.output.some((name) => usedNames.has(name))) {
      usedNodes.push(node);
      for (const name of node.input) {
        usedNames.add(name);
      }
    }
  }
  return usedNodes.reverse();
}

export function createNode(
  opType: string,
  inputNames: string[],
  outputName: string,
  attributes: onnx.IAttributeProto[] = [],
): GraphNode {
  return NodeProto.create({
    opType,
    input: inputNames,
    output: [outputName],
    attribute: attributes,
  });
}

export function createConstantNode(name: string, { dims, values }: FloatTensor): GraphNode {
  const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  const tensor = { dims, dataType: FLOAT, rawData };
  return createNode("Constant", [], name, [
    { name: "value", type: AttributeProto.AttributeType.TENSOR, t: tensor },
  ]);
}

export function createConvolutionNodes(outputName: string, convolution: Convolution): GraphNode[] {
  const { inputName, kernel, bias, attributes } = convolution;
  const kernelName = `${inputName}-${outputName}.kernel`;
  const biasName = `${inputName}-${outputName}.bias`;
  return [
    createConstantNode(kernelName, kernel),
    createConstantNode(biasName, bias),
    createNode("Conv", [inputName, kernelName, biasName], outputName, attributes),
  ];
}

/** Returns null unless `node` is a float constant. */
export function readConstant(node: GraphNode | undefined): FloatTensor | null {
  const tensor = node?.opType === "Constant" ? node.attribute[0]?.t : null;
  if (tensor?.dataType !== FLOAT || !tensor.rawData) {
    return null;
  }
  const alignedBytes = new Uint8Array(tensor.rawData);
  return { dims: (tensor.dims ?? []).map(Number), values: new Float32Array(alignedBytes.buffer) };
}

export function createFloatAttribute(name: string, value: number): onnx.IAttributeProto {
  return { name, type: AttributeProto.AttributeType.FLOAT, f: value };
}

export function createIntegerAttribute(
  name: string,
  value: number | number[],
): onnx.IAttributeProto {
  return Array.isArray(value)
    ? { name, type: AttributeProto.AttributeType.INTS, ints: value }
    : { name, type: AttributeProto.AttributeType.INT, i: value };
}

export function createOutput(name: string, elemType: number): onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType } } };
}

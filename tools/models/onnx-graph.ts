import { readFileSync } from "node:fs";
import onnxProto, { type onnx } from "onnx-proto";

const { AttributeProto, GraphProto, ModelProto, NodeProto, TensorProto } = onnxProto.onnx;

export const { FLOAT, INT32 } = TensorProto.DataType;

export type GraphNode = onnx.NodeProto;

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
  model.graph = { ...graph, node: nodes, output: outputs };
  return ModelProto.encode(model).finish();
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

export function createConstantNode(name: string, dims: number[], values: Float32Array): GraphNode {
  const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  const tensor = { dims, dataType: FLOAT, rawData };
  return createNode("Constant", [], name, [
    { name: "value", type: AttributeProto.AttributeType.TENSOR, t: tensor },
  ]);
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

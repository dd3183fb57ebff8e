import {
  createIntegerAttribute,
  createNode,
  createOutput,
  FLOAT,
  type Graph,
  type GraphNode,
  INT32,
} from "./onnx-graph";

/** Shape [1, T, 6625]. */
const CLASS_PROBABILITIES = "softmax_11.tmp_0";
const CLASS_AXIS = 2;

/**
 * Replaces the recognizer's output with the most probable class of each time step and its
 * probability, so that JavaScript neither copies nor scans 6,625 values per time step.
 * "letterOProbabilities" is the share of the letters O and o, with which a zero competes.
 */
export function appendGreedyDecoder(graph: Graph, dictionary: readonly string[]): Graph {
  const dropReducedAxis = createIntegerAttribute("keepdims", 0);
  return {
    nodes: [
      ...graph.nodes,
      createNode("ArgMax", [CLASS_PROBABILITIES], "characterIndicesInt64", [
        createIntegerAttribute("axis", CLASS_AXIS),
        dropReducedAxis,
      ]),
      createNode("Cast", ["characterIndicesInt64"], "characterIndices", [
        createIntegerAttribute("to", INT32),
      ]),
      createNode("ReduceMax", [CLASS_PROBABILITIES], "characterProbabilities", [
        createIntegerAttribute("axes", [CLASS_AXIS]),
        dropReducedAxis,
      ]),
      createClassSliceNode("upperOProbabilities", dictionary.indexOf("O")),
      createClassSliceNode("lowerOProbabilities", dictionary.indexOf("o")),
      createNode("Add", ["upperOProbabilities", "lowerOProbabilities"], "letterOProbabilities"),
    ],
    outputs: [
      createOutput("characterIndices", INT32),
      createOutput("characterProbabilities", FLOAT),
      createOutput("letterOProbabilities", FLOAT),
    ],
  };
}

function createClassSliceNode(outputName: string, classIndex: number): GraphNode {
  return createNode("Slice", [CLASS_PROBABILITIES], outputName, [
    createIntegerAttribute("axes", [CLASS_AXIS]),
    createIntegerAttribute("starts", [classIndex]),
    createIntegerAttribute("ends", [classIndex + 1]),
  ]);
}

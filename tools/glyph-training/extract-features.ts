// Renders training lines and stores the frozen recognizer's features for each of them.
import { join } from "node:path";
import { FEATURE_NODE } from "../models/glyph-head";
import {
  createIntegerAttribute,
  createNode,
  createOutput,
  FLOAT,
  type Graph,
} from "../models/onnx-graph";
import { createRandom } from "../tags/drawing/random";
import { type Example, writeShard } from "./feature-store";
import { loadTrainingFamilies } from "./lines/font-families";
import { LINE_SETS, type LineSet } from "./lines/line-sets";
import { renderLine } from "./lines/render-line";
import { loadRecognizer } from "./recognizer-session";

const LINES_PER_SHARD = 2000;

function appendFeatureOutput(graph: Graph): Graph {
  const stepsFirst = createIntegerAttribute("perm", [0, 3, 1, 2]);
  const transposeNode = createNode("Transpose", FEATURE_NODE.output, "features", [stepsFirst]);
  return {
    nodes: [...graph.nodes, FEATURE_NODE, transposeNode],
    outputs: [createOutput("features", FLOAT)],
  };
}

const [featureDirectory, setName, ...seedArguments] = process.argv.slice(2);
const lineSet = LINE_SETS.find(({ name }) => name === setName);
const seeds = seedArguments.map(Number);
if (!featureDirectory || !lineSet || seeds.length === 0 || !seeds.every(Number.isInteger)) {
  throw new Error("Usage: npm run extract -- FEATURE_DIRECTORY loose|worn|distractor SEED...");
}
const families = loadTrainingFamilies();
const runRecognizer = await loadRecognizer(appendFeatureOutput);

async function* generateExamples(settings: LineSet, seed: number): AsyncGenerator<Example> {
  const random = createRandom(seed);
  for (let lineIndex = 0; lineIndex < LINES_PER_SHARD; lineIndex++) {
    const { image, labels } = await renderLine(families, settings, random);
    yield { features: await runRecognizer(image), labels };
  }
}

for (const seed of seeds) {
  await writeShard(join(featureDirectory, `${setName}-${seed}`), generateExamples(lineSet, seed));
  console.log(`Wrote ${LINES_PER_SHARD} lines for seed ${seed}`);
}

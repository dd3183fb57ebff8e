// Trains the glyph classifier on the stored features and writes its weights.
import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import "@tensorflow/tfjs-backend-wasm";
import * as tf from "@tensorflow/tfjs";
import { WEIGHTS_URL } from "../models/glyph-head";
import { createRandom } from "../tags/drawing/random";
import { type Batch, createBatch } from "./create-batch";
import { readShards } from "./feature-store";
import {
  computeLogits,
  createHeadModel,
  dropFeatures,
  type HeadModel,
  serializeWeights,
} from "./head-model";

const SEED = 1;
const DEFAULT_ITERATION_COUNT = 9000;
const LINES_PER_BATCH = 24;
const STANDARDIZATION_LINE_COUNT = 400;
const PEAK_LEARNING_RATE = 0.002;
const WARMUP_ITERATION_COUNT = 100;
const ADAM_BETAS = [0.9, 0.99] as const;
const LOG_INTERVAL = 250;

class ScheduledAdamOptimizer extends tf.AdamOptimizer {
  /** A linear warm-up, then a cosine decay to zero. */
  updateLearningRate(iteration: number, iterationCount: number): void {
    const warmup = Math.min(1, iteration / WARMUP_ITERATION_COUNT);
    const decay = (1 + Math.cos((Math.PI * iteration) / iterationCount)) / 2;
    this.learningRate = PEAK_LEARNING_RATE * warmup * decay;
  }
}

/** The cross-entropy per line, summed over time steps. */
function computeLoss(model: HeadModel, { features, stepMask, targets }: Batch): tf.Scalar {
  const logProbabilities = tf.logSoftmax(computeLogits(model, features, stepMask));
  return tf.div(tf.sum(tf.mul(targets, logProbabilities)), -LINES_PER_BATCH);
}

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: { iterations: { type: "string" }, weights: { type: "string" } },
});
const [featureDirectory] = positionals;
const iterationCount = Number(options.iterations ?? DEFAULT_ITERATION_COUNT);
if (!featureDirectory || !Number.isInteger(iterationCount) || iterationCount < 1) {
  throw new Error("Usage: npm run train -- FEATURE_DIRECTORY [--iterations N] [--weights PATH]");
}

await tf.setBackend("wasm");
const random = createRandom(SEED);
const examples = readShards(featureDirectory);
console.log(`Training on ${examples.length} lines`);

function sampleBatch(lineCount: number): Batch {
  return createBatch(Array.from({ length: lineCount }, () => random.pickItem(examples)));
}

const model = createHeadModel(sampleBatch(STANDARDIZATION_LINE_COUNT).features, random);
const optimizer = new ScheduledAdamOptimizer(PEAK_LEARNING_RATE, ...ADAM_BETAS);
let lossSum = 0;
for (let iteration = 1; iteration <= iterationCount; iteration++) {
  optimizer.updateLearningRate(iteration, iterationCount);
  lossSum += tf.tidy(() => {
    const batch = sampleBatch(LINES_PER_BATCH);
    const loss = optimizer.minimize(() => computeLoss(dropFeatures(model, random), batch), true);
    return loss?.arraySync() ?? 0;
  });
  if (iteration % LOG_INTERVAL === 0) {
    console.log(`Iteration ${iteration}: loss ${(lossSum / LOG_INTERVAL).toFixed(3)}`);
    lossSum = 0;
  }
}
writeFileSync(options.weights ?? WEIGHTS_URL, serializeWeights(model));

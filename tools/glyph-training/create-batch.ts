import { GLYPH_CLASSES } from "@berapa/ocr/glyphs/glyph-classes";
import * as tf from "@tensorflow/tfjs";
import { FEATURE_COUNT, type StoredExample } from "./feature-store";
import { IGNORED_LABEL } from "./lines/label-steps";

/** Lines joined along the time axis. `targets` are one-hot, and all zero on an ignored step. */
export type Batch = { features: tf.Tensor; stepMask: tf.Tensor; targets: tf.Tensor };

/** Half the widest kernel, so that no convolution reads two lines. */
const PADDING_STEP_COUNT = 2;

export function createBatch(examples: readonly StoredExample[]): Batch {
  const stepCount = examples.reduce(
    (sum, line) => sum + line.labels.length + PADDING_STEP_COUNT,
    0,
  );
  const features = new Float32Array(stepCount * FEATURE_COUNT);
  const stepMask = new Float32Array(stepCount);
  const labels = new Int32Array(stepCount).fill(IGNORED_LABEL);
  let firstStep = 0;
  for (const example of examples) {
    features.set(example.readFeatures(), firstStep * FEATURE_COUNT);
    stepMask.fill(1, firstStep, firstStep + example.labels.length);
    labels.set(example.labels, firstStep);
    firstStep += example.labels.length + PADDING_STEP_COUNT;
  }
  return {
    features: tf.tensor2d(features, [stepCount, FEATURE_COUNT]),
    stepMask: tf.tensor2d(stepMask, [stepCount, 1]),
    targets: tf.cast(tf.oneHot(labels, GLYPH_CLASSES.length), "float32"),
  };
}

import * as tf from "@tensorflow/tfjs";
import {
  CONTEXT_LAYERS,
  type LayerShape,
  OUTPUT_LAYER,
  PROJECTION_LAYER,
} from "../models/glyph-head";
import type { Random } from "../tags/drawing/random";
import { multiplyFeatures, multiplyMatrices } from "./multiply-matrices";

/** `kernel` has the shape [kernelWidth × input features, output channels]. */
type Layer = { kernel: tf.Tensor; bias: tf.Tensor; kernelWidth: number };

export type HeadModel = {
  featureMean: tf.Tensor;
  featureDeviation: tf.Tensor;
  projectionLayer: Layer;
  contextLayers: Layer[];
  outputLayer: Layer;
};

const MIN_FEATURE_VARIANCE = 1e-4;
const DROPOUT_RATE = 0.15;

/** `sampleFeatures`, of shape [steps, features], sets the standardization of the input. */
export function createHeadModel(sampleFeatures: tf.Tensor, random: Random): HeadModel {
  const { mean, variance } = tf.moments(sampleFeatures, 0, true);
  return {
    featureMean: mean,
    featureDeviation: tf.sqrt(tf.add(variance, MIN_FEATURE_VARIANCE)),
    projectionLayer: createLayer(PROJECTION_LAYER, random),
    contextLayers: CONTEXT_LAYERS.map((shape) => createLayer(shape, random)),
    outputLayer: createLayer(OUTPUT_LAYER, random),
  };
}

/** Uses He initialization. */
function createLayer(shape: LayerShape, random: Random): Layer {
  const inputCount = shape.kernelWidth * shape.inputChannelCount * shape.kernelHeight;
  const limit = Math.sqrt(6 / inputCount);
  const kernel = tf.rand([inputCount, shape.outputChannelCount], () =>
    random.getNumber(-limit, limit),
  );
  return {
    kernel: tf.variable(kernel),
    bias: tf.variable(tf.zeros([shape.outputChannelCount])),
    kernelWidth: shape.kernelWidth,
  };
}

/** Returns a view of `model` that ignores a random subset of the features, against overfitting. */
export function dropFeatures(model: HeadModel, random: Random): HeadModel {
  const { projectionLayer, featureMean } = model;
  const featureScales = tf.rand([featureMean.size, 1], () =>
    random.getBoolean(DROPOUT_RATE) ? 0 : 1 / (1 - DROPOUT_RATE),
  );
  const kernel = tf.mul(projectionLayer.kernel, featureScales);
  return { ...model, projectionLayer: { ...projectionLayer, kernel } };
}

/** `stepMask` is 0 on the padding steps between lines. */
export function computeLogits(
  model: HeadModel,
  features: tf.Tensor,
  stepMask: tf.Tensor,
): tf.Tensor {
  function activate(input: tf.Tensor): tf.Tensor {
    return tf.mul(tf.relu(input), stepMask);
  }

  const { kernel, bias } = foldStandardization(model);
  let hidden = activate(tf.add(multiplyFeatures(features, kernel), bias));
  for (const layer of model.contextLayers) {
    hidden = activate(applyLayer(layer, hidden));
  }
  return applyLayer(model.outputLayer, hidden);
}

/** Returns the projection layer for raw features. */
function foldStandardization(model: HeadModel): Layer {
  const { projectionLayer, featureMean, featureDeviation } = model;
  const kernel = tf.div(projectionLayer.kernel, tf.transpose(featureDeviation));
  const bias = tf.sub(projectionLayer.bias, tf.squeeze(tf.matMul(featureMean, kernel)));
  return { ...projectionLayer, kernel, bias };
}

/** A convolution as a matrix product, because the WASM backend has no gradient for conv2d kernels. */
function applyLayer({ kernel, bias, kernelWidth }: Layer, input: tf.Tensor): tf.Tensor {
  const windows = kernelWidth === 1 ? input : concatenateWindows(input, kernelWidth);
  return tf.add(multiplyMatrices(windows, kernel), bias);
}

function concatenateWindows(input: tf.Tensor, kernelWidth: number): tf.Tensor {
  const padding = (kernelWidth - 1) / 2;
  const padded = tf.pad(input, [
    [padding, padding],
    [0, 0],
  ]);
  const shiftedInputs = Array.from({ length: kernelWidth }, (_, offset) =>
    tf.slice(padded, [offset, 0], input.shape),
  );
  return tf.concat(shiftedInputs, 1);
}

/** Returns the weights in the format of WEIGHTS_URL. */
export function serializeWeights(model: HeadModel): Buffer {
  const tensors = [foldStandardization(model), ...model.contextLayers, model.outputLayer].flatMap(
    ({ kernel, bias, kernelWidth }) => [
      tf.transpose(tf.reshape(kernel, [kernelWidth, -1, bias.size])),
      bias,
    ],
  );
  return Buffer.concat(
    tensors.map((tensor) => Buffer.from(Float32Array.from(tensor.dataSync()).buffer)),
  );
}

// `tf.matMul` with explicit transposes in its gradient. The built-in gradient sets the transpose
// flags, for which the WASM backend uses a kernel that is ten times slower.
import * as tf from "@tensorflow/tfjs";

type Operands = [input: tf.Tensor, kernel: tf.Tensor];

export const multiplyMatrices: (...operands: Operands) => tf.Tensor = tf.customGrad((...inputs) => {
  const [input, kernel, saveOperands] = inputs as [...Operands, tf.GradSaveFunc];
  saveOperands([input, kernel]);
  return { value: tf.matMul(input, kernel), gradFunc: computeOperandGradients };
});

/** Omits the gradient of `features`, which is large and unused. */
export function multiplyFeatures(features: tf.Tensor, kernel: tf.Tensor): tf.Tensor {
  const multiplyByKernel = tf.customGrad(() => ({
    value: tf.matMul(features, kernel),
    gradFunc: (gradient: tf.Tensor) => computeKernelGradient(gradient, features),
  }));
  return multiplyByKernel(kernel);
}

function computeOperandGradients(gradient: tf.Tensor, operands: tf.Tensor[]): tf.Tensor[] {
  const [input, kernel] = operands as Operands;
  return [tf.matMul(gradient, tf.transpose(kernel)), computeKernelGradient(gradient, input)];
}

function computeKernelGradient(gradient: tf.Tensor, input: tf.Tensor): tf.Tensor {
  return tf.transpose(tf.matMul(tf.transpose(gradient), input));
}

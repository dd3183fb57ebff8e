import * as tf from "@tensorflow/tfjs";

type Operands = [left: tf.Tensor, right: tf.Tensor];

/**
 * `tf.matMul` with explicit transposes in its gradient. The built-in gradient sets the transpose
 * flags, for which the WASM backend uses a kernel that is ten times slower.
 */
export const multiplyMatrices: (...operands: Operands) => tf.Tensor = tf.customGrad((...inputs) => {
  const [left, right, saveOperands] = inputs as [...Operands, tf.GradSaveFunc];
  saveOperands([left, right]);
  return { value: tf.matMul(left, right), gradFunc: computeOperandGradients };
});

function computeOperandGradients(gradient: tf.Tensor, operands: tf.Tensor[]): tf.Tensor[] {
  const [left, right] = operands as Operands;
  return [tf.matMul(gradient, tf.transpose(right)), tf.matMul(tf.transpose(left), gradient)];
}

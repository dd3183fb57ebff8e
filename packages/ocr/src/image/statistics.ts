/** `fraction` 0 gives the minimum and 1 the maximum. Returns 0 when `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** Raises each value to the lower of its two neighbors, which bridges the dots of receipt print. */
export function closeGaps(values: readonly number[]): number[] {
  return values.map((value, index) =>
    Math.max(value, Math.min(values[index - 1] ?? 0, values[index + 1] ?? 0)),
  );
}

import type { PlanarImage } from "./sample-region";
import { getQuantile } from "./statistics";

/** Prime, so that the samples do not fall in the same columns of every row. */
const SAMPLE_STRIDE = 37;
const OUTLIER_FRACTION = 0.003;
/** Limits the amplification of noise in a blank image. */
const MAX_GAIN = 4;
/** A smaller gain is not worth a pass over the pixels. */
const MIN_GAIN = 1.4;

/** Spreads the values of a dim or faded `image` over the models' whole input range. */
export function stretchContrast(image: PlanarImage): PlanarImage {
  const samples = Array.from(
    { length: image.values.length / SAMPLE_STRIDE },
    (_, index) => image.values[index * SAMPLE_STRIDE] ?? 0,
  );
  const darkest = getQuantile(samples, OUTLIER_FRACTION);
  const brightest = getQuantile(samples, 1 - OUTLIER_FRACTION);
  const gain = Math.min(MAX_GAIN, 2 / (brightest - darkest));
  if (gain < MIN_GAIN) {
    return image;
  }
  const midpoint = (darkest + brightest) / 2;
  return { ...image, values: image.values.map((value) => (value - midpoint) * gain) };
}

import { type Bounds, getHeight } from "../image/bounds";
import type { GrayImage } from "../image/find-components";
import { PLANE_COUNT, type PlanarImage } from "../image/sample-region";
import { getMean, getMedian, getQuantile } from "../image/statistics";

export const FOREGROUND_THRESHOLD = 0.5;

/** The sampled rows: in pixels outside the text, and as fractions of the text's height. */
const BACKGROUND_ROW_OFFSETS = [1, 2];
const TEXT_ROW_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
const TEXT_COLOR_QUANTILE = 0.93;

/**
 * Projects each color onto the axis from the background, 0, to the text in `textBounds`, 1.
 * Light on dark, colored and dim text therefore all give the same result.
 */
export function extractForeground(image: PlanarImage, textBounds: Bounds): GrayImage {
  const { width, height, frameMask } = image;
  const { left, top, right, bottom } = textBounds;
  const backgroundRows = BACKGROUND_ROW_OFFSETS.flatMap((offset) => [
    Math.max(0, top - offset),
    Math.min(height, bottom + offset) - 1,
  ]);
  const textRows = TEXT_ROW_FRACTIONS.map((fraction) =>
    Math.floor(top + fraction * getHeight(textBounds)),
  );

  function readRows(values: Float32Array, rows: readonly number[]): number[] {
    return rows.flatMap((y) => [...values.subarray(y * width + left, y * width + right)]);
  }

  const planeLength = width * height;
  const projections = new Float32Array(planeLength);
  for (let plane = 0; plane < PLANE_COUNT; plane++) {
    const values = image.values.subarray(plane * planeLength, (plane + 1) * planeLength);
    const background = getMedian(readRows(values, backgroundRows));
    const weight = getMean(readRows(values, textRows)) - background;
    for (let index = 0; index < planeLength; index++) {
      projections[index] = (projections[index] ?? 0) + ((values[index] ?? 0) - background) * weight;
    }
  }
  const contrast = getQuantile(readRows(projections, textRows), TEXT_COLOR_QUANTILE);
  return {
    width,
    height,
    values: projections.map((projection, index) => (frameMask[index] ? projection / contrast : 0)),
  };
}

export function hasForeground({ values, width }: GrayImage, bounds: Bounds): boolean {
  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (let x = bounds.left; x < bounds.right; x++) {
      if ((values[y * width + x] ?? 0) > FOREGROUND_THRESHOLD) {
        return true;
      }
    }
  }
  return false;
}

import type { Size } from "@berapa/core/recognition/geometry";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { type Region, toFramePoint } from "./region";
import { getMedian } from "./statistics";

export const PLANE_COUNT = 3;

/** An RGBA pixel as a little-endian integer is 0xAABBGGRR. */
const PLANE_SHIFTS = [16, 8, 0];

/** The interpolation weights of a pixel sum to this. Weighted blue and red then fit in 31 bits. */
const WEIGHT_SUM = 128;
const MID_GRAY = 127.5 * WEIGHT_SUM;

/** Fractions of a region's width and height from its center. */
const COLOR_GRID_OFFSETS = [-0.4, -0.3, -0.15, 0, 0.15, 0.3, 0.4];

/** The input format of both models: a blue, a green and a red plane, with values in [-1, 1]. */
export type PlanarImage = Size & {
  values: Float32Array;
  /** For each pixel: 1 inside the frame, 0 beyond it. */
  frameMask: Uint8Array;
};

/** Crops, rotates and scales `region` bilinearly. Any part beyond the frame gets its median color. */
export function sampleRegion(frame: Frame, region: Region, { width, height }: Size): PlanarImage {
  const { width: rowLength } = frame;
  const pixels = new Int32Array(
    frame.pixels.buffer,
    frame.pixels.byteOffset,
    rowLength * frame.height,
  );
  const planeLength = width * height;
  const values = createMedianColorPlanes(
    getGridIndices(frame, region).map((index) => pixels[index] ?? 0),
    planeLength,
  );
  const frameMask = new Uint8Array(planeLength).fill(1);
  const scale = { x: region.width / width, y: region.height / height };
  const stepX = toFixedPoint(scale.x * Math.cos(region.angle));
  const stepY = toFixedPoint(scale.x * Math.sin(region.angle));
  const maxX = toFixedPoint(frame.width - 1);
  const maxY = toFixedPoint(frame.height - 1);

  // This loop is half of a scan's JavaScript time on Hermes, which has no JIT. It therefore uses
  // integers, calls no function, and interpolates blue and red in one sum.
  for (let row = 0; row < height; row++) {
    const rowStart = toFramePoint(region, {
      x: (0.5 - width / 2) * scale.x,
      y: (row + 0.5 - height / 2) * scale.y,
    });
    const rowEnd = (row + 1) * width;
    let x = toFixedPoint(rowStart.x - 0.5);
    let y = toFixedPoint(rowStart.y - 0.5);
    for (let index = row * width; index < rowEnd; index++, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x > maxX || y > maxY) {
        frameMask[index] = 0;
        continue;
      }
      // Suffixes are x then y: 00 is the top-left neighbor and 11 the bottom-right.
      const fractionX = (x >> 9) & 127;
      const fractionY = (y >> 9) & 127;
      const weight11 = (fractionX * fractionY) >> 7;
      const weight10 = fractionX - weight11;
      const weight01 = fractionY - weight11;
      const weight00 = WEIGHT_SUM - fractionX - weight01;
      const pixelIndex = (y >> 16) * rowLength + (x >> 16);
      const pixel00 = pixels[pixelIndex] ?? 0;
      const pixel10 = pixels[pixelIndex + 1] ?? 0;
      const pixel01 = pixels[pixelIndex + rowLength] ?? 0;
      const pixel11 = pixels[pixelIndex + rowLength + 1] ?? 0;
      const blueAndRed =
        (pixel00 & 0xff00ff) * weight00 +
        (pixel10 & 0xff00ff) * weight10 +
        (pixel01 & 0xff00ff) * weight01 +
        (pixel11 & 0xff00ff) * weight11;
      const green =
        (pixel00 & 0x00ff00) * weight00 +
        (pixel10 & 0x00ff00) * weight10 +
        (pixel01 & 0x00ff00) * weight01 +
        (pixel11 & 0x00ff00) * weight11;
      values[index] = ((blueAndRed >> 16) - MID_GRAY) / MID_GRAY;
      values[index + planeLength] = ((green >> 8) - MID_GRAY) / MID_GRAY;
      values[index + 2 * planeLength] = ((blueAndRed & 0xffff) - MID_GRAY) / MID_GRAY;
    }
  }
  return { width, height, values, frameMask };
}

/** 16 integer bits and 16 fractional bits. */
function toFixedPoint(value: number): number {
  return (value * 0x10000) | 0;
}

function getGridIndices({ width, height }: Size, region: Region): number[] {
  return COLOR_GRID_OFFSETS.flatMap((y) =>
    COLOR_GRID_OFFSETS.map((x) => ({ x: x * region.width, y: y * region.height })),
  )
    .map((point) => toFramePoint(region, point))
    .filter(({ x, y }) => x >= 0 && y >= 0 && x < width && y < height)
    .map(({ x, y }) => Math.floor(y) * width + Math.floor(x));
}

function createMedianColorPlanes(pixels: readonly number[], planeLength: number): Float32Array {
  const values = new Float32Array(PLANE_COUNT * planeLength);
  for (const [plane, shift] of PLANE_SHIFTS.entries()) {
    const median = getMedian(pixels.map((pixel) => (pixel >> shift) & 0xff));
    values.fill(
      (median * WEIGHT_SUM - MID_GRAY) / MID_GRAY,
      plane * planeLength,
      (plane + 1) * planeLength,
    );
  }
  return values;
}

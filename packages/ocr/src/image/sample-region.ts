import type { Size } from "@berapa/core/recognition/geometry";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { type Region, toFramePoint } from "./region";

/** The input format of both models: a blue, a green and a red plane, with values in [-1, 1]. */
export type PlanarImage = Size & { values: Float32Array };

/** Crops, rotates and scales `region` bilinearly. Beyond the frame, its edge pixels repeat. */
export function sampleRegion(frame: Frame, region: Region, outputSize: Size): PlanarImage {
  const { pixels } = frame;
  const { width, height } = outputSize;
  const planeLength = width * height;
  const values = new Float32Array(3 * planeLength);
  const scaleX = region.width / width;
  const scaleY = region.height / height;
  const stepX = scaleX * Math.cos(region.angle);
  const stepY = scaleX * Math.sin(region.angle);
  const rowStride = frame.width * 4;
  const maxX = frame.width - 1.001;
  const maxY = frame.height - 1.001;

  for (let row = 0; row < height; row++) {
    const rowStart = toFramePoint(region, {
      x: (0.5 - width / 2) * scaleX,
      y: (row + 0.5 - height / 2) * scaleY,
    });
    for (let column = 0; column < width; column++) {
      const x = Math.max(0, Math.min(maxX, rowStart.x - 0.5 + column * stepX));
      const y = Math.max(0, Math.min(maxY, rowStart.y - 0.5 + column * stepY));
      const fractionX = x - (x | 0);
      const fractionY = y - (y | 0);
      const pixelOffset = (y | 0) * rowStride + (x | 0) * 4;
      for (let plane = 0; plane < 3; plane++) {
        const offset = pixelOffset + 2 - plane;
        const topLeft = pixels[offset] ?? 0;
        const bottomLeft = pixels[offset + rowStride] ?? 0;
        const top = topLeft + ((pixels[offset + 4] ?? 0) - topLeft) * fractionX;
        const bottom =
          bottomLeft + ((pixels[offset + rowStride + 4] ?? 0) - bottomLeft) * fractionX;
        values[plane * planeLength + row * width + column] =
          (top + (bottom - top) * fractionY) / 127.5 - 1;
      }
    }
  }
  return { width, height, values };
}

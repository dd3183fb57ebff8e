import type { Rectangle } from "@berapa/core/recognition/geometry";
import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Random } from "./random";

const BARCODE_MODULE_COUNT = 95;
const DOT_GAP_RATIO = 0.25;

export function drawBarcode(context: SKRSContext2D, box: Rectangle, random: Random): void {
  const moduleWidth = box.width / BARCODE_MODULE_COUNT;
  let moduleIndex = 0;
  while (moduleIndex < BARCODE_MODULE_COUNT) {
    const barModuleCount = random.pickItem([1, 1, 2, 3]);
    const left = box.x + moduleIndex * moduleWidth;
    context.fillRect(left, box.y, barModuleCount * moduleWidth, box.height);
    moduleIndex += barModuleCount + random.pickItem([1, 1, 2, 3]);
  }
}

/** Breaks the text in `box` into dots. The context's `fillStyle` must be the background. */
export function drawDotMatrixGrid(context: SKRSContext2D, box: Rectangle, dotPitch: number): void {
  const gapWidth = dotPitch * DOT_GAP_RATIO;
  for (let x = 0; x < box.width; x += dotPitch) {
    context.fillRect(box.x + x, box.y, gapWidth, box.height);
  }
  for (let y = 0; y < box.height; y += dotPitch) {
    context.fillRect(box.x, box.y + y, box.width, gapWidth);
  }
}

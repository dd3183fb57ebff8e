import type { Frame } from "@berapa/core/recognition/text-recognizer";
import type { Bounds } from "@berapa/ocr/image/bounds";
import type { Region } from "@berapa/ocr/image/region";
import { measureNumber } from "@berapa/ocr/layout/measure-number";
import type { NumberLayout } from "@berapa/ocr/layout/number-layout";
import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";
import { createReading } from "./create-reading";

const FRAME_SIZE = { width: 300, height: 120 };
const DIGIT_HEIGHT = 30;
const DIGIT_WIDTH = 16;
const STROKE_WIDTH = 4;

type BlockTextOptions = {
  /** The center of the first character, in frame pixels. */
  origin?: { x: number; y: number };
  textColor?: string;
  backgroundColor?: string;
  blurRadius?: number;
  /** Horizontal offsets, by character index. */
  offsets?: number[];
  /** Digit heights, by character index. Shorter digits hang from the top. */
  heights?: number[];
  /** Rectangles that are drawn but not read, relative to `origin`. */
  extraShapes?: Bounds[];
};

type BlockText = { frame: Frame; region: Region; layout: NumberLayout };

/**
 * Draws `text` with a hollow 16×30 block for each digit, and measures it. The region is centered
 * on the first character, so the digits span y = -15 to 15 and have their centers at x = 0, 20, 40.
 */
export function drawBlockText(text: string, options: BlockTextOptions = {}): BlockText {
  const { origin = { x: 100, y: 60 }, offsets = [], heights = [], extraShapes = [] } = options;
  const reading = createReading(text).map((character, index) => ({
    ...character,
    x: character.x + (offsets[index] ?? 0),
  }));

  const context = createCanvas(FRAME_SIZE.width, FRAME_SIZE.height).getContext("2d");
  context.fillStyle = options.backgroundColor ?? "white";
  context.fillRect(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
  context.fillStyle = options.textColor ?? "black";
  context.filter = `blur(${options.blurRadius ?? 0}px)`;
  context.translate(origin.x, origin.y);
  for (const [index, character] of reading.entries()) {
    addGlyphPath(context, character.text, character.x, heights[index] ?? DIGIT_HEIGHT);
  }
  context.fill("evenodd");
  for (const { left, top, right, bottom } of extraShapes) {
    context.fillRect(left, top, right - left, bottom - top);
  }

  const pixels = new Uint8Array(
    context.getImageData(0, 0, FRAME_SIZE.width, FRAME_SIZE.height).data,
  );
  const frame = { ...FRAME_SIZE, pixels, framingBox: { x: 0, y: 0, ...FRAME_SIZE } };
  const region = { center: origin, width: 200, height: 48, angle: 0 };
  return { frame, region, layout: measureNumber(frame, region, reading) };
}

function addGlyphPath(context: SKRSContext2D, text: string, x: number, height: number): void {
  const [left, top] = [x - DIGIT_WIDTH / 2, -DIGIT_HEIGHT / 2];
  if (/\d/.test(text)) {
    context.rect(left, top, DIGIT_WIDTH, height);
    context.rect(
      left + STROKE_WIDTH,
      top + STROKE_WIDTH,
      DIGIT_WIDTH - 2 * STROKE_WIDTH,
      height - 2 * STROKE_WIDTH,
    );
  } else {
    context.rect(x - STROKE_WIDTH / 2, DIGIT_HEIGHT / 2 - STROKE_WIDTH, STROKE_WIDTH, STROKE_WIDTH);
  }
}

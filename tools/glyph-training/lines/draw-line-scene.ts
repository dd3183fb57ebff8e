import type { Rectangle } from "@berapa/core/recognition/geometry";
import { type Canvas, createCanvas, type SKRSContext2D } from "@napi-rs/canvas";
import { drawBarcode, drawDotMatrixGrid } from "../../tags/drawing/print-effects";
import type { Random } from "../../tags/drawing/random";
import { drawLayout, drawText, type TextLayout } from "../../tags/drawing/text-layout";
import { drawWear } from "./draw-wear";
import type { GetFont } from "./font-families";
import { createWord } from "./vocabulary";

/** Pixels per layout unit. `y` is the digit height; a different `x` stretches the text. */
type SceneScale = { x: number; y: number };

type LineScene = { layout: TextLayout; scale: SceneScale; getFont: GetFont; isWorn: boolean };

/** The space around the digits, in layout units. */
export const SCENE_MARGIN = { x: 2.2, y: 0.9 };

const BARCODE_PROBABILITY = 0.1;
const BORDER_PROBABILITY = 0.1;

/** Draws a line on a random background, among the clutter that a loose crop includes. */
export function drawLineScene(
  { layout, scale, getFont, isWorn }: LineScene,
  random: Random,
): Canvas {
  // The origin is the left end of the baseline.
  const box = {
    x: -SCENE_MARGIN.x,
    y: -1 - SCENE_MARGIN.y,
    width: layout.width + 2 * SCENE_MARGIN.x,
    height: 1 + 2 * SCENE_MARGIN.y,
  };
  const canvas = createCanvas(Math.ceil(box.width * scale.x), Math.ceil(box.height * scale.y));
  const context = canvas.getContext("2d");
  const isLightOnDark = random.getBoolean(0.27);
  const background = pickColor(!isLightOnDark, random);
  context.fillStyle = background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(scale.x, scale.y);
  context.translate(-box.x, -box.y);
  // The shear is about the middle of the digits, so that it does not move their labels.
  const shear = random.getBoolean(0.4) ? random.getNumber(-0.2, 0.15) : 0;
  context.transform(1, 0, shear, 1, shear / 2, 0);

  drawLabelEdges(context, box, random);
  context.fillStyle = pickColor(isLightOnDark, random);
  drawAdjacentLines(context, layout.width, getFont, random);
  drawMarks(context, box, random);
  context.strokeStyle = pickColor(random.getBoolean(0.5), random);
  const outlineWidth = random.getBoolean(0.1) ? random.getNumber(0.02, 0.1) : 0;
  drawLayout(context, layout, { left: 0, baseline: 0, digitHeight: 1, outlineWidth });
  if (random.getBoolean(0.1)) {
    context.fillStyle = background;
    drawDotMatrixGrid(context, box, 1 / random.getInteger(8, 16));
  }
  if (isWorn) {
    drawWear(context, box, background, random);
  }
  return canvas;
}

function pickColor(isLight: boolean, random: Random): string {
  const isColored = random.getBoolean(0.4);
  const saturation = isColored ? random.getInteger(50, 100) : random.getInteger(0, 15);
  const lightness = isLight ? random.getInteger(62, 100) : random.getInteger(0, 32);
  return `hsl(${random.getInteger(0, 359)}, ${saturation}%, ${lightness}%)`;
}

/** Fills the scene beyond the left and right edges of the label in other colors. */
function drawLabelEdges(context: SKRSContext2D, box: Rectangle, random: Random): void {
  for (const edgeX of [box.x, box.x + box.width]) {
    if (random.getBoolean(0.22)) {
      const depth = SCENE_MARGIN.x - random.getNumber(0.1, 1);
      context.fillStyle = pickColor(random.getBoolean(0.4), random);
      context.beginPath();
      context.ellipse(edgeX, -0.5, depth, random.pickItem([1, 3, 30, 30]), 0, 0, 2 * Math.PI);
      context.fill();
    }
  }
}

function drawAdjacentLines(
  context: SKRSContext2D,
  lineWidth: number,
  getFont: GetFont,
  random: Random,
): void {
  for (const isAbove of [true, false]) {
    if (random.getBoolean(0.35)) {
      const text = random.getBoolean(0.6) ? createWord(random).repeat(2) : random.getDigits(6);
      const digitHeight = random.getNumber(0.18, 1);
      const spacing = random.getNumber(0.12, 0.5);
      const baseline = isAbove ? -1 - spacing : spacing + digitHeight;
      const left = random.getNumber(-2, lineWidth - 1);
      drawText(context, { text, font: getFont(text) }, { left, baseline, digitHeight });
    }
  }
}

/** Draws barcodes, borders and rules. */
function drawMarks(context: SKRSContext2D, box: Rectangle, random: Random): void {
  const lineWidth = box.width - 2 * SCENE_MARGIN.x;
  const gap = random.getNumber(0.15, 0.9);
  const thickness = random.getNumber(0.02, 0.1);
  if (random.getBoolean(BARCODE_PROBABILITY)) {
    const width = random.getNumber(2, 6);
    const x = random.pickItem([-gap - width, lineWidth + gap]);
    const height = random.getNumber(0.4, 1.2);
    drawBarcode(context, { x, y: random.getNumber(-1.1, -0.3), width, height }, random);
  } else if (random.getBoolean(BORDER_PROBABILITY)) {
    context.fillRect(random.pickItem([-gap, lineWidth + gap]), box.y, thickness, box.height);
  }
  if (random.getBoolean(0.2)) {
    const bandHeight = random.pickItem([thickness, 1]);
    const y = random.pickItem([gap * 0.7, -1 - gap * 0.7 - bandHeight]);
    context.fillRect(box.x, y, box.width, bandHeight);
  }
  if (random.getBoolean(0.03)) {
    context.fillRect(0, random.getNumber(-0.6, -0.4), lineWidth, thickness);
  }
}

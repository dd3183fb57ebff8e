import type { Rectangle } from "@berapa/core/recognition/geometry";
import type { SKRSContext2D } from "@napi-rs/canvas";
import { drawBarcode, drawDotMatrixGrid } from "./drawing/print-effects";
import type { Random } from "./drawing/random";
import { drawLayout, layOutText, type TextLayout } from "./drawing/text-layout";
import type { TagDescription } from "./tag-description";
import { getTagFont } from "./tag-fonts";

// Lengths are in digit heights.
const PADDING = 0.4;
const ROW_HEIGHT = 0.6;
const BARCODE_SIZE = { width: 1.9, height: 0.36 };
const DOT_PITCH = 1 / 11;

/** Draws the label in units of the digit height, with the price's baseline starting at the origin. */
export function drawLabel(
  context: SKRSContext2D,
  tag: TagDescription,
  price: TextLayout,
  random: Random,
): void {
  function layOutDetail(text: string | null, height: number): TextLayout {
    return layOutText([{ text: text ?? "", font: getTagFont(tag.faceName), height }]);
  }

  function drawAt(layout: TextLayout, left: number, baseline: number): void {
    drawLayout(context, layout, { left, baseline, digitHeight: 1 });
  }

  const productName = layOutDetail(tag.productName, 0.24);
  const leadingText = layOutDetail(tag.leadingText, 0.9);
  const oldPrice = layOutDetail(tag.oldPrice, 0.36);
  const unitPrice = layOutDetail(tag.unitPrice, 0.2);
  const left = tag.leadingText ? -leadingText.width - 1.5 : 0;
  const unitPriceLeft = Math.max(price.width - unitPrice.width, BARCODE_SIZE.width + PADDING);
  const right = Math.max(price.width, productName.width, unitPriceLeft + unitPrice.width);
  const nameBaseline = -1 - PADDING - (tag.oldPrice ? ROW_HEIGHT : 0);
  const top = nameBaseline - ROW_HEIGHT;
  const box: Rectangle = {
    x: left - PADDING,
    y: top,
    width: right - left + 2 * PADDING,
    height: 2 * ROW_HEIGHT - top,
  };

  context.fillStyle = tag.colors.label;
  context.fillRect(box.x, box.y, box.width, box.height);
  context.fillStyle = tag.colors.text;
  drawAt(price, 0, 0);
  drawAt(leadingText, left, 0);
  drawAt(productName, 0, nameBaseline);
  drawAt(unitPrice, unitPriceLeft, ROW_HEIGHT);
  drawAt(oldPrice, 0, -1 - PADDING);
  context.fillRect(0, -1.2 - PADDING, oldPrice.width, 0.04);
  if (tag.hasBarcode) {
    drawBarcode(context, { x: 0, y: PADDING, ...BARCODE_SIZE }, random);
    drawAt(layOutDetail(`8${random.getDigits(12)}`, 0.15), 0, PADDING + ROW_HEIGHT);
  }
  if (tag.isDotMatrix) {
    context.fillStyle = tag.colors.label;
    drawDotMatrixGrid(context, box, DOT_PITCH);
  }
}

import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Random } from "../drawing/random";
import { type DrawLayer, drawDefocused, TAG_CENTER, VIEW_BOX, VIEW_WIDTH } from "./camera-view";
import { drawProduct, PRODUCT_SHAPES, type ProductColors, type ProductShape } from "./draw-product";
import { fillBox, shadeBox } from "./shapes";

export type ProductRow = { shape: ProductShape; variants: readonly ProductColors[] };

const RAIL_HEIGHT = 272;
const RAIL_TOP = TAG_CENTER.y - RAIL_HEIGHT / 2;
const LOWER_RAIL_TOP = 1490;
const BLUR_RADIUS = 7;

/** A supermarket shelf: a rail in focus, between two rows of products. */
export function createShelfBackdrop(upperRow: ProductRow, lowerRow: ProductRow): DrawLayer {
  return (context, random) => {
    drawDefocused(context, BLUR_RADIUS, (background) => {
      shadeBox(background, VIEW_BOX, ["#4d443a", "#776b5b", "#2b251f", "#5c5246"]);
      drawProductRow(background, upperRow, RAIL_TOP + 6, random);
      drawProductRow(background, lowerRow, LOWER_RAIL_TOP + 6, random);
      shadeBox(background, [0, 0, VIEW_WIDTH, 300], ["#0c0804c0", "#0c080400"]);
      const railBottom = RAIL_TOP + RAIL_HEIGHT;
      shadeBox(background, [0, railBottom - 20, VIEW_WIDTH, 440], ["#0c0804f0", "#0c080400"]);
      drawRail(background, LOWER_RAIL_TOP);
    });
    drawRail(context, RAIL_TOP);
  };
}

function drawProductRow(
  context: SKRSContext2D,
  { shape, variants }: ProductRow,
  baseY: number,
  random: Random,
): void {
  const { width } = PRODUCT_SHAPES[shape];
  const firstX = random.getNumber(0, width / 3);

  function drawRank(offsetX: number, scale: number): void {
    for (const [index, colors] of [...variants, ...variants].entries()) {
      context.save();
      context.translate(firstX + offsetX + index * width, baseY);
      context.rotate(random.getNumber(-0.015, 0.015));
      context.scale(scale, scale * random.getNumber(0.98, 1.02));
      drawProduct(context, shape, colors);
      context.restore();
    }
  }

  drawRank(-width / 2, 0.9);
  fillBox(context, [0, baseY - 640, VIEW_WIDTH, 640], "#0c080480");
  drawRank(0, 1);
}

function drawRail(context: SKRSContext2D, top: number): void {
  const lipHeight = 14;
  const lipColors = ["#8e9490", "#5a605d", "#2a2e2c"];
  shadeBox(
    context,
    [0, top, VIEW_WIDTH, RAIL_HEIGHT],
    ["#2c302e", "#484e4b", "#414744", "#343937"],
  );
  shadeBox(context, [0, top, VIEW_WIDTH, lipHeight], lipColors);
  shadeBox(context, [0, top + RAIL_HEIGHT - lipHeight, VIEW_WIDTH, lipHeight], lipColors);
}

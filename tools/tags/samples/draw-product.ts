import { Path2D, type SKRSContext2D } from "@napi-rs/canvas";
import { type Box, createGradient, fillBox, fillCircle } from "./shapes";

export type ProductShape = keyof typeof PRODUCT_SHAPES;

export type ProductColors = readonly [body: string, cap: string, accent: string];

/** Outlines are SVG paths with the origin at the middle of the product's base. */
export const PRODUCT_SHAPES = {
  bag: {
    outline: "M-104 0Q-124-220-108-400L-112-450H112L108-400Q124-220 104 0Z",
    width: 244,
    capBottom: -408,
    labelBox: [-76, -320, 152, 240],
  },
  bottle: {
    outline:
      "M-84 0V-290C-84-370-30-370-28-440L-33-444V-500H33V-444L28-440C30-370 84-370 84-290V0Z",
    width: 184,
    capBottom: -440,
    labelBox: [-90, -262, 180, 210],
  },
  jar: {
    outline:
      "M-80 0Q-104 0-104-30V-290Q-104-330-84-342L-92-346V-400H92V-346L84-342Q104-330 104-290V-30Q104 0 80 0Z",
    width: 224,
    capBottom: -344,
    labelBox: [-110, -256, 220, 196],
  },
} satisfies Record<string, { outline: string; width: number; capBottom: number; labelBox: Box }>;

const MAX_PRODUCT_HEIGHT = 500;
const LABEL_COLOR = "#f6eedb";
const LEAF_OUTLINE = "M-22 22Q-26-22 24-24Q26 24-22 22Z";
const CYLINDER_SHADING = [
  "#000000aa",
  "#00000014",
  "#ffffff38",
  "#ffffff00",
  "#00000014",
  "#00000050",
  "#000000cc",
];

export function drawProduct(
  context: SKRSContext2D,
  shape: ProductShape,
  [bodyColor, capColor, accentColor]: ProductColors,
): void {
  const { outline, width, capBottom, labelBox } = PRODUCT_SHAPES[shape];
  const left = -width / 2;
  const bounds: Box = [left, -MAX_PRODUCT_HEIGHT, width, MAX_PRODUCT_HEIGHT];
  context.save();
  context.clip(new Path2D(outline));
  fillBox(context, bounds, capColor);
  fillBox(context, [left, capBottom, width, -capBottom], bodyColor);
  drawBrandLabel(context, labelBox, accentColor);
  fillBox(context, bounds, createGradient(context, [left, 0, -left, 0], CYLINDER_SHADING));
  fillBox(context, [left * 0.52, labelBox[1] - 62, 10, 48], "#ffffff90", 5);
  context.restore();
}

/** An emblem and bars in place of text: the products are only seen out of focus. */
function drawBrandLabel(context: SKRSContext2D, box: Box, accentColor: string): void {
  const [left, top, width, height] = box;
  fillBox(context, box, LABEL_COLOR, 8);
  fillBox(context, [left, top + height - 22, width, 22], accentColor);
  fillBox(context, [-52, top + height * 0.6, 104, 16], "#3a2c20", 4);
  fillBox(context, [-36, top + height * 0.75, 72, 7], "#7a6a58", 3);
  context.save();
  context.translate(0, top + height * 0.3);
  fillCircle(context, [0, 0, 44], accentColor);
  context.fillStyle = LABEL_COLOR;
  context.fill(new Path2D(LEAF_OUTLINE));
  context.restore();
}

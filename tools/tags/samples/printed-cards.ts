import type { SKRSContext2D } from "@napi-rs/canvas";
import { drawBarcode } from "../drawing/print-effects";
import { drawLayout, layOutText, type TextLayout } from "../drawing/text-layout";
import { layOutPrice, type PrintedPrice } from "../printed-price";
import { getTagFont } from "../tag-fonts";
import { type DrawLayer, TAG_CENTER } from "./camera-view";
import { type Box, createGradient, drawShadow, fillBox, fillCircle } from "./shapes";

export type TextStyle = {
  faceName: string;
  digitHeight: number;
  color: string;
  alignment: keyof typeof ALIGNMENT_RATIOS;
};

export type ShelfLabel = {
  productName: string;
  price: PrintedPrice;
  unitPrice?: string;
  paperColor: string;
  width?: number;
  /** From the center of the framing box. */
  offsetX?: number;
};

export type MarketSign = {
  productName: string;
  price: PrintedPrice;
  faceName: string;
  colors: { paper: string; name: string; price: string };
  /** In radians. */
  angle: number;
};

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };
const CORNER_RADIUS = 6;
const LABEL_TEXT = { color: "#1d1c17", alignment: "left" } as const;
const LABEL_NAME: TextStyle = {
  ...LABEL_TEXT,
  faceName: "BarlowCondensed_600SemiBold",
  digitHeight: 22,
};
const LABEL_DETAIL: TextStyle = {
  ...LABEL_TEXT,
  faceName: "IBMPlexSans_500Medium",
  digitHeight: 13,
  alignment: "right",
};
const LABEL_PRICE: TextStyle = {
  ...LABEL_TEXT,
  faceName: "BarlowCondensed_700Bold",
  digitHeight: 84,
  alignment: "right",
};

export function printText(
  context: SKRSContext2D,
  content: string | PrintedPrice,
  [x, baseline]: readonly [x: number, baseline: number],
  { faceName, digitHeight, color, alignment }: TextStyle,
): void {
  const font = getTagFont(faceName);
  const layout: TextLayout =
    typeof content === "string"
      ? layOutText([{ text: content, font }])
      : layOutPrice(content, font);
  const left = x - ALIGNMENT_RATIOS[alignment] * layout.width * digitHeight;
  context.fillStyle = color;
  drawLayout(context, layout, { left, baseline, digitHeight });
}

/** Draws a sheet with its shadow, lit from the top left. */
export function drawPaper(
  context: SKRSContext2D,
  box: Box,
  color: string,
  elevation: number,
): void {
  const [x, y, width, height] = box;
  const lighting = ["#ffffff2e", "#ffffff00", "#3a240024"];
  drawShadow(context, box, elevation);
  fillBox(context, box, color, CORNER_RADIUS);
  fillBox(
    context,
    box,
    createGradient(context, [x, y, x + width, y + height], lighting),
    CORNER_RADIUS,
  );
}

export function createShelfLabel(label: ShelfLabel): DrawLayer {
  const { productName, price, unitPrice = "", paperColor, width = 460, offsetX = 0 } = label;
  const textEdge = width / 2 - 24;
  return (context, random) => {
    context.translate(TAG_CENTER.x + offsetX, TAG_CENTER.y);
    drawPaper(context, [-width / 2, -110, width, 220], paperColor, 4);
    printText(context, productName, [-textEdge, -70], LABEL_NAME);
    fillBox(context, [-textEdge, -57, 2 * textEdge, 2], LABEL_TEXT.color);
    printText(context, price, [textEdge, 48], LABEL_PRICE);
    printText(context, unitPrice, [textEdge, 91], LABEL_DETAIL);
    drawBarcode(context, { x: -textEdge, y: 68, width: 142, height: 26 }, random);
  };
}

export function createMarketSign(sign: MarketSign): DrawLayer {
  const { productName, price, faceName, colors, angle } = sign;
  const style = { faceName, alignment: "center" } as const;
  return (context) => {
    context.translate(TAG_CENTER.x, TAG_CENTER.y);
    context.rotate(angle);
    drawPaper(context, [-215, -120, 430, 240], colors.paper, 8);
    for (const nailX of [-192, 192]) {
      fillCircle(context, [nailX + 1, -96, 7], "#00000050");
      fillCircle(
        context,
        [nailX, -98, 6],
        createGradient(context, [0, -104, 0, -92], ["#e9dcb8", "#7a6130"]),
      );
    }
    printText(context, productName, [0, -54], { ...style, digitHeight: 28, color: colors.name });
    printText(context, price, [0, 82], { ...style, digitHeight: 100, color: colors.price });
  };
}

import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";
import { blurCanvas } from "../drawing/camera-effects";
import type { Random } from "../drawing/random";
import { type Box, fillBox } from "./shapes";

export const VIEW_WIDTH = 780;
export const VIEW_HEIGHT = 1688;
export const VIEW_BOX: Box = [0, 0, VIEW_WIDTH, VIEW_HEIGHT];

/** The center of the Scan screen's framing box, which is about 624×312 pixels of the view. */
export const TAG_CENTER = { x: VIEW_WIDTH / 2, y: Math.round(VIEW_HEIGHT * 0.45) };

/** One layer of a camera view. */
export type DrawLayer = (context: SKRSContext2D, random: Random) => void;

/** Draws an opaque background that is out of focus. */
export function drawDefocused(
  context: SKRSContext2D,
  blurRadius: number,
  drawBackground: (backgroundContext: SKRSContext2D) => void,
): void {
  const background = createCanvas(VIEW_WIDTH, VIEW_HEIGHT);
  drawBackground(background.getContext("2d"));
  context.drawImage(blurCanvas(background, blurRadius), 0, 0);
}

export function drawVignette(context: SKRSContext2D): void {
  const { x, y } = TAG_CENTER;
  const gradient = context.createRadialGradient(x, y, 280, x, y, 1150);
  gradient.addColorStop(0, "#140c0400");
  gradient.addColorStop(1, "#140c0488");
  fillBox(context, VIEW_BOX, gradient);
}

import type { SKRSContext2D } from "@napi-rs/canvas";

export type Paint = SKRSContext2D["fillStyle"];

export type Box = readonly [x: number, y: number, width: number, height: number];

export function fillBox(context: SKRSContext2D, box: Box, paint: Paint, radius = 0): void {
  context.fillStyle = paint;
  context.beginPath();
  context.roundRect(...box, radius);
  context.fill();
}

export function fillCircle(
  context: SKRSContext2D,
  [x, y, radius]: readonly [x: number, y: number, radius: number],
  paint: Paint,
): void {
  fillBox(context, [x - radius, y - radius, 2 * radius, 2 * radius], paint, radius);
}

/** Returns a gradient along `line` with `colors` evenly spaced. */
export function createGradient(
  context: SKRSContext2D,
  line: readonly [startX: number, startY: number, endX: number, endY: number],
  colors: readonly string[],
): Paint {
  const gradient = context.createLinearGradient(...line);
  for (const [index, color] of colors.entries()) {
    gradient.addColorStop(index / (colors.length - 1), color);
  }
  return gradient;
}

/** Fills `box` with `colors` from its top to its bottom. */
export function shadeBox(context: SKRSContext2D, box: Box, colors: readonly string[]): void {
  const [, y, , height] = box;
  fillBox(context, box, createGradient(context, [0, y, 0, y + height], colors));
}

/** Draws the soft shadow of an object `elevation` pixels in front of its background. */
export function drawShadow(context: SKRSContext2D, box: Box, elevation: number, radius = 0): void {
  context.save();
  context.filter = `blur(${elevation}px)`;
  context.translate(elevation / 3, elevation);
  fillBox(context, box, "#00000066", radius);
  context.restore();
}

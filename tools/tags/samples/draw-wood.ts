import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Random } from "../drawing/random";
import { type Box, shadeBox } from "./shapes";

const GRAIN_COLORS = ["#2a160826", "#2a160814", "#e0b07a18"];

export function drawWood(context: SKRSContext2D, box: Box, random: Random): void {
  const [left, top, width, height] = box;
  shadeBox(context, box, ["#86592f", "#734a27", "#58371d"]);
  context.save();
  context.beginPath();
  context.rect(...box);
  context.clip();
  for (let y = top; y < top + height; y += random.getNumber(1, 5)) {
    const bend = 14 * Math.sin(y / 60) + random.getNumber(-4, 4);
    context.strokeStyle = random.pickItem(GRAIN_COLORS);
    context.lineWidth = random.getNumber(1, 4);
    context.beginPath();
    context.moveTo(left, y);
    context.bezierCurveTo(left + width / 3, y + bend, left + width / 2, y - bend, left + width, y);
    context.stroke();
  }
  context.restore();
}

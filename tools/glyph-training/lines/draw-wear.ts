import type { Rectangle } from "@berapa/core/recognition/geometry";
import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Random } from "../../tags/drawing/random";

/** Draws faded print, dropouts, creases and glare, none of which makes a digit small. */
export function drawWear(
  context: SKRSContext2D,
  box: Rectangle,
  background: string,
  random: Random,
): void {
  function drawPatches(patchCount: number, maxWidth: number, maxHeight: number): void {
    for (let patchIndex = 0; patchIndex < patchCount; patchIndex++) {
      const x = box.x + random.getNumber(0, box.width);
      const y = box.y + box.height * random.getNumber(0.25, 0.75);
      const radiusX = maxWidth * random.getNumber(0.2, 0.5);
      const radiusY = maxHeight * random.getNumber(0.2, 0.5);
      context.beginPath();
      context.ellipse(x, y, radiusX, radiusY, random.getNumber(-0.6, 0.6), 0, 2 * Math.PI);
      context.fill();
    }
  }

  context.fillStyle = background;
  if (random.getBoolean(0.25)) {
    context.globalAlpha = random.getNumber(0.25, 0.55);
    drawPatches(box.width / 2, 2, 2);
  }
  if (random.getBoolean(0.15)) {
    context.globalAlpha = random.getNumber(0.6, 1);
    drawPatches(box.width * 12, 0.14, 0.2);
  }
  if (random.getBoolean(0.12)) {
    context.globalAlpha = random.getNumber(0.2, 0.55);
    context.fillRect(box.x, box.y, box.width, box.height);
  }
  if (random.getBoolean(0.2)) {
    context.fillStyle = random.pickItem(["black", "black", "white"]);
    context.globalAlpha = random.getNumber(0.08, 0.3);
    drawPatches(box.width / 2, random.pickItem([0.06, 0.12, 1]), 3);
  }
}

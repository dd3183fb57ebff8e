import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Random } from "../drawing/random";
import {
  type DrawLayer,
  drawDefocused,
  TAG_CENTER,
  VIEW_BOX,
  VIEW_HEIGHT,
  VIEW_WIDTH,
} from "./camera-view";
import { drawWood } from "./draw-wood";
import { type Box, drawShadow, fillBox, fillCircle, shadeBox } from "./shapes";

/** `elongation` is the fruit's length divided by its width. */
export type Fruit = { hueRange: readonly [number, number]; elongation: number };

const PLANK_BOX: Box = [-40, TAG_CENTER.y - 110, VIEW_WIDTH + 80, 220];
const LANTERN_HUES = [8, 28, 40, 44, 178, 205, 340];

/** A pile of fruit behind the plank of a crate. */
export function createFruitStallBackdrop(fruit: Fruit): DrawLayer {
  return (context, random) => {
    drawDefocused(context, 6, (background) => {
      fillBox(background, VIEW_BOX, "#1f1306");
      // Rows nearer to the camera are lower in the view and larger.
      for (let y = 0, radius = 56; y < VIEW_HEIGHT + radius; y += radius * 1.3, radius *= 1.045) {
        const spacing = 1.9 * radius * Math.sqrt(fruit.elongation);
        for (let x = random.getNumber(-spacing, 0); x < VIEW_WIDTH + radius; x += spacing) {
          background.save();
          background.translate(x, y + random.getNumber(-0.3, 0.3) * radius);
          drawFruit(background, fruit, radius * random.getNumber(0.9, 1.05), random);
          background.restore();
        }
      }
    });
    drawPlank(context, random);
  };
}

function drawFruit(context: SKRSContext2D, fruit: Fruit, radius: number, random: Random): void {
  const hue = random.getInteger(...fruit.hueRange);
  const length = radius * fruit.elongation;
  const shading = context.createRadialGradient(
    -radius * 0.3,
    -radius * 0.45,
    0,
    0,
    0,
    length * 1.1,
  );
  shading.addColorStop(0, `hsl(${hue + 8}, 100%, 80%)`);
  shading.addColorStop(0.2, `hsl(${hue + 3}, 96%, 58%)`);
  shading.addColorStop(0.65, `hsl(${hue}, 92%, 45%)`);
  shading.addColorStop(1, `hsl(${hue - 10}, 90%, 19%)`);
  context.shadowColor = "#140800d0";
  context.shadowBlur = radius * 0.7;
  context.fillStyle = shading;
  context.beginPath();
  context.ellipse(0, 0, length, radius, random.getNumber(-0.9, 0.3), 0, 2 * Math.PI);
  context.fill();
  if (random.getBoolean(0.16)) {
    context.fillStyle = `hsl(${random.getInteger(95, 120)}, 52%, 27%)`;
    context.beginPath();
    context.ellipse(
      0,
      -radius * 0.8,
      radius * 0.7,
      radius / 4,
      random.getNumber(-1, 1),
      0,
      2 * Math.PI,
    );
    context.fill();
  }
}

/** Lit mosaic lanterns in a bazaar, behind a wooden beam. */
export function drawBazaarBackdrop(context: SKRSContext2D, random: Random): void {
  drawDefocused(context, 6, (background) => {
    shadeBox(background, VIEW_BOX, ["#21110a", "#4a2611", "#1a0d08"]);
    for (let lightIndex = 0; lightIndex < 110; lightIndex++) {
      const x = random.getNumber(0, VIEW_WIDTH);
      const y = random.getNumber(0, VIEW_HEIGHT);
      const color = `hsla(${random.getInteger(20, 46)}, 100%, 62%, 0.2)`;
      fillCircle(background, [x, y, random.getNumber(14, 40)], color);
    }
    for (const rowY of [1480, 1130, 470, 190]) {
      for (let x = random.getNumber(10, 150); x < VIEW_WIDTH + 60; x += 255) {
        background.save();
        background.translate(x, rowY + random.getNumber(-70, 70));
        drawLantern(background, random.getNumber(72, 104), random);
        background.restore();
      }
    }
  });
  drawPlank(context, random);
}

function drawLantern(context: SKRSContext2D, radius: number, random: Random): void {
  const hue = random.pickItem(LANTERN_HUES);
  const brassColor = "#6b4718";
  const glow = context.createRadialGradient(0, 0, 0, 0, 0, 2 * radius);
  glow.addColorStop(0, "#fff3cf");
  glow.addColorStop(0.25, `hsl(${hue}, 90%, 58%)`);
  glow.addColorStop(0.49, `hsl(${hue}, 85%, 32%)`);
  glow.addColorStop(0.51, `hsla(${hue}, 90%, 50%, 0.22)`);
  glow.addColorStop(1, `hsla(${hue}, 90%, 50%, 0)`);
  fillBox(context, [-3, -VIEW_HEIGHT, 6, VIEW_HEIGHT + 1.4 * radius], brassColor);
  fillCircle(context, [0, 0, 2 * radius], glow);
  fillBox(context, [-0.45 * radius, -1.2 * radius, 0.9 * radius, 0.36 * radius], brassColor, 14);
  fillBox(context, [-0.3 * radius, 0.9 * radius, 0.6 * radius, 0.24 * radius], brassColor, 14);
  for (const [ringRatio, tileCount] of [
    [0.42, 8],
    [0.76, 16],
  ] as const) {
    const tileColor = `hsl(${random.pickItem(LANTERN_HUES)}, 95%, 70%)`;
    for (let tileIndex = 0; tileIndex < tileCount; tileIndex++) {
      context.rotate((2 * Math.PI) / tileCount);
      fillCircle(context, [ringRatio * radius, 0, 0.1 * radius], tileColor);
    }
  }
}

function drawPlank(context: SKRSContext2D, random: Random): void {
  drawShadow(context, PLANK_BOX, 50);
  drawShadow(context, PLANK_BOX, 20);
  drawWood(context, PLANK_BOX, random);
  shadeBox(context, [0, PLANK_BOX[1], VIEW_WIDTH, 10], ["#ffe2b880", "#ffe2b800"]);
}

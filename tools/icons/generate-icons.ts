import { writeFile } from "node:fs/promises";
import { LIGHT_COLORS } from "@berapa/ui/theme/colors";
import { type Canvas, createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

const OUTPUT_DIRECTORY = new URL("../../apps/mobile/assets/icons/", import.meta.url);
const ICON_SIZE = 1024;

const BRAND_COLORS = { frame: LIGHT_COLORS.brandFrame, tag: LIGHT_COLORS.brandTag };
const MONOCHROME_COLORS = { frame: "#ffffff", tag: "#ffffff" };

/** Keeps the logo inside the circle of 66/108 of the width that no Android launcher masks. */
const ADAPTIVE_ICON_SCALE = 0.64;
const SPLASH_CORNER_RADIUS = 230;

type LogoColors = typeof BRAND_COLORS;

// The drawing functions use icon pixels, with the origin at the centre.

function drawFrameCorners(context: SKRSContext2D, color: string): void {
  const [halfSize, lineLength, cornerRadius] = [330, 150, 84];
  context.strokeStyle = color;
  context.lineWidth = 50;
  context.lineCap = "round";
  for (let cornerIndex = 0; cornerIndex < 4; cornerIndex += 1) {
    context.beginPath();
    context.moveTo(halfSize - lineLength, halfSize);
    context.arcTo(halfSize, halfSize, halfSize, halfSize - lineLength, cornerRadius);
    context.lineTo(halfSize, halfSize - lineLength);
    context.stroke();
    context.rotate(Math.PI / 2);
  }
}

function drawTag(context: SKRSContext2D, color: string): void {
  const [left, bodyRight, tip, halfHeight, cornerRadius] = [-232, 126, 274, 148, 42];
  context.rotate(-Math.PI / 4);
  context.fillStyle = color;
  context.beginPath();
  context.moveTo(left, 0);
  context.arcTo(left, -halfHeight, bodyRight, -halfHeight, cornerRadius);
  context.arcTo(bodyRight, -halfHeight, tip, 0, cornerRadius);
  context.arcTo(tip, 0, bodyRight, halfHeight, cornerRadius);
  context.arcTo(bodyRight, halfHeight, left, halfHeight, cornerRadius);
  context.arcTo(left, halfHeight, left, 0, cornerRadius);
  context.fill();

  // The hole and the equals sign are transparent, so that the monochrome icon shows them too.
  context.globalCompositeOperation = "destination-out";
  context.beginPath();
  context.arc(150, 0, 32, 0, 2 * Math.PI);
  context.fill();
  context.translate(-58, 0);
  context.rotate(Math.PI / 4);
  context.beginPath();
  context.roundRect(-84, -58, 168, 40, 20);
  context.roundRect(-84, 18, 168, 40, 20);
  context.fill();
}

function renderLogo(colors: LogoColors, scale: number): Canvas {
  const canvas = createCanvas(ICON_SIZE, ICON_SIZE);
  const context = canvas.getContext("2d");
  context.translate(ICON_SIZE / 2, ICON_SIZE / 2);
  context.scale(scale, scale);
  drawFrameCorners(context, colors.frame);
  drawTag(context, colors.tag);
  return canvas;
}

function renderIcon(cornerRadius: number): Canvas {
  const canvas = createCanvas(ICON_SIZE, ICON_SIZE);
  const context = canvas.getContext("2d");
  context.fillStyle = LIGHT_COLORS.brandBackground;
  context.roundRect(0, 0, ICON_SIZE, ICON_SIZE, cornerRadius);
  context.fill();
  context.drawImage(renderLogo(BRAND_COLORS, 1), 0, 0);
  return canvas;
}

const canvasesByFileName = {
  "icon.png": renderIcon(0),
  "splash.png": renderIcon(SPLASH_CORNER_RADIUS),
  "adaptive-foreground.png": renderLogo(BRAND_COLORS, ADAPTIVE_ICON_SCALE),
  "adaptive-monochrome.png": renderLogo(MONOCHROME_COLORS, ADAPTIVE_ICON_SCALE),
};

for (const [fileName, canvas] of Object.entries(canvasesByFileName)) {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), await canvas.encode("png"));
}

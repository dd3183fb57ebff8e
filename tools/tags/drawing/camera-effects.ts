import { type Canvas, createCanvas } from "@napi-rs/canvas";
import type { Random } from "./random";

export type CameraEffects = {
  /** The standard deviation of the Gaussian blur, in pixels. */
  blurRadius: number;
  /** 1 leaves the brightness unchanged. */
  exposure: number;
  /** The fraction of the brightness that is lost from the left edge to the right edge. */
  lightFalloff: number;
  /** In 8-bit levels. */
  noiseAmplitude: number;
  /** From 0 to 100. */
  jpegQuality: number;
};

/** Returns `scene` as the JPEG that a camera with these defects would take. */
export function capturePhoto(scene: Canvas, effects: CameraEffects, random: Random): Buffer {
  const photo = blurCanvas(scene, effects.blurRadius);
  const context = photo.getContext("2d");
  const image = context.getImageData(0, 0, photo.width, photo.height);
  const { data, width } = image;
  for (let offset = 0; offset < data.length; offset += 4) {
    const horizontalPosition = ((offset / 4) % width) / width;
    const gain = effects.exposure * (1 - effects.lightFalloff * horizontalPosition);
    const noise = random.getNumber(-effects.noiseAmplitude, effects.noiseAmplitude);
    for (let channel = 0; channel < 3; channel++) {
      data[offset + channel] = (data[offset + channel] ?? 0) * gain + noise;
    }
  }
  context.putImageData(image, 0, 0);
  return photo.encodeSync("jpeg", effects.jpegQuality);
}

/** Returns a blurred copy of an opaque canvas. */
export function blurCanvas(source: Canvas, blurRadius: number): Canvas {
  const canvas = createCanvas(source.width, source.height);
  const context = canvas.getContext("2d");
  context.filter = `blur(${blurRadius}px)`;
  context.drawImage(source, 0, 0);
  // The blur makes the edges translucent. Their colors are already correct.
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  const { data } = image;
  for (let alphaOffset = 3; alphaOffset < data.length; alphaOffset += 4) {
    data[alphaOffset] = 255;
  }
  context.filter = "none";
  context.putImageData(image, 0, 0);
  return canvas;
}

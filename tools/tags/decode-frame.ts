import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { createCanvas, loadImage } from "@napi-rs/canvas";

/** Decodes a JPEG or PNG into a frame whose framing box is the whole image. */
export async function decodeFrame(imageBytes: Uint8Array): Promise<Frame> {
  const image = await loadImage(imageBytes);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext("2d");
  // Transparent pixels would otherwise read as black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0);
  const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data);
  return { width, height, pixels, framingBox: { x: 0, y: 0, width, height } };
}

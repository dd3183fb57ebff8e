import type { Rectangle, Size } from "@berapa/core/recognition/geometry";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import type { GetFrameCrop } from "@berapa/mobile/platform/camera/frame-crop";
import type { Photo } from "../camera/still-image";
import { openFileDialog } from "./browser-files";

/** Keeps a photo's data URL well below the quota of localStorage, about 5 MB. */
const MAX_PHOTO_SIDE = 2000;

function drawImageArea(image: ImageBitmap, area: Rectangle, size: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), size);
  const context = canvas.getContext("2d", { alpha: false });
  if (context === null) {
    throw new Error(`Cannot create a ${size.width}x${size.height} canvas context`);
  }
  context.imageSmoothingQuality = "high";
  context.drawImage(image, area.x, area.y, area.width, area.height, 0, 0, size.width, size.height);
  return context;
}

export async function cropImage(imageUri: string, getCrop: GetFrameCrop): Promise<Frame> {
  const response = await fetch(imageUri);
  const image = await createImageBitmap(await response.blob());
  const { sourceRectangle, frameSize, framingBox } = getCrop(image);
  const context = drawImageArea(image, sourceRectangle, frameSize);
  const { data } = context.getImageData(0, 0, frameSize.width, frameSize.height);
  return { ...frameSize, pixels: new Uint8Array(data.buffer), framingBox };
}

export async function pickPhoto(): Promise<Photo | null> {
  const file = await openFileDialog("image/*");
  if (file === null) {
    return null;
  }
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(image.width, image.height));
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  const wholeImage = { x: 0, y: 0, width: image.width, height: image.height };
  return { ...size, uri: drawImageArea(image, wholeImage, size).canvas.toDataURL("image/jpeg") };
}

import type { Frame } from "@berapa/core/recognition/text-recognizer";
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkImage,
  Skia,
} from "@shopify/react-native-skia";
import type { FrameCrop, GetFrameCrop } from "./frame-crop";

function drawFrame(image: SkImage, { sourceRectangle, frameSize, framingBox }: FrameCrop): Frame {
  // A CPU surface needs no GPU context and no readback.
  const surface = Skia.Surface.Make(frameSize.width, frameSize.height);
  if (surface === null) {
    throw new Error(`Cannot create a ${frameSize.width}x${frameSize.height} Skia surface`);
  }
  try {
    const canvas = surface.getCanvas();
    const destinationRectangle = { x: 0, y: 0, ...frameSize };
    canvas.drawImageRectOptions(
      image,
      sourceRectangle,
      destinationRectangle,
      FilterMode.Linear,
      MipmapMode.None,
    );
    const pixels = canvas.readPixels(0, 0, {
      ...frameSize,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!(pixels instanceof Uint8Array)) {
      throw new Error("readPixels returned no RGBA_8888 data");
    }
    return { ...frameSize, pixels, framingBox };
  } finally {
    surface.dispose();
  }
}

/** Decodes, crops and scales a JPEG or PNG in native code. */
export function cropPicture(encodedBytes: Uint8Array, getCrop: GetFrameCrop): Frame {
  const encodedData = Skia.Data.fromBytes(encodedBytes);
  const image = Skia.Image.MakeImageFromEncoded(encodedData);
  try {
    if (image === null) {
      throw new Error(`Cannot decode a picture of ${encodedBytes.length} bytes`);
    }
    return drawFrame(image, getCrop({ width: image.width(), height: image.height() }));
  } finally {
    image?.dispose();
    encodedData.dispose();
  }
}

import type { Rectangle, Size } from "@berapa/core/recognition/geometry";

/** Position of the framing box's centre, as fractions of the preview. */
export const FRAMING_BOX_CENTER = { x: 0.5, y: 0.45 };

const MAX_ZOOM_FACTOR = 4;

export type Photo = Size & { uri: string };

/** An image that stands in for the camera's view. */
export type StillImage = Photo & {
  /** The point shown at FRAMING_BOX_CENTER, as fractions of the image. */
  focusPoint: { x: number; y: number };
  /** Displayed width, relative to the preview's width. */
  scale: number;
};

/** Returns where `image` lies in the preview, in points. `zoom` is from 0 to 1. */
export function getImageBounds(image: StillImage, previewSize: Size, zoom: number): Rectangle {
  const width = previewSize.width * image.scale * MAX_ZOOM_FACTOR ** zoom;
  const height = (width * image.height) / image.width;
  return {
    x: previewSize.width * FRAMING_BOX_CENTER.x - width * image.focusPoint.x,
    y: previewSize.height * FRAMING_BOX_CENTER.y - height * image.focusPoint.y,
    width,
    height,
  };
}

import type { CaptureGeometry } from "@berapa/client/scan/camera";
import type { Rectangle, Size } from "@berapa/core/recognition/geometry";

const FRAME_WIDTH = 640;

/** Margin around the framing box, relative to its width. It shows whether a number is cut off. */
const MARGIN_RATIO = 0.08;

/** How to cut a `Frame` out of a picture. */
export type FrameCrop = {
  /** In picture pixels. */
  sourceRectangle: Rectangle;
  frameSize: Size;
  /** In frame pixels. */
  framingBox: Rectangle;
};

/** Receives the size of the decoded picture, with its EXIF orientation applied. */
export type GetFrameCrop = (pictureSize: Size) => FrameCrop;

/** Returns `rectangle` relative to the top-left corner of `origin`, multiplied by `scale`. */
function mapRectangle(rectangle: Rectangle, origin: Rectangle, scale: number): Rectangle {
  return {
    x: (rectangle.x - origin.x) * scale,
    y: (rectangle.y - origin.y) * scale,
    width: rectangle.width * scale,
    height: rectangle.height * scale,
  };
}

/** Returns the framing box with its margin, limited to what the preview shows. */
function getCaptureArea({ previewSize, framingBox }: CaptureGeometry): Rectangle {
  const margin = framingBox.width * MARGIN_RATIO;
  const x = Math.max(0, framingBox.x - margin);
  const y = Math.max(0, framingBox.y - margin);
  const right = Math.min(previewSize.width, framingBox.x + framingBox.width + margin);
  const bottom = Math.min(previewSize.height, framingBox.y + framingBox.height + margin);
  return { x, y, width: right - x, height: bottom - y };
}

/** `pictureBounds` is where the whole picture lies in the preview, in points. */
export function getFrameCrop(
  pictureSize: Size,
  pictureBounds: Rectangle,
  geometry: CaptureGeometry,
): FrameCrop {
  const captureArea = getCaptureArea(geometry);
  const pictureScale = pictureSize.width / pictureBounds.width;
  const frameScale = FRAME_WIDTH / captureArea.width;
  return {
    sourceRectangle: mapRectangle(captureArea, pictureBounds, pictureScale),
    frameSize: { width: FRAME_WIDTH, height: Math.round(captureArea.height * frameScale) },
    framingBox: mapRectangle(geometry.framingBox, captureArea, frameScale),
  };
}

function isLandscape(size: Size): boolean {
  return size.width > size.height;
}

/**
 * iOS crops the picture to the preview. Android returns the whole sensor image, of which the
 * preview shows the centre. Cover scaling describes both.
 */
export function getCameraFrameCrop(pictureSize: Size, geometry: CaptureGeometry): FrameCrop {
  const { previewSize } = geometry;
  // The expo-camera patch keeps the picture in the preview's orientation. In a rotated picture,
  // the crop could contain a neighbouring price.
  if (isLandscape(pictureSize) && !isLandscape(previewSize)) {
    throw new RangeError(
      `pictureSize ${pictureSize.width}x${pictureSize.height} is rotated relative to the preview`,
    );
  }
  return getFrameCrop(pictureSize, getCoverBounds(pictureSize, previewSize), geometry);
}

/** Returns the bounds of a centred picture that is scaled to cover the preview. */
export function getCoverBounds(pictureSize: Size, previewSize: Size): Rectangle {
  const scale = Math.max(
    previewSize.width / pictureSize.width,
    previewSize.height / pictureSize.height,
  );
  const width = pictureSize.width * scale;
  const height = pictureSize.height * scale;
  return {
    x: (previewSize.width - width) / 2,
    y: (previewSize.height - height) / 2,
    width,
    height,
  };
}

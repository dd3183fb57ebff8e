import type { Rectangle, Size } from "@berapa/core/recognition/geometry";

const BOX_WIDTH_RATIO = 0.8;
const BOX_ASPECT_RATIO = 2;
const BOX_CENTER_Y_RATIO = 0.45;
/** Leaves room for the controls in a wide window, such as a tablet's or a split screen. */
const MAX_BOX_HEIGHT_RATIO = 0.3;

export function calculateFramingBox(previewSize: Size): Rectangle {
  const height = Math.min(
    (previewSize.width * BOX_WIDTH_RATIO) / BOX_ASPECT_RATIO,
    previewSize.height * MAX_BOX_HEIGHT_RATIO,
  );
  const width = height * BOX_ASPECT_RATIO;
  return {
    x: (previewSize.width - width) / 2,
    y: previewSize.height * BOX_CENTER_Y_RATIO - height / 2,
    width,
    height,
  };
}

import {
  type Bounds,
  containsX,
  containsY,
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  mapBounds,
} from "../image/bounds";
import { findComponents, type GrayImage } from "../image/find-components";
import { FOREGROUND_THRESHOLD } from "./extract-foreground";

const FAINT_THRESHOLD = 0.27;
const MIN_GLYPH_AREA = 4;

// Fractions of the height of the digits.
const MAX_SMALL_GLYPH_HEIGHT = 0.6;
const MAX_FRAGMENT_HEIGHT = 0.75;

/**
 * Returns the bounds of the shapes in `foreground`. Small glyphs have thin, pale strokes, so they
 * are taken at a lower threshold. Faded or dot-matrix digits in `digitBounds` fall into fragments,
 * which join at half resolution.
 */
export function findGlyphs(foreground: GrayImage, digitBounds: Bounds): Bounds[] {
  const digitHeight = getHeight(digitBounds);
  const solidShapes = findShapes(foreground, FOREGROUND_THRESHOLD);
  const wholeDigits = solidShapes.filter(
    (shape) => getHeight(shape) > MAX_FRAGMENT_HEIGHT * digitHeight,
  );

  const smallShapes = findShapes(foreground, FAINT_THRESHOLD).filter(
    (shape) => getHeight(shape) <= MAX_SMALL_GLYPH_HEIGHT * digitHeight,
  );
  const joinedDigits = findShapes(halveResolution(foreground), FAINT_THRESHOLD)
    .map((shape) => mapBounds(shape, (coordinate) => 2 * coordinate))
    .filter(
      (shape) =>
        getHeight(shape) > MAX_FRAGMENT_HEIGHT * digitHeight &&
        getHorizontalGap(shape, digitBounds) <= 0,
    )
    .filter((shape) => !wholeDigits.some((digit) => isCenterInside(digit, shape)));

  return replaceParts(replaceParts(solidShapes, smallShapes), joinedDigits);
}

/** A shape that spans every row is the surroundings of the label. */
function findShapes(image: GrayImage, threshold: number): Bounds[] {
  return findComponents(image, threshold).filter(
    (component) => component.area >= MIN_GLYPH_AREA && getHeight(component) < image.height,
  );
}

function replaceParts(shapes: readonly Bounds[], wholeShapes: readonly Bounds[]): Bounds[] {
  const isPart = (shape: Bounds): boolean =>
    wholeShapes.some(
      (whole) => isCenterInside(shape, whole) && getHeight(shape) <= getHeight(whole),
    );
  return [...shapes.filter((shape) => !isPart(shape)), ...wholeShapes];
}

function isCenterInside(inner: Bounds, outer: Bounds): boolean {
  return containsX(outer, getCenterX(inner)) && containsY(outer, getCenterY(inner));
}

function halveResolution({ values, width, height }: GrayImage): GrayImage {
  const [halfWidth, halfHeight] = [Math.floor(width / 2), Math.floor(height / 2)];
  const halfValues = new Float32Array(halfWidth * halfHeight);
  for (let y = 0; y < halfHeight; y++) {
    for (let x = 0; x < halfWidth; x++) {
      const index = 2 * (y * width + x);
      const topSum = (values[index] ?? 0) + (values[index + 1] ?? 0);
      const bottomSum = (values[index + width] ?? 0) + (values[index + width + 1] ?? 0);
      halfValues[y * halfWidth + x] = (topSum + bottomSum) / 4;
    }
  }
  return { width: halfWidth, height: halfHeight, values: halfValues };
}

import type { Frame } from "@berapa/core/recognition/text-recognizer";
import {
  type Bounds,
  containsY,
  expandBounds,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getWidth,
  intersectBounds,
  isInside,
  mapBounds,
  uniteBounds,
} from "../image/bounds";
import { createSubregion, getOwnBounds, type Region } from "../image/region";
import { sampleRegion } from "../image/sample-region";
import { getMedian } from "../image/statistics";
import { getFullSizeDigits, type Reading } from "../recognition/line-character";
import { extractForeground } from "./extract-foreground";
import { findGlyphs } from "./find-glyphs";
import { findTextRows } from "./find-text-rows";
import type { NumberLayout } from "./number-layout";

/** The height in patch pixels of the line's region. */
const SCALED_REGION_HEIGHT = 48;

// Around the centers of the digits, in heights of the region.
const PATCH_MARGINS = { x: 1.6, y: 0.25 };
const ROW_SEARCH_MARGINS = { x: 0.25, y: 0 };
const SINGLE_DIGIT_ROW_SEARCH_MARGINS = { x: 0.45, y: 0 };

// In heights of the number's rows.
const MIN_NUMBER_MARGINS = { x: 0.2, y: 0 };
const MAX_NUMBER_MARGINS = { x: 0.7, y: 0.08 };
const MAX_TALL_DIGIT_MARGINS = { x: 0.8, y: 0.5 };
const MIN_DIGIT_HEIGHT = 0.7;
const MAX_DIGIT_HEIGHT = 1.25;
const MAX_GLYPH_HEIGHT = 1.5;
const DIGIT_POSITION_TOLERANCE = 0.05;

/**
 * Measures a number from the pixels. The detector's region is too loose to compare sizes by, and
 * the recognition model gives only an approximate x for each of `characters`.
 */
export function measureNumber(frame: Frame, region: Region, characters: Reading): NumberLayout {
  const digits = getFullSizeDigits(characters);
  const digitSpan = uniteBounds(
    digits.map(({ x }) => ({ ...getOwnBounds(region), left: x, right: x })),
  );
  const patchBounds = expandBounds(digitSpan, PATCH_MARGINS);
  const { toPatch, toLocal } = createPatchMapping(
    patchBounds,
    SCALED_REGION_HEIGHT / region.height,
  );

  const { right: width, bottom: height } = toPatch(patchBounds);
  const image = sampleRegion(frame, createSubregion(region, patchBounds), { width, height });
  const searchMargins = digits.length === 1 ? SINGLE_DIGIT_ROW_SEARCH_MARGINS : ROW_SEARCH_MARGINS;
  const textRows = findTextRows(image, toPatch(expandBounds(digitSpan, searchMargins)));
  const foreground = extractForeground(image, textRows);

  const estimatedRows = { ...toLocal(textRows), left: digitSpan.left, right: digitSpan.right };
  const allGlyphs = findGlyphs(foreground, toPatch(estimatedRows)).map(toLocal);
  const rows = extendRows(estimatedRows, allGlyphs);
  const glyphs = allGlyphs
    .filter((glyph) => isOnRows(glyph, rows))
    .sort((first, second) => first.left - second.left);
  const { bounds, digitHeight } = measureDigits(rows, glyphs);
  return {
    characters,
    bounds,
    digitHeight,
    glyphs,
    patch: { ...foreground, digitBounds: toPatch(bounds) },
  };
}

type PatchMapping = Record<"toPatch" | "toLocal", (bounds: Bounds) => Bounds>;

function createPatchMapping({ left, top }: Bounds, scale: number): PatchMapping {
  return {
    toPatch: (bounds) =>
      mapBounds(
        bounds,
        (x) => Math.round((x - left) * scale),
        (y) => Math.round((y - top) * scale),
      ),
    toLocal: (bounds) =>
      mapBounds(
        bounds,
        (x) => x / scale + left,
        (y) => y / scale + top,
      ),
  };
}

/** A region that is fitted to raised cents covers only part of the taller digits before them. */
function extendRows(rows: Bounds, glyphs: readonly Bounds[]): Bounds {
  const limits = expandBounds(rows, MAX_TALL_DIGIT_MARGINS);
  const tallDigits = glyphs.filter(
    (glyph) =>
      getHorizontalGap(glyph, rows) <= 0 &&
      getHeight(glyph) > MAX_DIGIT_HEIGHT * getHeight(rows) &&
      getWidth(glyph) < getHeight(glyph) &&
      isInside(glyph, limits),
  );
  const { top, bottom } = uniteBounds([rows, ...tallDigits]);
  return { ...rows, top, bottom };
}

function isOnRows(glyph: Bounds, rows: Bounds): boolean {
  return (
    containsY(expandBounds(rows, MAX_NUMBER_MARGINS), getCenterY(glyph)) &&
    getHeight(glyph) <= MAX_GLYPH_HEIGHT * getHeight(rows)
  );
}

/** `rows` alone decides where no digit is a separate shape, as on a patterned background. */
function measureDigits(
  rows: Bounds,
  glyphs: readonly Bounds[],
): Pick<NumberLayout, "bounds" | "digitHeight"> {
  const rowHeight = getHeight(rows);
  const digitGlyphs = glyphs.filter(
    (glyph) =>
      getHeight(glyph) >= MIN_DIGIT_HEIGHT * rowHeight &&
      getHeight(glyph) <= MAX_DIGIT_HEIGHT * rowHeight &&
      getHorizontalGap(glyph, rows) <= DIGIT_POSITION_TOLERANCE * rowHeight,
  );
  const glyphBounds = uniteBounds([expandBounds(rows, MIN_NUMBER_MARGINS), ...digitGlyphs]);
  return {
    bounds: intersectBounds(glyphBounds, expandBounds(rows, MAX_NUMBER_MARGINS)),
    digitHeight: digitGlyphs.length > 0 ? getMedian(digitGlyphs.map(getHeight)) : rowHeight,
  };
}

import { GLYPH_CLASSES, type GlyphClass } from "@berapa/ocr/glyphs/glyph-classes";
import type { Glyph } from "../../tags/drawing/text-layout";
import type { LabelledSpan } from "./line-spans";

/** The label of a time step that is excluded from the loss. */
export const IGNORED_LABEL = -1;

/** A step is ignored when the class changes within this fraction of a step from its center. */
const EDGE_TOLERANCE = 0.25;

/** `left` and `stepWidth` are in the units of the glyphs. */
export type StepGrid = { left: number; stepWidth: number; stepCount: number };

/** Returns an index into GLYPH_CLASSES, or IGNORED_LABEL, for each time step. */
export function labelSteps(glyphs: readonly Glyph<LabelledSpan>[], grid: StepGrid): number[] {
  return Array.from({ length: grid.stepCount }, (_, stepIndex) => {
    const center = grid.left + (stepIndex + 0.5) * grid.stepWidth;
    const glyphClass = getStepClass(glyphs, center, grid.stepWidth);
    return glyphClass === null ? IGNORED_LABEL : GLYPH_CLASSES.indexOf(glyphClass);
  });
}

function getStepClass(
  glyphs: readonly Glyph<LabelledSpan>[],
  center: number,
  stepWidth: number,
): GlyphClass | null {
  // A glyph that is narrower than a step still labels the step that contains its center.
  const centeredGlyph = glyphs.find(
    (glyph) =>
      getGlyphClass(glyph) !== "other" &&
      Math.abs((glyph.left + glyph.right) / 2 - center) <= stepWidth / 2,
  );
  if (centeredGlyph) {
    return getGlyphClass(centeredGlyph);
  }
  const leftClass = getClassAt(glyphs, center - EDGE_TOLERANCE * stepWidth);
  const rightClass = getClassAt(glyphs, center + EDGE_TOLERANCE * stepWidth);
  return leftClass === rightClass ? leftClass : null;
}

function getClassAt(glyphs: readonly Glyph<LabelledSpan>[], x: number): GlyphClass | null {
  const glyph = glyphs.find(({ left, right }) => left <= x && x < right);
  return glyph ? getGlyphClass(glyph) : "other";
}

function getGlyphClass({ text, span }: Glyph<LabelledSpan>): GlyphClass | null {
  return text === "." || text === "," ? "other" : span.glyphClass;
}

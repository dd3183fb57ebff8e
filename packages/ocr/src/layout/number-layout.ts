import type { Bounds } from "../image/bounds";
import type { GrayImage } from "../image/find-components";
import type { Reading } from "../recognition/line-character";

/**
 * A number and its surroundings, upright and at a fixed scale, from 0 on the background to about
 * 1 on the text. `digitBounds` is in the pixels of the patch.
 */
export type NumberPatch = GrayImage & { digitBounds: Bounds };

/** A number as measured from the pixels, in the local coordinates of its line's region. */
export type NumberLayout = {
  /** Its digits and the separators between them. */
  characters: Reading;
  /** Of the full-size digits. */
  bounds: Bounds;
  digitHeight: number;
  /** The shapes on the number's rows, in and around it, from left to right. */
  glyphs: Bounds[];
  patch: NumberPatch;
};

import type { PriceExpression } from "../price-parsing/price-expression";
import type { Rectangle } from "../recognition/geometry";
import type { TextCharacter, TextLine } from "../recognition/text-recognizer";
import type { PriceReading } from "./price-reading";

/** A number in the framing box that may be the price. */
export type PriceCandidate = {
  line: TextLine;
  expression: PriceExpression;
  digits: TextCharacter[];
  /** The bounding box of `digits`. */
  box: Rectangle;
  /** From the text alone: confidence and image defects are checked after the selection. */
  reading: PriceReading;
};

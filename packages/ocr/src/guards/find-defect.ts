import type { Rectangle, Size } from "@berapa/core/recognition/geometry";
import type { CharacterDefect } from "@berapa/core/recognition/text-recognizer";
import type { Region } from "../image/region";
import type { NumberLayout } from "../layout/number-layout";
import { hasUndersizedDigit } from "./has-undersized-digit";
import { isBlurred } from "./is-blurred";
import { isCutOff } from "./is-cut-off";
import { isStruckThrough } from "./is-struck-through";

export function findDefect(
  frameSize: Size,
  region: Region,
  layout: NumberLayout,
): CharacterDefect | null {
  if (isCutOff(frameSize, region, layout)) {
    return "cutOff";
  }
  if (isBlurred(layout)) {
    return "blurred";
  }
  if (isStruckThrough(layout.patch)) {
    return "struckThrough";
  }
  return hasUndersizedDigit(layout) ? "partlyRead" : null;
}

/** A word at the edge of the frame may be the remainder of another word: the "TL" of "TTL". */
export function findLetterDefect(
  frameSize: Size,
  { x, y, width, height }: Rectangle,
): CharacterDefect | null {
  const horizontalDistance = Math.min(x, frameSize.width - x - width);
  const verticalDistance = Math.min(y, frameSize.height - y - height);
  return horizontalDistance < width || verticalDistance < width / 2 ? "cutOff" : null;
}

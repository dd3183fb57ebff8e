import type { Size } from "@berapa/core/recognition/geometry";
import type { CharacterDefect } from "@berapa/core/recognition/text-recognizer";
import type { Region } from "../image/region";
import type { NumberLayout } from "../layout/number-layout";
import { hasOversizedCents } from "./has-oversized-cents";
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
  return hasUndersizedDigit(layout) || hasOversizedCents(layout) ? "partlyRead" : null;
}

import type { Size } from "@berapa/core/recognition/geometry";
import type { CharacterDefect } from "@berapa/core/recognition/text-recognizer";
import type { Region } from "../image/region";
import type { NumberLayout } from "../layout/number-layout";
import type { Reading } from "../recognition/line-character";
import { hasOversizedCents } from "./has-oversized-cents";
import { hasSkippedDigit } from "./has-skipped-digit";
import { hasUndersizedDigit } from "./has-undersized-digit";
import { isBlurred } from "./is-blurred";
import { isCutOff } from "./is-cut-off";
import { isStruckThrough } from "./is-struck-through";

export function findDefect(
  frameSize: Size,
  region: Region,
  reading: Reading,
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
  const isPartlyRead =
    hasUndersizedDigit(layout) || hasOversizedCents(layout) || hasSkippedDigit(reading, layout);
  return isPartlyRead ? "partlyRead" : null;
}

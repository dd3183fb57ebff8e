import type { Rectangle } from "@berapa/core/recognition/geometry";
import type { TextCharacter, TextLine } from "@berapa/core/recognition/text-recognizer";
import { findDefect } from "../guards/find-defect";
import { isNearEdge } from "../guards/is-near-edge";
import { getCenterY } from "../image/bounds";
import { getBoundingBox, type Region, toFramePoint } from "../image/region";
import type { NumberLayout } from "../layout/number-layout";
import { getText, type Reading } from "../recognition/line-character";
import type { LineSource } from "../recognition/read-characters";

/** For characters that are not measured: their share of the region's height. */
const TYPICAL_TEXT_HEIGHT = 0.65;
const TYPICAL_ASPECT_RATIO = 0.6;

/** Gives each digit the measured position, height and defect of its number, in frame pixels. */
export function buildTextLine(
  { frame, region }: LineSource,
  reading: Reading,
  layouts: readonly NumberLayout[],
): TextLine {
  const numbers = layouts.map((layout) => ({
    layout,
    defect: findDefect(frame, region, reading, layout),
  }));
  const characters = reading.map(({ x, ...character }): TextCharacter => {
    const number = numbers.find(({ layout }) => layout.characters.some((other) => other.x === x));
    const box = getCharacterBox(region, x, number?.layout);
    if (number === undefined) {
      return { ...character, box, defect: isNearEdge(frame, box) ? "cutOff" : character.defect };
    }
    return { ...character, box, defect: number.defect ?? character.defect };
  });
  return {
    text: getText(reading),
    box: getBoundingBox(region),
    confidence: Math.min(1, ...reading.map(({ confidence }) => confidence)),
    characters,
  };
}

function getCharacterBox(region: Region, x: number, layout: NumberLayout | undefined): Rectangle {
  const center = toFramePoint(region, { x, y: layout ? getCenterY(layout.bounds) : 0 });
  const height = layout?.digitHeight ?? TYPICAL_TEXT_HEIGHT * region.height;
  const width = TYPICAL_ASPECT_RATIO * height;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

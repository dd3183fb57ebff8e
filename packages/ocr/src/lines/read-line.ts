import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { MIN_DIGIT_CONFIDENCE } from "@berapa/core/price-selection/select-price";
import type { TextLine } from "@berapa/core/recognition/text-recognizer";
import { SIGN_CLASSES } from "../glyphs/glyph-classes";
import { followsTallerDigit } from "../guards/follows-taller-digit";
import { isStrayDigit } from "../guards/is-stray-digit";
import { containsX } from "../image/bounds";
import { getOwnBounds, type Region } from "../image/region";
import { measureNumber } from "../layout/measure-number";
import type { NumberLayout } from "../layout/number-layout";
import {
  clearConfidence,
  findNumbers,
  getFullSizeDigits,
  getText,
  type LineCharacter,
  type Reading,
  setDefect,
} from "../recognition/line-character";
import { type Crop, type LineSource, readCharacters } from "../recognition/read-characters";
import { buildTextLine } from "./build-text-line";
import { findPrices } from "./find-prices";
import { markUnreadGaps } from "./mark-unread-gaps";
import { normalizeReading } from "./normalize-reading";
import { refineDraft } from "./refine-draft";

const DRAFT_CROP: Crop = { margins: { x: 0, y: 0 }, stretch: 1 };
const MAX_GARBLED_PRICE_LENGTH = 8;

/** Reads one detected line. A line that may hold a price is then measured and read again. */
export async function readLine(
  source: LineSource,
  otherRegions: readonly Region[],
): Promise<TextLine> {
  const { frame, region } = source;
  const draft = normalizeReading(await readCharacters(source, getOwnBounds(region), DRAFT_CROP));
  const draftNumbers = mayHoldPrice(draft) ? findNumbers(draft) : [];
  const layout = findMaximum(
    draftNumbers.map((number) => measureNumber(frame, region, number)),
    getProminence,
  );
  if (layout === undefined) {
    return buildTextLine(source, draft.map(clearSignConfidence), []);
  }

  const reading = await refineDraft(source, draft, layout, otherRegions);
  const layouts = findNumbers(reading).map((characters) =>
    isSameNumber(characters, layout)
      ? { ...layout, characters }
      : measureNumber(frame, region, characters),
  );
  const [firstLayout = layout] = layouts;
  if (
    isStrayDigit(reading, firstLayout) ||
    (await followsTallerDigit(source, reading, firstLayout))
  ) {
    return buildTextLine(source, setDefect(reading, "partlyRead"), layouts);
  }
  return buildTextLine(source, markUnreadGaps(reading, layouts), layouts);
}

/** A short, uncertain line may be a price that a poor crop garbled, such as "B16:15". */
function mayHoldPrice(draft: Reading): boolean {
  const isUncertain = draft.some(
    ({ text, confidence, defect }) =>
      defect !== null || (text !== " " && confidence < MIN_DIGIT_CONFIDENCE),
  );
  return findPrices(draft).length > 0 || (isUncertain && draft.length <= MAX_GARBLED_PRICE_LENGTH);
}

/** A lone digit counts half: it is often a quantity, or a fragment of the cents. */
function getProminence({ characters, digitHeight }: NumberLayout): number {
  return characters.length === 1 ? digitHeight / 2 : digitHeight;
}

/** The glyph classifier sees signs in clutter, so a sign that was read only once is not trusted. */
function clearSignConfidence(character: LineCharacter): LineCharacter {
  return SIGN_CLASSES.some((sign) => sign.includes(character.text))
    ? clearConfidence(character)
    : character;
}

function isSameNumber(characters: Reading, layout: NumberLayout): boolean {
  const digits = getFullSizeDigits(characters);
  return (
    getText(digits) === getText(getFullSizeDigits(layout.characters)) &&
    digits.every(({ x }) => containsX(layout.bounds, x))
  );
}

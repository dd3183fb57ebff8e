import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { MIN_DIGIT_CONFIDENCE } from "@berapa/core/price-selection/select-price";
import type { TextLine } from "@berapa/core/recognition/text-recognizer";
import { SIGN_CLASSES } from "../glyphs/glyph-classes";
import { followsTallerDigit } from "../guards/follows-taller-digit";
import { type Bounds, containsX, expandBounds, uniteBounds } from "../image/bounds";
import { getCorners, getLocalBounds, getOwnBounds, type Region } from "../image/region";
import { findAdjoiningGlyphs } from "../layout/find-adjoining-glyphs";
import { findSuffixBounds } from "../layout/find-suffix-bounds";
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
import { applySuffixes } from "./apply-suffixes";
import { buildTextLine } from "./build-text-line";
import { confirmReading } from "./confirm-reading";
import { findPrices } from "./find-prices";
import { markUnreadGaps } from "./mark-unread-gaps";
import { normalizeReading } from "./normalize-reading";
import { readSuffixes } from "./read-suffixes";

const DRAFT_CROP: Crop = { margins: { x: 0, y: 0 }, stretch: 1 };
const DRAFT_SUFFIX_CROP: Crop = { margins: { x: 0, y: 0.18 }, stretch: 1 };

/** The crops differ so that a misreading is unlikely to repeat. */
const CONFIRMATION_CROPS: Crop[] = [
  { margins: { x: 0.2, y: 0.25 }, stretch: 1 },
  { margins: { x: 0.15, y: 0.15 }, stretch: 1.2 },
  { margins: { x: 0.3, y: 0.35 }, stretch: 1.5 },
];

/** The blank that the detector leaves at each end of a line. */
const REGION_INSET = { x: -0.2, y: 0 };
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
  if (layouts[0] && (await followsTallerDigit(source, reading, layouts[0]))) {
    return buildTextLine(source, setDefect(reading, "partlyRead"), layouts);
  }
  return buildTextLine(source, markUnreadGaps(reading, layouts), layouts);
}

/** Reads the small text beside the number, and the whole line in crops that fit its digits. */
async function refineDraft(
  source: LineSource,
  draft: Reading,
  layout: NumberLayout,
  otherRegions: readonly Region[],
): Promise<Reading> {
  const { region } = source;
  const neighborBounds = otherRegions.map((other) =>
    getLocalBounds(region, getCorners({ ...other, angle: region.angle })),
  );
  const candidateBounds = findSuffixBounds(layout, neighborBounds);
  const draftSuffixes = await readSuffixes(source, layout, candidateBounds, DRAFT_SUFFIX_CROP);
  const suffixBounds = draftSuffixes.map(({ bounds }) => bounds);
  const lineBounds = findLineBounds(region, layout);

  async function readAgain(crop: Crop): Promise<Reading> {
    const line = await readCharacters(source, lineBounds, crop);
    const suffixes = await readSuffixes(source, layout, suffixBounds, crop);
    return normalizeReading(applySuffixes(line, suffixes));
  }

  const readers = CONFIRMATION_CROPS.map((crop) => () => readAgain(crop));
  return confirmReading(normalizeReading(applySuffixes(draft, draftSuffixes)), readers);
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

/** The number's rows, across `region` and any adjoining glyphs that the detector left out. */
function findLineBounds(region: Region, layout: NumberLayout): Bounds {
  const detectedBounds = expandBounds(getOwnBounds(region), REGION_INSET);
  const { left, right } = uniteBounds([
    detectedBounds,
    layout.bounds,
    ...findAdjoiningGlyphs(layout),
  ]);
  return { ...layout.bounds, left, right };
}

function isSameNumber(characters: Reading, layout: NumberLayout): boolean {
  const digits = getFullSizeDigits(characters);
  return (
    getText(digits) === getText(getFullSizeDigits(layout.characters)) &&
    digits.every(({ x }) => containsX(layout.bounds, x))
  );
}

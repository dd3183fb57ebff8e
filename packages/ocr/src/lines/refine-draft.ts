import { type Bounds, expandBounds, uniteBounds } from "../image/bounds";
import { getCorners, getLocalBounds, getOwnBounds, type Region } from "../image/region";
import { findAdjoiningGlyphs } from "../layout/find-adjoining-glyphs";
import { findSuffixBounds } from "../layout/find-suffix-bounds";
import type { NumberLayout } from "../layout/number-layout";
import { isDigit, type Reading } from "../recognition/line-character";
import { type Crop, type LineSource, readCharacters } from "../recognition/read-characters";
import { applySuffixes } from "./apply-suffixes";
import { confirmReading } from "./confirm-reading";
import { normalizeReading } from "./normalize-reading";
import { readSuffixes } from "./read-suffixes";

const DRAFT_SUFFIX_CROP: Crop = { margins: { x: 0, y: 0.18 }, stretch: 1 };

/** The crops differ so that a misreading is unlikely to repeat. */
const CONFIRMATION_CROPS: Crop[] = [
  { margins: { x: 0.2, y: 0.25 }, stretch: 1 },
  { margins: { x: 0.15, y: 0.18 }, stretch: 1.25 },
  { margins: { x: 0.3, y: 0.45 }, stretch: 1.5 },
];

/** The blank that the detector leaves at each end of a line. */
const REGION_INSET = { x: -0.2, y: 0 };
/** Between the centers of two characters in different columns, in digit heights. */
const MIN_COLUMN_DISTANCE = 2;

/** Reads the small text beside the number, and the line again in crops that fit its digits. */
export async function refineDraft(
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
  const label = findLabel(draft, layout);
  const lineBounds = findLineBounds(region, layout, label);

  async function readAgain(crop: Crop): Promise<Reading> {
    const line = [...label, ...(await readCharacters(source, lineBounds, crop))];
    const suffixes = await readSuffixes(source, layout, suffixBounds, crop);
    return normalizeReading(applySuffixes(line, suffixes));
  }

  const readers = CONFIRMATION_CROPS.map((crop) => () => readAgain(crop));
  return confirmReading(normalizeReading(applySuffixes(draft, draftSuffixes)), readers);
}

/**
 * The words in a column before the price, followed by a space in the middle of the gap. They are
 * not read again: after letters, the model tends to read 1 and 0 as I and O.
 */
function findLabel(draft: Reading, { digitHeight }: NumberLayout): Reading {
  const characters = draft.filter(({ text }) => text !== " ");
  for (const [index, character] of characters.entries()) {
    const next = characters[index + 1];
    if (next === undefined || isDigit(character)) {
      break;
    }
    if (next.x - character.x >= MIN_COLUMN_DISTANCE * digitHeight) {
      const space = { ...character, text: " ", x: (character.x + next.x) / 2 };
      return [...draft.filter(({ x }) => x <= character.x), space];
    }
  }
  return [];
}

/** The number's rows after `label`, with any adjoining glyphs that the detector left out. */
function findLineBounds(region: Region, layout: NumberLayout, label: Reading): Bounds {
  const regionBounds = expandBounds(getOwnBounds(region), REGION_INSET);
  const textBounds = { ...regionBounds, left: label.at(-1)?.x ?? regionBounds.left };
  const { left, right } = uniteBounds([textBounds, layout.bounds, ...findAdjoiningGlyphs(layout)]);
  return { ...layout.bounds, left, right };
}

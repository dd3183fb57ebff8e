import { getParserText } from "@berapa/core/price-parsing/parser-text";
import { expandBounds } from "../image/bounds";
import type { NumberLayout } from "../layout/number-layout";
import { getText, isDigit, type Reading } from "../recognition/line-character";
import { type Crop, type LineSource, readCharacters } from "../recognition/read-characters";

const LEADING_SHORT_NUMBER = /^[.,]?\d{2,3}\D*$/;
const LOOKALIKE_WITH_CENTS = /[OIl][⁰¹²³⁴-⁹]{2}/;

/** In digit heights: room for digits up to 2.5 times as tall, aligned at the top or the bottom. */
const SURROUNDINGS = { x: 2.5, y: 1.2 };
const CROP: Crop = { margins: { x: 0.1, y: 0 }, stretch: 1.2 };
const MIN_TALLER_DIGIT_CONFIDENCE = 0.85;

/** True when `line` is only the cents of a price whose taller digits the detector missed. */
export async function followsTallerDigit(
  source: LineSource,
  line: Reading,
  { bounds }: NumberLayout,
): Promise<boolean> {
  if (!LEADING_SHORT_NUMBER.test(getText(line)) || line.some(({ isSmall }) => isSmall)) {
    return false;
  }
  const surroundings = { ...expandBounds(bounds, SURROUNDINGS), right: bounds.right };
  const reading = await readCharacters(source, surroundings, CROP);
  if (LOOKALIKE_WITH_CENTS.test(getParserText(reading))) {
    return true;
  }
  const [first, ...rest] = reading.filter(isDigit);
  if (
    first === undefined ||
    first.x >= bounds.left ||
    first.confidence < MIN_TALLER_DIGIT_CONFIDENCE
  ) {
    return false;
  }
  // At this scale the cents themselves are either read again or skipped.
  return rest.length === 0 || getText(rest) === getText(line.filter(isDigit));
}

import {
  findMatches,
  getText,
  type LineCharacter,
  type Reading,
  SEPARATED_GROUP,
  setDefect,
} from "../recognition/line-character";

/** In a monospaced font, the model reads the blank around a separator as a space: "60, 700". */
const SPACE_BESIDE_SEPARATOR = /(?<=\d[.,，]) (?=\d)|(?<=\d) (?=[.,，]\d)/g;
/** Unreadable raised cents come out as a degree sign or a quotation mark: "29°". */
const RAISED_MARK = /(?<=\d)[°"”]/g;
/** The sign has absorbed a digit: "₹.50" for ₹1.50. Only dollar prices are printed this way. */
const SIGN_BEFORE_SEPARATOR = /(?<!\d)(?!\$)\p{Sc}[.,]\d/u;
const LEADING_GROUP = /(?<!\d\D{0,2})\d+/g;

/** Removes the artefacts of the models that would change how `reading` is parsed. */
export function normalizeReading(reading: Reading): Reading {
  const unspacedReading = removeMatches(reading, SPACE_BESIDE_SEPARATOR);
  const normalizedReading = normalizeSmallDigits(replaceRaisedMarks(unspacedReading));
  return SIGN_BEFORE_SEPARATOR.test(getText(reading))
    ? setDefect(normalizedReading, "partlyRead")
    : normalizedReading;
}

function isSmallGroup(group: Reading): boolean {
  return group.length > 1 && group.every(({ isSmall }) => isSmall);
}

function removeMatches(reading: Reading, pattern: RegExp): Reading {
  const matchedCharacters = findMatches(reading, pattern).flat();
  return reading.filter((character) => !matchedCharacters.includes(character));
}

function replaceRaisedMarks(reading: Reading): Reading {
  const markIndices = findMatches(reading, RAISED_MARK)
    .flat()
    .map((mark) => reading.indexOf(mark));
  const markedReading = reading.map(
    (character, index): LineCharacter =>
      markIndices.includes(index + 1) ? { ...character, defect: "partlyRead" } : character,
  );
  return removeMatches(markedReading, RAISED_MARK);
}

/**
 * A lone small digit at the start of a number or after a separator is a classifier error. A number
 * with only small digits is the cents of a price whose full-size digits were not read.
 */
function normalizeSmallDigits(reading: Reading): Reading {
  const groupsStartingSmall = findMatches(reading, LEADING_GROUP).filter(
    ([first]) => first?.isSmall,
  );
  const fullSizeDigits = [
    ...findMatches(reading, SEPARATED_GROUP).filter((group) => !isSmallGroup(group)),
    ...groupsStartingSmall,
  ].flat();
  const detachedCents = groupsStartingSmall.filter(isSmallGroup).flat();
  return reading.map((character) => ({
    ...character,
    isSmall: character.isSmall && !fullSizeDigits.includes(character),
    defect: detachedCents.includes(character) ? "partlyRead" : character.defect,
  }));
}

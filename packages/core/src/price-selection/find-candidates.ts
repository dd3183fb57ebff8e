import { MAX_AMOUNT } from "../money/money";
import { computeAmount } from "../price-parsing/compute-amount";
import type { CurrencyMark } from "../price-parsing/currency-marks";
import { normalizePriceText } from "../price-parsing/normalize-price-text";
import { type ParsedNumber, parseLine } from "../price-parsing/parse-line";
import { getParserText } from "../price-parsing/parser-text";
import { resolveCurrency } from "../price-parsing/resolve-currency";
import type { Token } from "../price-parsing/tokenize-line";
import type { Rectangle } from "../recognition/geometry";
import type { TextCharacter, TextLine } from "../recognition/text-recognizer";
import { getBoundingBox, isCenterInside } from "./box-geometry";
import type { PriceCandidate } from "./price-candidate";
import type { PriceReading } from "./price-reading";

/** Lower than for digits: a letter shares its probability with its other case. */
const MIN_MARK_CONFIDENCE = 0.5;

function getCharacters(line: TextLine, token: Token): TextCharacter[] {
  return line.characters.slice(token.startIndex, token.endIndex);
}

export function isConfidentMark(line: TextLine, token: Token): boolean {
  return getCharacters(line, token).every(({ confidence }) => confidence >= MIN_MARK_CONFIDENCE);
}

function isCutOff(line: TextLine, token: Token): boolean {
  return getCharacters(line, token).some(({ defect }) => defect === "cutOff");
}

function getDigits(line: TextLine, tokens: Token[]): TextCharacter[] {
  return tokens
    .filter((token) => token.kind === "number" || token.kind === "smallDigits")
    .flatMap((token) => getCharacters(line, token))
    .filter((character) => !/[ .,']/.test(normalizePriceText(character.text)));
}

function isAnyInside(characters: TextCharacter[], framingBox: Rectangle): boolean {
  return characters.some((character) => isCenterInside(character.box, framingBox));
}

function createReading(
  { expression, status }: ParsedNumber,
  currencyCode: string | null,
  rawText: string,
): PriceReading {
  if (status === "range") {
    return { status: "rejected", reason: "multiplePrices" };
  }
  const amount =
    status === "valid" && currencyCode ? computeAmount(expression, currencyCode) : null;
  if (amount === null || currencyCode === null) {
    return { status: "rejected", reason: "ambiguousFormat" };
  }
  if (amount.isZero() || amount.greaterThan(MAX_AMOUNT)) {
    return { status: "rejected", reason: "outOfRange" };
  }
  return { status: "accepted", amount: amount.toFixed(), currencyCode, rawText };
}

/** Parses `lines` and returns the possible prices that have a digit inside `framingBox`. */
export function findCandidates(
  lines: TextLine[],
  framingBox: Rectangle,
  sourceCurrency: string,
): PriceCandidate[] {
  const parsedLines = lines.map((line) => ({
    line,
    ...parseLine(getParserText(line.characters), sourceCurrency),
  }));
  const frameMarks = new Set<CurrencyMark>(
    parsedLines.flatMap(({ line, standaloneMarkTokens }) =>
      standaloneMarkTokens
        .filter((token) => isAnyInside(getCharacters(line, token), framingBox))
        .filter((token) => isConfidentMark(line, token) && !isCutOff(line, token))
        .flatMap((token) => token.mark ?? []),
    ),
  );
  const frameCurrency = resolveCurrency([...frameMarks], sourceCurrency);

  return parsedLines.flatMap(({ line, numbers }) =>
    numbers.flatMap((parsedNumber): PriceCandidate[] => {
      const { expression } = parsedNumber;
      const digits = getDigits(line, expression.tokens);
      if (!isAnyInside(digits, framingBox)) {
        return [];
      }
      // A standalone mark narrows a shared one: "$12" under "Prices in USD" is never AUD.
      const currencyCode =
        expression.marks.length === 0
          ? frameCurrency
          : (resolveCurrency([...expression.marks, ...frameMarks], sourceCurrency) ??
            resolveCurrency(expression.marks, sourceCurrency));
      const box = getBoundingBox(digits.map((digit) => digit.box));
      return [
        {
          line,
          expression,
          digits,
          box,
          reading: createReading(parsedNumber, currencyCode, line.text),
        },
      ];
    }),
  );
}

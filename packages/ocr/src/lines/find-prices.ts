import { MULTIPLIERS } from "@berapa/core/price-parsing/multipliers";
import { type ParsedNumber, parseLine } from "@berapa/core/price-parsing/parse-line";
import { getParserText, type ParserCharacter } from "@berapa/core/price-parsing/parser-text";
import { tokenizeLine } from "@berapa/core/price-parsing/tokenize-line";

/** The recognizer does not know the source currency. IDR admits the longest plain numbers. */
export const ASSUMED_SOURCE_CURRENCY = "IDR";

/** The numbers of a line that may be prices, as opposed to weights, dates or barcodes. */
export function findPrices(characters: readonly ParserCharacter[]): ParsedNumber[] {
  return parseLine(getParserText(characters), ASSUMED_SOURCE_CURRENCY).numbers;
}

/** True when `text` starts with a currency mark or a multiplier: "₺", "baht", "rb". */
export function isPriceWord(text: string): boolean {
  const [token, nextToken] = tokenizeLine(text, ASSUMED_SOURCE_CURRENCY);
  return (
    token !== undefined &&
    !/\d/.test(text) &&
    /^[./]?$/.test(nextToken?.text ?? "") &&
    (token.mark !== undefined || MULTIPLIERS.has(token.text))
  );
}

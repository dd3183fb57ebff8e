import type { TextCharacter } from "../recognition/text-recognizer";
import { SUPERSCRIPT_DIGITS } from "./normalize-price-text";

export type ParserCharacter = Pick<TextCharacter, "text" | "isSmall">;

/** Writes small digits as superscripts, the notation that `parseLine` reads: 49⁹⁰. */
export function getParserText(characters: readonly ParserCharacter[]): string {
  return characters
    .map(({ text, isSmall }) => (isSmall ? SUPERSCRIPT_DIGITS.charAt(Number(text)) : text))
    .join("");
}

import { SUPERSCRIPT_DIGITS } from "@berapa/core/price-parsing/normalize-price-text";
import type { Reading } from "@berapa/ocr/recognition/line-character";

/** Characters are 20 apart, from x = 0. A superscript in `text` becomes a small digit. */
export function createReading(text: string, confidence = 1): Reading {
  return text.split("").map((character, index) => {
    const isSmall = SUPERSCRIPT_DIGITS.includes(character);
    return {
      text: isSmall ? character.normalize("NFKC") : character,
      confidence,
      x: 20 * index,
      isSmall,
      defect: null,
    };
  });
}

import type { TextCharacter, TextLine } from "./text-recognizer";

/** Creates a line whose characters are evenly spaced in `box` and share its `confidence`. */
export function createTextLine({ text, box, confidence }: Omit<TextLine, "characters">): TextLine {
  const characterWidth = box.width / text.length;
  const characters = text.split("").map(
    (character, index): TextCharacter => ({
      text: character,
      confidence,
      box: { ...box, x: box.x + index * characterWidth, width: characterWidth },
      isSmall: false,
      defect: null,
    }),
  );
  return { text, box, confidence, characters };
}

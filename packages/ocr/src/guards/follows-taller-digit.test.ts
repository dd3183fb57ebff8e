import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { followsTallerDigit } from "./follows-taller-digit";

/** A recognition model that reads `text` in its first time step, and nothing else. */
function createModels(text) {
  const outputs = { characterIndices: [0], characterProbabilities: [1] };
  return { dictionary: [text], runRecognition: async () => (name) => outputs[name] ?? [] };
}

it.each([
  ["25", "9", true],
  ["25", "€", false],
  ["1250", "9", false],
])("for %s after %j returns %s", async (number, precedingText, expected) => {
  const { frame, region, layout } = drawBlockText(number);
  const source = { models: createModels(precedingText), frame, region };
  expect(await followsTallerDigit(source, layout.characters, layout)).toBe(expected);
});

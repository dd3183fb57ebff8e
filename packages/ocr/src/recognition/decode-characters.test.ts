import { getParserText } from "@berapa/core/price-parsing/parser-text";
import { expect, it } from "vitest";
import { decodeCharacters } from "./decode-characters";

const GLYPH_CLASS_CODES = { _: "other", F: "fullDigit", s: "smallDigit", B: "บาท" };

/** Each character of the two strings is one time step. In `textSteps`, "_" is the CTC blank. */
function decodeSteps(textSteps, glyphSteps = "", glyphProbability = 1) {
  return decodeCharacters(
    [...textSteps].map((text) => ({ className: text === "_" ? "" : text, probability: 1 })),
    [...glyphSteps].map((code) => ({
      className: GLYPH_CLASS_CODES[code] ?? code,
      probability: glyphProbability,
    })),
  );
}

it("merges repeated time steps unless a blank separates them", () => {
  expect(getParserText(decodeSteps("11_00_0"))).toBe("100");
});

it("gives a character the highest probability of its time steps", () => {
  const predictions = [0.6, 0.9].map((probability) => ({ className: "7", probability }));
  expect(decodeCharacters(predictions, [])[0].confidence).toBe(0.9);
});

it.each([
  ["8_5_4_4", "฿฿FFFFF", "฿544"],
  ["__2_5", "€€FFF", "€25"],
  ["2_5_unn", "FFF_BBB", "25บาท"],
])("decodes %j with the glyph classes %j as %j", (textSteps, glyphSteps, expectedText) => {
  expect(getParserText(decodeSteps(textSteps, glyphSteps))).toBe(expectedText);
});

it("ignores a sign of low probability", () => {
  expect(getParserText(decodeSteps("B_5", "฿฿F", 0.4))).toBe("B5");
});

it("keeps a sign whose probability is split between two classes", () => {
  expect(getParserText(decodeSteps("__5", "₱₽F", 0.5))).toBe("₱5");
});

it("marks small digits", () => {
  expect(getParserText(decodeSteps("4_9_9_0", "FFFFsss"))).toBe("49⁹⁰");
});

it("sets partlyRead when small digits were seen but not read", () => {
  expect(decodeSteps("4_9____", "FFFFsss").at(-1).defect).toBe("partlyRead");
});

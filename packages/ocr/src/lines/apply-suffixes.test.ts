import { getParserText } from "@berapa/core/price-parsing/parser-text";
import { createReading } from "@berapa/test/support/create-reading";
import { expect, it } from "vitest";
import { applySuffixes } from "./apply-suffixes";

/** The suffix covers the third and fourth characters of a line. */
function applySuffix(lineText, kind, suffixText, relativeHeight = 0.5) {
  const bounds = { left: 32, top: -15, right: 68, bottom: 0 };
  return applySuffixes(createReading(lineText), [
    { kind, bounds, relativeHeight, reading: createReading(suffixText) },
  ]);
}

it.each([
  ["49", "49⁹⁰"],
  ["4990", "49⁹⁰"],
  ["49%", "49⁹⁰"],
  ["4990 TL", "49⁹⁰ TL"],
])("inserts small digits into %j", (lineText, expectedText) => {
  expect(getParserText(applySuffix(lineText, "smallDigits", "90"))).toBe(expectedText);
});

it("uses the line's zeros when the suffix was read with a letter O", () => {
  expect(getParserText(applySuffix("2100", "smallDigits", "0O"))).toBe("21⁰⁰");
});

it("sets partlyRead for small digits that may be old-style numerals", () => {
  expect(applySuffix("3500", "smallDigits", "00", 0.78)[0].defect).toBe("partlyRead");
});

it("sets partlyRead for raised text that neither reading explains", () => {
  expect(applySuffix("49", "unreadable", "")[0].defect).toBe("partlyRead");
});

it("sets no defect for raised text that the line has read", () => {
  expect(applySuffix("49TL", "unreadable", "")[0].defect).toBeNull();
});

it.each([
  ["15", "rb", "15rb"],
  ["59Mo", "NOK", "59NOK"],
  ["15kg", "k", "15kg"],
])("combines the line %j and the word %j into %j", (lineText, word, expectedText) => {
  expect(getParserText(applySuffix(lineText, "priceWord", word))).toBe(expectedText);
});

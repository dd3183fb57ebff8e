import { getParserText } from "@berapa/core/price-parsing/parser-text";
import { createReading } from "@berapa/test/support/create-reading";
import { expect, it } from "vitest";
import { normalizeReading } from "./normalize-reading";

it.each([
  ["60, 700", "60,700"],
  ["105 .00", "105.00"],
  ["26,⁶00", "26,600"],
  ["¹50", "150"],
])("turns %j into %j", (text, expectedText) => {
  expect(getParserText(normalizeReading(createReading(text)))).toBe(expectedText);
});

it.each(["2 15.000", "49⁹⁰", "20.⁰⁰⁰", "1.299⁹⁰", "1.800.¹⁵", "4€⁹⁹"])(
  "leaves %j unchanged",
  (text) => {
    expect(normalizeReading(createReading(text))).toEqual(createReading(text));
  },
);

it.each(["29°", '29"', "⁹⁰", "₹.50"])("marks the last digit of %j as partlyRead", (text) => {
  expect(normalizeReading(createReading(text)).at(-1).defect).toBe("partlyRead");
});

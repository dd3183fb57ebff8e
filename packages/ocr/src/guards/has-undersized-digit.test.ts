import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { hasUndersizedDigit } from "./has-undersized-digit";

const RAISED_CENTS = { heights: [30, 30, 22, 22] };

it("returns false for digits of one height", () => {
  expect(hasUndersizedDigit(drawBlockText("2290").layout)).toBe(false);
});

it("returns true for raised cents that were read as full-size digits", () => {
  expect(hasUndersizedDigit(drawBlockText("2290", RAISED_CENTS).layout)).toBe(true);
});

it("returns false for raised cents that were read as small digits", () => {
  expect(hasUndersizedDigit(drawBlockText("22⁹⁰", RAISED_CENTS).layout)).toBe(false);
});

it("returns true for a small sign that was read as the first digit", () => {
  expect(hasUndersizedDigit(drawBlockText("13.50", { heights: [14] }).layout)).toBe(true);
});

it("returns true when the read position of a raised digit is just outside its glyph", () => {
  const { layout } = drawBlockText("495", { heights: [30, 30, 18] });
  const [first, second, last] = layout.characters;
  expect(hasUndersizedDigit({ ...layout, characters: [first, second, { ...last, x: 51 }] })).toBe(
    true,
  );
});

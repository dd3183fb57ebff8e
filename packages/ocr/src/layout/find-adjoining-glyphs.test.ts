import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { findAdjoiningGlyphs } from "./find-adjoining-glyphs";

function countAdjoiningGlyphs(shape) {
  return findAdjoiningGlyphs(drawBlockText("72", { extraShapes: [shape] }).layout).length;
}

it.each([
  ["a letter after a space", { left: 44, top: -15, right: 56, bottom: 15 }],
  ["a small raised sign", { left: -20, top: -15, right: -12, bottom: -2 }],
  ["a dash", { left: 34, top: 2, right: 46, bottom: 6 }],
])("includes %s", (_description, shape) => {
  expect(countAdjoiningGlyphs(shape)).toBe(3);
});

it.each([
  ["a letter in another column", { left: 70, top: -15, right: 82, bottom: 15 }],
  ["small print", { left: -30, top: -12, right: -24, bottom: -5 }],
  ["a rule", { left: 34, top: 12, right: 90, bottom: 14 }],
])("excludes %s", (_description, shape) => {
  expect(countAdjoiningGlyphs(shape)).toBe(2);
});

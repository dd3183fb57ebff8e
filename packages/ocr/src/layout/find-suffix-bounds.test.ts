import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { mapBounds } from "../image/bounds";
import { findSuffixBounds } from "./find-suffix-bounds";

const RAISED_CENTS = [
  { left: 32, top: -15, right: 40, bottom: -3 },
  { left: 42, top: -15, right: 50, bottom: -3 },
];

function findRoundedBounds(extraShapes, neighborBounds = []) {
  const { layout } = drawBlockText("49", { extraShapes });
  return findSuffixBounds(layout, neighborBounds).map((bounds) => mapBounds(bounds, Math.round));
}

it("returns nothing for a number on its own", () => {
  expect(findRoundedBounds([])).toEqual([]);
});

it("joins two raised glyphs into one suffix", () => {
  expect(findRoundedBounds(RAISED_CENTS)).toEqual([{ left: 32, top: -15, right: 50, bottom: -3 }]);
});

it("separates cents from the word underneath them", () => {
  const word = { left: 32, top: 5, right: 52, bottom: 15 };
  expect(findRoundedBounds([word, ...RAISED_CENTS]).map(({ top }) => top)).toEqual([-15, 5]);
});

it.each([
  ["a comma", { left: 32, top: 8, right: 36, bottom: 18 }],
  ["a full-size letter", { left: 32, top: -15, right: 48, bottom: 15 }],
  ["a distant word", { left: 60, top: -15, right: 80, bottom: -3 }],
])("ignores %s", (_description, shape) => {
  expect(findRoundedBounds([shape])).toEqual([]);
});

it.each([
  ["beside", { left: 32, top: -18, right: 56, bottom: 2 }],
  ["below", { left: -10, top: 18, right: 30, bottom: 34 }],
])("returns a detected region %s the number", (_position, neighbor) => {
  expect(findRoundedBounds([], [neighbor])).toHaveLength(1);
});

it("returns cents once when they were also detected as a region", () => {
  expect(
    findRoundedBounds(RAISED_CENTS, [{ left: 30, top: -18, right: 52, bottom: 0 }]),
  ).toHaveLength(1);
});

import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { isCutOff } from "./is-cut-off";

function checkCutOff(text, options) {
  const { frame, region, layout } = drawBlockText(text, options);
  return isCutOff(frame, region, layout);
}

it("returns false for a number in the middle of the frame", () => {
  expect(checkCutOff("1250")).toBe(false);
});

it.each([
  ["left", { x: 10, y: 60 }],
  ["right", { x: 230, y: 60 }],
  ["top", { x: 100, y: 12 }],
  ["bottom", { x: 100, y: 108 }],
])("returns true for a number at the %s edge", (_edge, origin) => {
  expect(checkCutOff("1250", { origin })).toBe(true);
});

it("returns false when the blank before the edge is wider than a digit gap", () => {
  expect(checkCutOff("1250", { origin: { x: 220, y: 60 } })).toBe(false);
});

it.each([
  ["digit", { left: 74, top: -15, right: 90, bottom: 15 }],
  ["small digit", { left: 74, top: -15, right: 90, bottom: 0 }],
  ["separator", { left: 72, top: 11, right: 76, bottom: 15 }],
])("returns true for an unread %s between the number and the edge", (_glyph, shape) => {
  expect(checkCutOff("1250", { origin: { x: 220, y: 60 }, extraShapes: [shape] })).toBe(true);
});

it("returns true for two digits that follow a taller shape at the left edge", () => {
  const extraShapes = [{ left: -30, top: -15, right: -16, bottom: 45 }];
  expect(checkCutOff("90", { origin: { x: 30, y: 60 }, extraShapes })).toBe(true);
});

it("returns true for a shifted unread digit between a single digit and the edge", () => {
  const extraShapes = [{ left: 14, top: -10, right: 30, bottom: 20 }];
  expect(checkCutOff("4", { origin: { x: 280, y: 60 }, extraShapes })).toBe(true);
});

import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { hasSkippedDigit } from "./has-skipped-digit";

const DIGIT_SIZED_SHAPE = { left: 33, top: -15, right: 45, bottom: 15 };

function measureWithShape(shape) {
  return drawBlockText("75", { extraShapes: [shape] }).layout;
}

it("returns true for an unread digit-sized shape after the number", () => {
  const layout = measureWithShape(DIGIT_SIZED_SHAPE);
  expect(hasSkippedDigit(layout.characters, layout)).toBe(true);
});

it("returns false when that shape was read as a letter", () => {
  const layout = measureWithShape(DIGIT_SIZED_SHAPE);
  expect(hasSkippedDigit([...layout.characters, { text: "K", x: 40 }], layout)).toBe(false);
});

it.each([
  ["a thin rule", { right: 36 }],
  ["a shape above the baseline", { top: -22, bottom: 8 }],
  ["a shape a word space away", { left: 50, right: 62 }],
])("returns false for %s", (_name, changes) => {
  const layout = measureWithShape({ ...DIGIT_SIZED_SHAPE, ...changes });
  expect(hasSkippedDigit(layout.characters, layout)).toBe(false);
});

import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { isStruckThrough } from "./is-struck-through";

function checkStruckThrough(options) {
  return isStruckThrough(drawBlockText("1250", options).layout.patch);
}

it("returns false for plain digits", () => {
  expect(checkStruckThrough({})).toBe(false);
});

it("returns true for a stroke through the middle", () => {
  expect(checkStruckThrough({ extraShapes: [{ left: -8, top: -1, right: 68, bottom: 1 }] })).toBe(
    true,
  );
});

it("returns true for a diagonal stroke", () => {
  const extraShapes = Array.from({ length: 19 }, (_, index) => ({
    left: -8 + 4 * index,
    top: 8 - index,
    right: -4 + 4 * index,
    bottom: 11 - index,
  }));
  expect(checkStruckThrough({ extraShapes })).toBe(true);
});

it("returns false for an underline", () => {
  expect(checkStruckThrough({ extraShapes: [{ left: -8, top: 15, right: 68, bottom: 17 }] })).toBe(
    false,
  );
});

it("returns false for a stroke through only half of the number", () => {
  expect(checkStruckThrough({ extraShapes: [{ left: -8, top: -1, right: 30, bottom: 1 }] })).toBe(
    false,
  );
});

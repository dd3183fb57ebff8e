import { createReading } from "@berapa/test/support/create-reading";
import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { isStrayDigit } from "./is-stray-digit";

const ATTACHED_SHAPE = { extraShapes: [{ left: 8, top: -5, right: 50, bottom: 15 }] };

it("returns false for a digit that is a separate shape", () => {
  expect(isStrayDigit(createReading("8"), drawBlockText("8").layout)).toBe(false);
});

it("returns true for a digit that is part of a larger shape", () => {
  expect(isStrayDigit(createReading("8"), drawBlockText("8", ATTACHED_SHAPE).layout)).toBe(true);
});

it("returns false when the rest of that shape was read", () => {
  expect(isStrayDigit(createReading("8rb"), drawBlockText("8", ATTACHED_SHAPE).layout)).toBe(false);
});

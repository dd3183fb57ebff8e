import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";

it.each([
  ["black on white", "black", "white"],
  ["white on black", "white", "black"],
  ["red on green", "#c02020", "#20a020"],
  ["dim gray", "#202020", "#303030"],
])("measures the digits in %s", (_colors, textColor, backgroundColor) => {
  const { layout } = drawBlockText("120", { textColor, backgroundColor });
  expect(layout.bounds).toEqual({
    left: expect.closeTo(-8, 0),
    top: -15,
    right: expect.closeTo(48, 0),
    bottom: 15,
  });
});

it("takes digitHeight from the full-size digits", () => {
  expect(drawBlockText("5⁰⁰⁰", { heights: [30, 15, 15, 15] }).layout.digitHeight).toBe(30);
});

it("excludes an underline from digitHeight", () => {
  const extraShapes = [{ left: -60, top: 18, right: 120, bottom: 21 }];
  expect(drawBlockText("120", { extraShapes }).layout.digitHeight).toBe(30);
});

it("lists an unread shape beside the number as a glyph", () => {
  const extraShapes = [{ left: 54, top: 0, right: 64, bottom: 15 }];
  expect(drawBlockText("120", { extraShapes }).layout.glyphs).toHaveLength(4);
});

it("excludes the line above from the glyphs", () => {
  const extraShapes = [{ left: 0, top: -32, right: 10, bottom: -20 }];
  expect(drawBlockText("120", { extraShapes }).layout.glyphs).toHaveLength(3);
});

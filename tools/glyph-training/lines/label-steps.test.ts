import { GLYPH_CLASSES } from "@berapa/ocr/glyphs/glyph-classes";
import { describe, expect, it } from "vitest";
import { labelSteps } from "./label-steps";

function getStepClasses(text, glyphClass, left, right) {
  const glyph = { text, left, right, span: { glyphClass } };
  const labels = labelSteps([glyph], { left: 0, stepWidth: 1, stepCount: 3 });
  return labels.map((label) => GLYPH_CLASSES[label] ?? "ignored");
}

describe("labelSteps", () => {
  it("labels every step that a glyph covers", () => {
    expect(getStepClasses("€", "€", 0, 2)).toEqual(["€", "€", "other"]);
  });

  it("ignores a step whose center is on the edge of a glyph", () => {
    expect(getStepClasses("€", "€", 0, 1.5)).toEqual(["€", "ignored", "other"]);
  });

  it("labels one step for a glyph that is narrower than a step", () => {
    expect(getStepClasses("₺", "₺", 1.1, 1.4)).toEqual(["other", "₺", "other"]);
  });

  it("labels a separator between digits as other", () => {
    expect(getStepClasses(",", "fullDigit", 1, 2)).toEqual(["other", "other", "other"]);
  });
});

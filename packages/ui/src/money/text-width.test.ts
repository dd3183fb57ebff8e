import { expect, it } from "vitest";
import { calculateTextWidth, fitFontSizes } from "./text-width";

const LARGEST_FIGURE = { text: "99,000,000,000,000.00 ", fontSize: 108 };
const WIDEST_UNIT = { text: "MWK", fontSize: 38 };

it("keeps the font sizes of an amount that fits", () => {
  expect(fitFontSizes({ text: "4.50 ", fontSize: 54 }, { text: "EUR", fontSize: 19 }, 242)).toEqual(
    { figureFontSize: 54, unitFontSize: 19 },
  );
});

it.each([100, 242, 600])(
  "fits the largest amount at double font scale into %i pt",
  (availableWidth) => {
    const { figureFontSize, unitFontSize } = fitFontSizes(
      LARGEST_FIGURE,
      WIDEST_UNIT,
      availableWidth,
    );
    const width =
      calculateTextWidth(LARGEST_FIGURE.text, figureFontSize) +
      calculateTextWidth(WIDEST_UNIT.text, unitFontSize);
    expect(width).toBeCloseTo(availableWidth);
  },
);

it("keeps the unit at 11 pt while the figure is larger", () => {
  expect(fitFontSizes(LARGEST_FIGURE, WIDEST_UNIT, 242).unitFontSize).toBe(11);
});

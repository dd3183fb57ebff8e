import { expect, it } from "vitest";
import { calculateFramingBox } from "./frame-geometry";

it("centres a 2:1 box of 80% of the width at 45% of the height", () => {
  expect(calculateFramingBox({ width: 400, height: 800 })).toEqual({
    x: 40,
    y: 280,
    width: 320,
    height: 160,
  });
});

it("limits the box to 30% of the height in a wide window", () => {
  expect(calculateFramingBox({ width: 1000, height: 600 })).toEqual({
    x: 320,
    y: 180,
    width: 360,
    height: 180,
  });
});

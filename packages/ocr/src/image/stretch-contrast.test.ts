import { expect, it } from "vitest";
import { stretchContrast } from "./stretch-contrast";

it.each([
  ["a dim image to the full range", [-1, -0.25], [-1, 1]],
  ["a nearly blank image at most fourfold", [0, 0.125], [-0.25, 0.25]],
  ["an image of good contrast not at all", [-0.75, 1], [-0.75, 1]],
])("stretches %s", (_description, range, expectedRange) => {
  const values = Float32Array.from({ length: 300 }, (_, index) => range[index % 2]);
  expect([...stretchContrast({ width: 10, height: 10, values }).values.subarray(0, 2)]).toEqual(
    expectedRange,
  );
});

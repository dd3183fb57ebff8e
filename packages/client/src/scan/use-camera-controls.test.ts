import { expect, it } from "vitest";
import { calculatePinchZoom } from "./use-camera-controls";

it.each([
  [0, 2, 0.5],
  [1, 0.5, 0.5],
  [0.5, 10, 1],
  [0.5, 0, 0],
])("moves zoom %d by a pinch of scale %d to %d", (zoom, scaleChange, expected) => {
  expect(calculatePinchZoom(zoom, scaleChange)).toBe(expected);
});

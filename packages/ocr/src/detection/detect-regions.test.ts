import { expect, it } from "vitest";
import { detectRegions } from "./detect-regions";

const FRAME = { width: 128, height: 64, pixels: new Uint8Array(128 * 64 * 4) };

/** `getScore` stands in for the model, whose input is half the size of FRAME. */
function detectWithScores(getScore) {
  const runDetection =
    async ({ width, height }) =>
    () =>
      Float32Array.from({ length: width * height }, (_, index) =>
        getScore(index % width, Math.floor(index / width)),
      );
  return detectRegions(runDetection, FRAME, 64);
}

function isInCore(x, y) {
  return x >= 10 && x < 40 && y >= 10 && y < 20;
}

it("returns the expanded region in frame pixels", async () => {
  expect(await detectWithScores((x, y) => Number(isInCore(x, y)))).toEqual([
    { center: { x: 50, y: 30 }, width: 84, height: 44, angle: 0 },
  ]);
});

it("returns the angle of tilted text", async () => {
  const [region] = await detectWithScores((x, y) => Number(Math.abs(y - 8 - x / 4) < 3));
  expect(region.angle).toBeCloseTo(0.245, 1);
});

it("ignores a component with a low mean score", async () => {
  expect(await detectWithScores((x, y) => (isInCore(x, y) ? 0.3 : 0))).toEqual([]);
});

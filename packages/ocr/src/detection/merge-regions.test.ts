import { expect, it } from "vitest";
import { mergeRegions } from "./merge-regions";

const NUMBER_REGION = createRegion(100, 100, 40);

function createRegion(x, y, height) {
  return { center: { x, y }, width: 60, height, angle: 0 };
}

it("joins a neighbor on the same baseline", () => {
  expect(mergeRegions([createRegion(165, 104, 32), NUMBER_REGION])).toEqual([
    { center: { x: 132.5, y: 100 }, width: 125, height: 40, angle: 0 },
  ]);
});

it.each([
  ["in another column", createRegion(200, 100, 36)],
  ["on another row", createRegion(100, 140, 36)],
  ["of half the height", createRegion(165, 100, 20)],
])("keeps a region %s separate, after the taller one", (_description, region) => {
  expect(mergeRegions([region, NUMBER_REGION])).toEqual([NUMBER_REGION, region]);
});

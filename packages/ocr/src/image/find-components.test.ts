import { expect, it } from "vitest";
import { findComponents } from "./find-components";

function findInRows(rows) {
  const values = [...rows.join("")].map((pixel) => (pixel === "#" ? 1 : 0));
  return findComponents({ width: rows[0].length, height: rows.length, values }, 0.5);
}

it("returns the bounds and the area of a component", () => {
  expect(findInRows(["....", ".##.", ".#.."])).toMatchObject([
    { left: 1, top: 1, right: 3, bottom: 3, area: 3 },
  ]);
});

it.each([
  ["a blank image", ["...", "..."], 0],
  ["diagonal neighbors", ["#..", ".#."], 1],
  ["a U shape", ["#.#", "###"], 1],
  ["the end of one row and the start of the next", ["..#", "#.."], 2],
])("counts the components of %s", (_description, rows, expectedCount) => {
  expect(findInRows(rows)).toHaveLength(expectedCount);
});

import { expect, it } from "vitest";
import { isNearEdge } from "./is-near-edge";

it.each([
  [{ x: 100, y: 40 }, false],
  [{ x: 5, y: 40 }, true],
  [{ x: 185, y: 40 }, true],
  [{ x: 100, y: 2 }, true],
  [{ x: 100, y: 78 }, true],
])("for a letter at %j in a 200×100 frame returns %s", (position, expected) => {
  expect(isNearEdge({ width: 200, height: 100 }, { ...position, width: 12, height: 20 })).toBe(
    expected,
  );
});

import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { hasOversizedCents } from "./has-oversized-cents";

it.each([
  ["1⁴⁶", [30, 30, 30], true],
  ["1⁴⁶", [30, 20, 20], false],
  ["146", [30, 30, 30], false],
])("for %s printed at heights %j returns %s", (text, heights, expected) => {
  expect(hasOversizedCents(drawBlockText(text, { heights }).layout)).toBe(expected);
});

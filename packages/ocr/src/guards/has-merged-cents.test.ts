import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { hasMergedCents } from "./has-merged-cents";

it.each([
  ["nothing", [], false],
  ["a raised shape", [{ left: 28, top: -15, right: 44, bottom: -3 }], true],
  ["a full-size letter", [{ left: 28, top: -15, right: 44, bottom: 15 }], false],
])("checks an integer that is joined to %s", (_description, extraShapes, expected) => {
  expect(hasMergedCents(drawBlockText("19", { extraShapes }).layout)).toBe(expected);
});

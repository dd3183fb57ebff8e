import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { getText } from "../recognition/line-character";
import { markUnreadGaps } from "./mark-unread-gaps";

function markGaps(text, offsets) {
  const { layout } = drawBlockText(text, { offsets });
  return markUnreadGaps(layout.characters, [layout]);
}

function getDefects(reading) {
  return reading.flatMap(({ defect }) => defect ?? []);
}

it.each([
  ["evenly spaced digits", "15200", []],
  ["widely spaced digits", "15200", [0, 10, 20, 30, 40]],
  ["a separator that was read", "152.00", []],
])("sets no defect for %s", (_description, text, offsets) => {
  expect(getDefects(markGaps(text, offsets))).toEqual([]);
});

it("sets partlyRead for a gap before the last two digits", () => {
  expect(getDefects(markGaps("15200", [0, 0, 0, 10, 10]))).toEqual(["partlyRead"]);
});

it("restores the space before three digits", () => {
  expect(getText(markGaps("1299", [0, 12, 12, 12]))).toBe("1 299");
});

import { drawBlockText } from "@berapa/test/support/draw-block-text";
import { expect, it } from "vitest";
import { isBlurred } from "./is-blurred";

it("returns false for sharp digits", () => {
  expect(isBlurred(drawBlockText("120").layout)).toBe(false);
});

it("returns false for sharp digits of low contrast", () => {
  const { layout } = drawBlockText("120", { textColor: "#303030", backgroundColor: "#444444" });
  expect(isBlurred(layout)).toBe(false);
});

it("returns true when the blur radius is a tenth of the digit height", () => {
  expect(isBlurred(drawBlockText("120", { blurRadius: 3, offsets: [0, 8, 16] }).layout)).toBe(true);
});

it("tolerates that blur when a separator was read", () => {
  expect(isBlurred(drawBlockText("1.20", { blurRadius: 3, offsets: [0, 0, 0, 8] }).layout)).toBe(
    false,
  );
});

import { describe, expect, it } from "vitest";
import { renderTag, renderTagJpeg } from "./render-tag";

const PRICE = { prefix: "Rp ", digits: "888.888" };
const BLACK_ON_WHITE = { text: "black", label: "white", surroundings: "white" };

function hasTextInColumn(frame, column) {
  const redValues = Array.from(
    { length: frame.height },
    (_, row) => frame.pixels[(row * frame.width + column) * 4],
  );
  return redValues.some((value) => value < 100);
}

describe("renderTag", () => {
  it("renders the same image for the same options", () => {
    const options = { price: PRICE, hasBarcode: true };
    expect(renderTagJpeg(options).equals(renderTagJpeg(options))).toBe(true);
  });

  it("shrinks a price that is wider than the frame", async () => {
    const frame = await renderTag({ price: PRICE, colors: BLACK_ON_WHITE, digitHeightRatio: 0.9 });
    expect([0, 639].map((column) => hasTextInColumn(frame, column))).toEqual([false, false]);
  });

  it.each([
    ["left", 0],
    ["right", 639],
  ])("draws a digit across the %s edge of a cut-off tag", async (edge, column) => {
    const cutOff = { edge, hiddenDigitCount: 1 };
    const frame = await renderTag({ price: PRICE, colors: BLACK_ON_WHITE, cutOff });
    expect(hasTextInColumn(frame, column)).toBe(true);
  });

  it("refuses a faceName that would fall back to a system font", () => {
    expect(() => renderTagJpeg({ price: PRICE, faceName: "Arial" })).toThrow("faceName");
  });
});

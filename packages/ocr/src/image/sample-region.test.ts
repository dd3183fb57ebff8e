import { expect, it } from "vitest";
import { sampleRegion } from "./sample-region";

function createFrame(rows) {
  const pixels = Uint8Array.from(rows.flat().flatMap((color) => [...color, 255]));
  return { width: rows[0].length, height: rows.length, pixels };
}

function createRegion(x, y, width, height, angle = 0) {
  return { center: { x, y }, width, height, angle };
}

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];

it("returns blue, green and red planes from -1 to 1", () => {
  const frame = createFrame([
    [
      [255, 0, 0],
      [0, 0, 255],
    ],
  ]);
  const { values } = sampleRegion(frame, createRegion(1, 0.5, 2, 1), { width: 2, height: 1 });
  expect([...values]).toEqual([-1, 1, -1, -1, 1, -1]);
});

it("averages four pixels when it halves the size", () => {
  const frame = createFrame([
    [WHITE, BLACK],
    [WHITE, WHITE],
  ]);
  const { values } = sampleRegion(frame, createRegion(1, 1, 2, 2), { width: 1, height: 1 });
  expect([...values]).toEqual([0.5, 0.5, 0.5]);
});

it("samples along the angle of the region", () => {
  const frame = createFrame([BLACK, BLACK, WHITE, WHITE].map((color) => [color, color]));
  const { values } = sampleRegion(frame, createRegion(1, 2, 4, 1, Math.PI / 2), {
    width: 2,
    height: 1,
  });
  expect([...values.subarray(0, 2)]).toEqual([-1, 1]);
});

it("fills the part beyond the frame with the median color", () => {
  const frame = createFrame([[WHITE, WHITE, WHITE, BLACK]]);
  const { values } = sampleRegion(frame, createRegion(2.5, 0.5, 5, 1), { width: 5, height: 1 });
  expect([...values.subarray(0, 5)]).toEqual([1, 1, 1, -1, 1]);
});

it("clears frameMask beyond the frame", () => {
  const { frameMask } = sampleRegion(createFrame([[WHITE]]), createRegion(0.5, 0.5, 3, 1), {
    width: 3,
    height: 1,
  });
  expect([...frameMask]).toEqual([0, 1, 0]);
});

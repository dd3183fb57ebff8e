import { expect, it, vi } from "vitest";
import { recognizeLines } from "./recognize-lines";

const FRAME_SIZE = { width: 320, height: 160 };
const FRAME = {
  ...FRAME_SIZE,
  pixels: new Uint8Array(320 * 160 * 4),
  framingBox: { x: 0, y: 0, ...FRAME_SIZE },
};

/** The detector finds `rowCount` rows across the frame, and each one reads as the letter A. */
function createModels(rowCount) {
  const runDetection = vi.fn(
    async ({ width, height }) =>
      () =>
        Float32Array.from({ length: width * height }, (_, index) => {
          const row = (10 * Math.floor(index / width)) / height;
          return Number(row < rowCount && row % 1 >= 0.5 && row % 1 < 0.75);
        }),
  );
  const runRecognition = async () => (outputName) => (outputName === "characterIndices" ? [0] : []);
  return { runDetection, runRecognition, dictionary: ["A"] };
}

it("detects at a second scale when the first shows no price", async () => {
  const models = createModels(1);
  await recognizeLines(models, FRAME);
  expect(models.runDetection.mock.calls.map(([image]) => image.width)).toEqual([320, 448]);
});

it("returns a line once when both scales detect it", async () => {
  expect(await recognizeLines(createModels(2), FRAME)).toHaveLength(2);
});

it("returns no line for a page of text", async () => {
  expect(await recognizeLines(createModels(10), FRAME)).toEqual([]);
});

import { describe, expect, it } from "vitest";
import { getCameraFrameCrop, getFrameCrop } from "./frame-crop";

// With its margin of 24 points, the framing box spans x 26 to 374 and y 276 to 474.
const geometry = {
  previewSize: { width: 400, height: 800 },
  framingBox: { x: 50, y: 300, width: 300, height: 150 },
};

describe("getCameraFrameCrop", () => {
  it("scales the framing box for an iOS picture, which is cropped to the preview", () => {
    const crop = getCameraFrameCrop({ width: 1000, height: 2000 }, geometry);

    expect(crop.sourceRectangle).toEqual({ x: 65, y: 690, width: 870, height: 495 });
  });

  it("skips the hidden left side of a 3:4 Android picture", () => {
    const crop = getCameraFrameCrop({ width: 1200, height: 1600 }, geometry);

    expect(crop.sourceRectangle).toEqual({ x: 252, y: 552, width: 696, height: 396 });
  });

  it("skips the hidden top of a picture that is taller than the preview", () => {
    const crop = getCameraFrameCrop({ width: 800, height: 2000 }, geometry);

    expect(crop.sourceRectangle).toEqual({ x: 52, y: 752, width: 696, height: 396 });
  });

  it("returns a frame 640 pixels wide with the proportions of the captured area", () => {
    const crop = getCameraFrameCrop({ width: 1200, height: 1600 }, geometry);

    expect(crop.frameSize).toEqual({ width: 640, height: 364 });
  });

  it("returns the framing box in frame pixels", () => {
    const crop = getCameraFrameCrop({ width: 1200, height: 1600 }, geometry);

    expect(crop.framingBox).toEqual({
      x: expect.closeTo(44.14),
      y: expect.closeTo(44.14),
      width: expect.closeTo(551.72),
      height: expect.closeTo(275.86),
    });
  });

  it("limits the margin to the preview", () => {
    const framingBox = { x: 0, y: 0, width: 400, height: 200 };

    const crop = getCameraFrameCrop({ width: 400, height: 800 }, { ...geometry, framingBox });

    expect(crop.sourceRectangle).toEqual({ x: 0, y: 0, width: 400, height: 232 });
  });

  it("throws for a picture that is rotated relative to the preview", () => {
    expect(() => getCameraFrameCrop({ width: 1600, height: 1200 }, geometry)).toThrow(
      "pictureSize 1600x1200 is rotated relative to the preview",
    );
  });
});

describe("getFrameCrop", () => {
  it("follows pictureBounds that are not centred", () => {
    const pictureBounds = { x: -100, y: 200, width: 500, height: 500 };

    const crop = getFrameCrop({ width: 1000, height: 1000 }, pictureBounds, geometry);

    expect(crop.sourceRectangle).toEqual({ x: 252, y: 152, width: 696, height: 396 });
  });
});

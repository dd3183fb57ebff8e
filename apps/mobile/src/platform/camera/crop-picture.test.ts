import { createCanvas } from "@napi-rs/canvas";
import { expect, it, vi } from "vitest";
import { cropPicture } from "./crop-picture";

// The library's own JavaScript API over CanvasKit, the WebAssembly build of Skia.
vi.mock("@shopify/react-native-skia", async () => {
  const canvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  const enums = require("@shopify/react-native-skia/lib/commonjs/skia/types");
  return { ...enums, Skia: JsiSkApi(canvasKit) };
});

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const FRAMING_BOX = { x: 0, y: 0, width: 2, height: 1 };

/** An APP1 segment whose only EXIF tag is Orientation 6: rotate 90° clockwise. */
const EXIF_ROTATION_SEGMENT = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
);

/** 80×40 pixels: a red left half and a blue right half. */
function createPicture() {
  const canvas = createCanvas(80, 40);
  const context = canvas.getContext("2d");
  context.fillStyle = "#ff0000";
  context.fillRect(0, 0, 40, 40);
  context.fillStyle = "#0000ff";
  context.fillRect(40, 0, 40, 40);
  return canvas;
}

function createRotatedJpeg() {
  const jpeg = createPicture().toBuffer("image/jpeg");
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATION_SEGMENT, jpeg.subarray(2)]);
}

function createCrop(sourceRectangle) {
  return { sourceRectangle, frameSize: { width: 2, height: 1 }, framingBox: FRAMING_BOX };
}

it.each([
  { x: 0, expectedPixels: [...RED, ...RED] },
  { x: 30, expectedPixels: [...RED, ...BLUE] },
  { x: 60, expectedPixels: [...BLUE, ...BLUE] },
])("returns the scaled RGBA pixels of the rectangle at x $x", ({ x, expectedPixels }) => {
  const png = createPicture().toBuffer("image/png");

  const frame = cropPicture(png, () => createCrop({ x, y: 10, width: 20, height: 10 }));

  expect([...frame.pixels]).toEqual(expectedPixels);
});

it("passes the size after EXIF rotation to getCrop", () => {
  const getCrop = vi.fn(() => createCrop({ x: 0, y: 0, width: 20, height: 10 }));

  cropPicture(createRotatedJpeg(), getCrop);

  expect(getCrop).toHaveBeenCalledWith({ width: 40, height: 80 });
});

it("crops the pixels after EXIF rotation", () => {
  const bottomArea = { x: 10, y: 60, width: 20, height: 10 };

  const frame = cropPicture(createRotatedJpeg(), () => createCrop(bottomArea));

  expect([...frame.pixels.subarray(0, 4)]).toEqual(BLUE.map((value) => expect.closeTo(value, -1)));
});

it("throws for bytes that are not an image", () => {
  expect(() => cropPicture(new Uint8Array(16), vi.fn())).toThrow(
    "Cannot decode a picture of 16 bytes",
  );
});

import { storedFiles } from "@berapa/test/support/fake-file-system";
import { beforeEach, expect, it, vi } from "vitest";
import { cropPicture } from "./crop-picture";
import { consumePictureFile, deleteLeftoverPictures } from "./picture-file";

vi.mock("expo-file-system", () => import("@berapa/test/support/fake-file-system"));
vi.mock("./crop-picture", () => ({ cropPicture: vi.fn() }));

const PICTURE_URI = "file:///cache/Camera/picture.jpg";
const geometry = {
  previewSize: { width: 400, height: 800 },
  framingBox: { x: 50, y: 300, width: 300, height: 150 },
};

beforeEach(() => {
  storedFiles.clear();
  storedFiles.set(PICTURE_URI, "JPEG data");
});

it("deletes the picture file after cropping it", async () => {
  await consumePictureFile(PICTURE_URI, geometry);

  expect(storedFiles.size).toBe(0);
});

it("deletes the picture file when cropping throws", async () => {
  vi.mocked(cropPicture).mockImplementationOnce(() => {
    throw new Error("Cannot decode");
  });

  await expect(consumePictureFile(PICTURE_URI, geometry)).rejects.toThrow("Cannot decode");

  expect(storedFiles.size).toBe(0);
});

it("deletes leftover pictures and no other cache file", () => {
  storedFiles.set("file:///cache/recognition.onnx", "model data");

  deleteLeftoverPictures();

  expect([...storedFiles.keys()]).toEqual(["file:///cache/recognition.onnx"]);
});

import { readFile } from "node:fs/promises";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { decodeFrame } from "../tags/decode-frame";

/** Decodes an image file into a frame whose framing box is the whole image. */
export async function loadImageFrame(imagePath: string): Promise<Frame> {
  return decodeFrame(await readFile(imagePath));
}

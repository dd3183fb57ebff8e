// Writes the camera views that the dev entry's camera shows.
import { writeFileSync } from "node:fs";
import { createCanvas } from "@napi-rs/canvas";
import { capturePhoto } from "../drawing/camera-effects";
import { createRandom } from "../drawing/random";
import { drawVignette, VIEW_HEIGHT, VIEW_WIDTH } from "./camera-view";
import { SAMPLE_SCENES, type SampleScene } from "./sample-scenes";

const OUTPUT_DIRECTORY = new URL("../../../dev/sample-tags/", import.meta.url);
const SEED = 1;
const CAMERA = { exposure: 1.02, lightFalloff: 0.06, noiseAmplitude: 3, jpegQuality: 80 };

function renderScene({ layers, blurRadius = 0.5 }: SampleScene): Buffer {
  const random = createRandom(SEED);
  const view = createCanvas(VIEW_WIDTH, VIEW_HEIGHT);
  const context = view.getContext("2d");
  for (const drawLayer of [...layers, drawVignette]) {
    context.save();
    drawLayer(context, random);
    context.restore();
  }
  return capturePhoto(view, { ...CAMERA, blurRadius }, random);
}

for (const [name, scene] of Object.entries(SAMPLE_SCENES)) {
  writeFileSync(new URL(`${name}.jpg`, OUTPUT_DIRECTORY), renderScene(scene));
}

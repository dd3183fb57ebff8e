import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { type Component, findComponents, type GrayImage } from "../image/find-components";
import type { Region } from "../image/region";
import { sampleRegion } from "../image/sample-region";
import { stretchContrast } from "../image/stretch-contrast";
import type { RunModel } from "../runtime/load-model";
import { fitRegion } from "./fit-region";

const INPUT_SIDE_MULTIPLE = 32;
const MIN_PIXEL_SCORE = 0.2;
const MIN_MEAN_SCORE = 0.4;
const MIN_COMPONENT_AREA = 12;
const UNCLIP_RATIO = 1.6;

/** Finds the text of `frame`, scaled so that its longest side is `inputSide` pixels. */
export async function detectRegions(
  runDetection: RunModel,
  frame: Frame,
  inputSide: number,
): Promise<Region[]> {
  const scale = inputSide / Math.max(frame.width, frame.height);
  const width = roundInputSide(frame.width * scale);
  const height = roundInputSide(frame.height * scale);
  const center = { x: frame.width / 2, y: frame.height / 2 };
  const frameRegion = { center, width: frame.width, height: frame.height, angle: 0 };

  const getOutput = await runDetection(
    stretchContrast(sampleRegion(frame, frameRegion, { width, height })),
  );
  const scores = { width, height, values: getOutput() };

  return findComponents(scores, MIN_PIXEL_SCORE)
    .filter((component) => component.area >= MIN_COMPONENT_AREA)
    .filter((component) => getMeanScore(component, scores) >= MIN_MEAN_SCORE)
    .map((component) => fitRegion(component, frame.width / width, frame.height / height))
    .map(unclipRegion);
}

function roundInputSide(length: number): number {
  return Math.max(1, Math.round(length / INPUT_SIDE_MULTIPLE)) * INPUT_SIDE_MULTIPLE;
}

function getMeanScore(component: Component, scores: GrayImage): number {
  let sum = 0;
  for (const run of component.runs) {
    for (let x = run.left; x < run.right; x++) {
      sum += scores.values[run.y * scores.width + x] ?? 0;
    }
  }
  return sum / component.area;
}

/** The model marks a shrunken core of each line; this restores the line's full extent. */
function unclipRegion(core: Region): Region {
  const margin = (UNCLIP_RATIO * core.width * core.height) / (2 * (core.width + core.height));
  return { ...core, width: core.width + 2 * margin, height: core.height + 2 * margin };
}

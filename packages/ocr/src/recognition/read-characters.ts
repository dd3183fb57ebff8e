import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { GLYPH_CLASSES, type GlyphClass } from "../glyphs/glyph-classes";
import { type Bounds, expandBounds, getHeight, getWidth, type Margins } from "../image/bounds";
import { createSubregion, type Region } from "../image/region";
import { sampleRegion } from "../image/sample-region";
import { stretchContrast } from "../image/stretch-contrast";
import type { GetOutput } from "../runtime/load-model";
import type { Models } from "../runtime/models";
import { decodeCharacters } from "./decode-characters";
import type { Prediction } from "./find-class-runs";
import type { Reading } from "./line-character";

const INPUT_HEIGHT = 48;
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 120;

/** One detected line and what is needed to read it. */
export type LineSource = { models: Models; frame: Frame; region: Region };

/** `stretch` scales the width of the cropped image. */
export type Crop = { margins: Margins; stretch: number };

/** Runs the recognition model on `textBounds`, in the local coordinates of the line's region. */
export async function readCharacters(
  { models, frame, region }: LineSource,
  textBounds: Bounds,
  { margins, stretch }: Crop,
): Promise<Reading> {
  const bounds = expandBounds(textBounds, margins);
  const inputWidth = (stretch * INPUT_HEIGHT * getWidth(bounds)) / getHeight(bounds);
  const stepCount = Math.min(
    MAX_STEP_COUNT,
    Math.max(MIN_STEP_COUNT, Math.round(inputWidth / STEP_WIDTH)),
  );
  const inputSize = { width: stepCount * STEP_WIDTH, height: INPUT_HEIGHT };
  const image = sampleRegion(frame, createSubregion(region, bounds), inputSize);
  const getOutput = await models.runRecognition(stretchContrast(image));

  const characters = decodeCharacters(
    getTextPredictions(getOutput, models.dictionary),
    getGlyphPredictions(getOutput),
  );
  return characters.map((character) => ({
    ...character,
    x: bounds.left + (character.x / stepCount) * getWidth(bounds),
  }));
}

function getTextPredictions(
  getOutput: GetOutput,
  dictionary: readonly string[],
): Prediction<string>[] {
  const probabilities = getOutput("characterProbabilities");
  const letterOProbabilities = getOutput("letterOProbabilities");
  return Array.from(getOutput("characterIndices"), (classIndex, step) => {
    const className = dictionary[classIndex] ?? "";
    // That a zero resembles the letter O is no doubt about which digit it is.
    const lookalikeProbability = className === "0" ? (letterOProbabilities[step] ?? 0) : 0;
    return { className, probability: (probabilities[step] ?? 0) + lookalikeProbability };
  });
}

function getGlyphPredictions(getOutput: GetOutput): Prediction<GlyphClass>[] {
  const probabilities = getOutput("glyphProbabilities");
  const classCount = GLYPH_CLASSES.length;
  return Array.from({ length: probabilities.length / classCount }, (_, step) => {
    const stepProbabilities = probabilities.subarray(step * classCount, (step + 1) * classCount);
    const probability = Math.max(...stepProbabilities);
    return {
      className: GLYPH_CLASSES[stepProbabilities.indexOf(probability)] ?? "other",
      probability,
    };
  });
}

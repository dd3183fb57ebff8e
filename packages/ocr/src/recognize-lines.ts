import type { Frame, TextCharacter, TextLine } from "@berapa/core/recognition/text-recognizer";
import { detectRegions } from "./detection/detect-regions";
import { mergeRegions } from "./detection/merge-regions";
import { createSubregion, getBoundingBox, type Region } from "./image/region";
import { sampleRegion } from "./image/sample-region";
import type { RunModel } from "./runtime/load-model";

export type Models = {
  runDetection: RunModel;
  runRecognition: RunModel;
  dictionary: readonly string[];
};

export async function recognizeLines(models: Models, frame: Frame): Promise<TextLine[]> {
  const regions = mergeRegions(await detectRegions(models.runDetection, frame, 320));
  const lines: TextLine[] = [];
  for (const region of regions.slice(0, 8)) {
    lines.push(await readLine(models, frame, region));
  }
  return lines.filter((line) => line.text !== "");
}

async function readLine(models: Models, frame: Frame, region: Region): Promise<TextLine> {
  const stepCount = Math.max(2, Math.round((6 * region.width) / region.height));
  const image = sampleRegion(frame, region, { width: stepCount * 8, height: 48 });
  const getOutput = await models.runRecognition(image);
  const characters: TextCharacter[] = [];
  let previousIndex = 0;
  for (let step = 0; step < stepCount; step++) {
    const confidence = getOutput("characterProbabilities")[step] ?? 0;
    const index = getOutput("characterIndices")[step] ?? 0;
    if (index !== 0 && index !== previousIndex) {
      const left = ((step - 0.5) / stepCount - 0.5) * region.width;
      const right = ((step + 1.5) / stepCount - 0.5) * region.width;
      const bottom = 0.35 * region.height;
      const box = getBoundingBox(createSubregion(region, { left, right, top: -bottom, bottom }));
      const text = models.dictionary[index]?.charAt(0) ?? " ";
      characters.push({ text, confidence, box, isSmall: false, defect: null });
    }
    previousIndex = index;
  }
  return {
    text: characters.map((character) => character.text).join(""),
    box: getBoundingBox(region),
    confidence: Math.min(...characters.map((character) => character.confidence)),
    characters,
  };
}

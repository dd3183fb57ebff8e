import type { PriceReading } from "@berapa/core/price-selection/price-reading";
import { selectPrice } from "@berapa/core/price-selection/select-price";
import { selectPriceInText } from "@berapa/core/price-selection/select-price-in-text";
import type { TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { loadImageFrame } from "../recognition/load-image-frame";
import { createNodeTextRecognizer } from "../recognition/node-text-recognizer";
import type { EvaluationCase } from "./load-cases";

type TimedReading = { reading: PriceReading; durationMs: number };

export type CaseResult = EvaluationCase & TimedReading;

function readText(text: string, sourceCurrency: string): TimedReading {
  const startTime = performance.now();
  const reading = selectPriceInText(text, sourceCurrency);
  return { reading, durationMs: performance.now() - startTime };
}

async function readPhoto(
  file: string,
  sourceCurrency: string,
  recognizer: TextRecognizer,
): Promise<TimedReading> {
  const frame = await loadImageFrame(file).catch((cause: Error) => {
    throw new Error(`Cannot load image ${file}: ${cause.message}`, { cause });
  });
  await recognizer.loadModels();

  const startTime = performance.now();
  const lines = await recognizer.recognizeLines(frame);
  const reading = selectPrice({ lines, framingBox: frame.framingBox, sourceCurrency });
  return { reading, durationMs: performance.now() - startTime };
}

/** Runs the cases in sequence. The models are loaded only if a case is a photo. */
export async function runCases(cases: EvaluationCase[]): Promise<CaseResult[]> {
  const results: CaseResult[] = [];
  let recognizer: TextRecognizer | undefined;
  for (const evaluationCase of cases) {
    const { file, text = "", sourceCurrency } = evaluationCase;
    if (file === undefined) {
      results.push({ ...evaluationCase, ...readText(text, sourceCurrency) });
      continue;
    }
    recognizer ??= createNodeTextRecognizer();
    results.push({ ...evaluationCase, ...(await readPhoto(file, sourceCurrency, recognizer)) });
  }
  return results;
}

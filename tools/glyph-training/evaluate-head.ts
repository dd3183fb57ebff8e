// Measures the glyph classifier, inside the ONNX graph, on lines in the held-out font families.
import { readFileSync } from "node:fs";
import { SIGN_CLASSES } from "@berapa/ocr/glyphs/glyph-classes";
import { appendGlyphHead, WEIGHTS_URL } from "../models/glyph-head";
import { createRandom } from "../tags/drawing/random";
import { loadHeldOutFamilies } from "./lines/font-families";
import { LINE_SETS } from "./lines/line-sets";
import { renderLine } from "./lines/render-line";
import { loadRecognizer } from "./recognizer-session";
import { type Outcome, scoreLine } from "./score-line";

const SEED = 1000;
const LINE_COUNT = 2000;
const MEASURES = [
  { name: "small digits", glyphClasses: ["smallDigit"] as const },
  { name: "all signs", glyphClasses: SIGN_CLASSES },
  ...SIGN_CLASSES.map((sign) => ({ name: sign, glyphClasses: [sign] })),
];

function summarizeOutcomes(outcomes: readonly Outcome[]): Record<string, number | string> {
  function countOutcome(expected: Outcome): number {
    return outcomes.filter((outcome) => outcome === expected).length;
  }

  const presentCount = countOutcome("found") + countOutcome("missed");
  return {
    present: presentCount,
    recall: `${((100 * countOutcome("found")) / presentCount).toFixed(1)}%`,
    "false positives": countOutcome("falsePositive"),
  };
}

const weightBytes = readFileSync(process.argv[2] ?? WEIGHTS_URL);
const runRecognizer = await loadRecognizer((graph) => appendGlyphHead(graph, weightBytes));
const families = loadHeldOutFamilies();
const random = createRandom(SEED);
const results = MEASURES.map((measure) => ({ ...measure, outcomes: [] as Outcome[] }));

for (let lineIndex = 0; lineIndex < LINE_COUNT; lineIndex++) {
  const { image, labels } = await renderLine(families, random.pickItem(LINE_SETS), random);
  const probabilities = await runRecognizer(image);
  for (const { glyphClasses, outcomes } of results) {
    outcomes.push(
      ...glyphClasses.map((glyphClass) => scoreLine(probabilities, labels, glyphClass)),
    );
  }
}

console.log(`${LINE_COUNT} lines in held-out font families`);
console.table(
  Object.fromEntries(results.map(({ name, outcomes }) => [name, summarizeOutcomes(outcomes)])),
);

// Writes rendered tags and their cases.json, the input of `npm run evaluate`.
import { mkdirSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { createTagCases, TAG_SETS } from "./create-tag-cases";
import { renderTagJpeg } from "./render-tag";

const USAGE =
  "Usage: npm run tags:render -- OUTPUT_DIRECTORY [--set clear|degraded] [--count N] [--seed S]";

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: {
    set: { type: "string", default: "clear" },
    count: { type: "string", default: "100" },
    seed: { type: "string", default: "1" },
  },
});
const [outputPath] = positionals;
const tagSet = TAG_SETS.find((name) => name === options.set);
const caseCount = Number(options.count);
const seed = Number(options.seed);
if (!outputPath || !tagSet || ![caseCount, seed].every(Number.isInteger) || caseCount < 1) {
  console.error(USAGE);
  process.exit(2);
}

const outputDirectory = resolve(process.env.INIT_CWD ?? ".", outputPath);
mkdirSync(outputDirectory, { recursive: true });
const cases = createTagCases(tagSet, caseCount, seed).map((tagCase) => ({
  ...tagCase,
  file: `${tagCase.id}.jpg`,
}));
for (const { file, tag } of cases) {
  writeFileSync(join(outputDirectory, file), renderTagJpeg(tag));
}
const casesPath = join(outputDirectory, "cases.json");
writeFileSync(casesPath, JSON.stringify(cases, null, 2));
console.log(`Wrote ${cases.length} tags and ${casesPath}`);

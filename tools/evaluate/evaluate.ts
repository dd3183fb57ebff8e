import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { formatJsonLine, formatReport } from "./format-results";
import { loadCases } from "./load-cases";
import { runCases } from "./run-cases";

async function runEvaluation(): Promise<string[]> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: "boolean" } },
  });
  const [casesPath] = positionals;
  if (casesPath === undefined || positionals.length > 1) {
    throw new Error("Usage: npm run evaluate -- CASES.json [--json]");
  }
  // npm runs scripts in the package root, and sets INIT_CWD to the caller's directory.
  const cases = loadCases(resolve(process.env.INIT_CWD ?? ".", casesPath));
  if (values.json) {
    return (await runCases(cases)).map(formatJsonLine);
  }
  const unlabelledCase = cases.find(({ expected }) => expected === undefined);
  if (unlabelledCase) {
    throw new Error(`Case ${unlabelledCase.id} has no "expected" field; add it or pass --json`);
  }
  return formatReport(await runCases(cases));
}

try {
  for (const line of await runEvaluation()) {
    console.log(line);
  }
} catch (error) {
  console.error(`evaluate: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}

import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";

const SCRIPT_PATH = join(import.meta.dirname, "evaluate.ts");
const casesDirectory = mkdtempSync(join(tmpdir(), "berapa-evaluate-"));

afterAll(() => rmSync(casesDirectory, { recursive: true }));

function runEvaluate(fileContent, ...options) {
  writeFileSync(join(casesDirectory, "cases.json"), fileContent);
  return spawnSync(process.execPath, ["--import", "tsx", SCRIPT_PATH, "cases.json", ...options], {
    encoding: "utf8",
    env: { ...process.env, INIT_CWD: casesDirectory },
  });
}

function serializeCases(...cases) {
  return JSON.stringify(cases.map((fields) => ({ id: "a", sourceCurrency: "IDR", ...fields })));
}

it("prints each failure and the counts", () => {
  const expected = { amount: "15000.00", currency: "IDR" };
  const cases = serializeCases(
    { id: "a", text: "15rb", expected },
    { id: "b", text: "2 kg", expected: null },
    { id: "c", text: "HARGA", expected },
    { id: "d", text: "฿15,000", expected },
    { id: "e", text: "15rb", expected: null },
  );
  expect(runEvaluate(cases).stdout.trim().split("\n")).toEqual([
    'rejected c: expected 15000.00 IDR, received noPrice from "HARGA"',
    'wrong d: expected 15000.00 IDR, received 15000 THB from "฿15,000"',
    'wrong e: expected a rejection, received 15000 IDR from "15rb"',
    "Priced cases (3): 1 correct, 1 rejected, 1 wrong",
    "All cases (5): 2 correct, 1 rejected, 2 wrong",
  ]);
});

it("prints only one JSON object per case with --json", () => {
  const { stdout } = runEvaluate(serializeCases({ text: "15rb" }, { id: "b", text: "" }), "--json");
  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { id: "a", amount: "15000", currency: "IDR", durationMs: expect.any(Number) },
    { id: "b", amount: null, currency: null, durationMs: expect.any(Number) },
  ]);
});

it("accepts a byte order mark", () => {
  expect(runEvaluate(`\ufeff${serializeCases({ text: "15rb" })}`, "--json").status).toBe(0);
});

it.each([
  ["invalid JSON", "[{", "JSON"],
  [
    "an unknown currency",
    serializeCases({ text: "5", sourceCurrency: "QQQ" }),
    "[0].sourceCurrency",
  ],
  ["a missing label", serializeCases({ text: "5" }), 'Case a has no "expected" field'],
  ["a missing image", serializeCases({ file: "tag.jpg", expected: null }), "Cannot load image"],
])("exits with status 1 and names the cause for %s", (_description, fileContent, message) => {
  expect(runEvaluate(fileContent)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});

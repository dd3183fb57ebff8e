import type { CaseResult } from "./run-cases";

const OUTCOMES = ["correct", "rejected", "wrong"] as const;

type Outcome = (typeof OUTCOMES)[number];

/** A required rejection is "correct"; "rejected" is a price that was not read. */
export function getOutcome({ expected, reading }: CaseResult): Outcome {
  if (reading.status === "rejected") {
    return expected ? "rejected" : "correct";
  }
  const isMatch =
    expected?.currency === reading.currencyCode &&
    Number(expected.amount) === Number(reading.amount);
  return isMatch ? "correct" : "wrong";
}

function formatFailure(result: CaseResult): string {
  const { id, text, expected, reading } = result;
  const expectedText = expected ? `${expected.amount} ${expected.currency}` : "a rejection";
  const actualText =
    reading.status === "accepted" ? `${reading.amount} ${reading.currencyCode}` : reading.reason;
  const inputText = reading.status === "accepted" ? reading.rawText : text;
  const inputSuffix = inputText === undefined ? "" : ` from ${JSON.stringify(inputText)}`;
  return `${getOutcome(result)} ${id}: expected ${expectedText}, received ${actualText}${inputSuffix}`;
}

function formatCounts(label: string, results: CaseResult[]): string {
  const counts = OUTCOMES.map(
    (outcome) => `${results.filter((result) => getOutcome(result) === outcome).length} ${outcome}`,
  );
  return `${label} (${results.length}): ${counts.join(", ")}`;
}

/** One line per failure, then the counts. */
export function formatReport(results: CaseResult[]): string[] {
  const failures = results.filter((result) => getOutcome(result) !== "correct");
  const pricedResults = results.filter((result) => result.expected);
  return [
    ...failures.map(formatFailure),
    formatCounts("Priced cases", pricedResults),
    formatCounts("All cases", results),
  ];
}

export function formatJsonLine({ id, reading, durationMs }: CaseResult): string {
  const isAccepted = reading.status === "accepted";
  return JSON.stringify({
    id,
    amount: isAccepted ? reading.amount : null,
    currency: isAccepted ? reading.currencyCode : null,
    durationMs: Number(durationMs.toFixed(1)),
  });
}

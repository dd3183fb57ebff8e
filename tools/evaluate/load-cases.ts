import { readFileSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { isCurrentCurrency } from "@berapa/core/currencies/currency-table";
import { z } from "zod";

const amountSchema = z.union([z.string().regex(/^\d+(\.\d+)?$/), z.number()]);

const caseSchema = z
  .object({
    id: z.union([z.string(), z.number()]),
    sourceCurrency: z
      .string()
      .toUpperCase()
      .refine(isCurrentCurrency, "Expected a current ISO 4217 code"),
    text: z.string().optional(),
    file: z.string().optional(),
    /** null requires a rejection. */
    expected: z.object({ amount: amountSchema, currency: z.string().toUpperCase() }).nullish(),
  })
  .refine(
    ({ text, file }) => (text === undefined) !== (file === undefined),
    'Expected exactly one of "text" and "file"',
  );

export type EvaluationCase = z.infer<typeof caseSchema>;

/** Reads a JSON array of cases, and resolves each `file` against the directory of `casesPath`. */
export function loadCases(casesPath: string): EvaluationCase[] {
  // TextDecoder drops a byte order mark, which JSON.parse rejects.
  const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(casesPath)));
  const result = z.array(caseSchema).safeParse(json);
  if (!result.success) {
    throw new Error(`Invalid cases\n${z.prettifyError(result.error)}`);
  }
  return result.data.map((evaluationCase) => ({
    ...evaluationCase,
    file: evaluationCase.file && resolve(dirname(casesPath), evaluationCase.file),
  }));
}

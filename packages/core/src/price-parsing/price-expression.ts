import type { CurrencyMark } from "./currency-marks";
import { areContiguous, type Token } from "./tokenize-line";

/** A number with the marks, multipliers and endings that belong to it. */
export type PriceExpression = {
  /** Full-size digits and their separators: "1.299,90". */
  numberText: string;
  /** The "90" of 49⁹⁰; empty when absent. */
  smallDigits: string;
  /** The "99" of "35€ 99" or the "02" of "20 lira 2 kuruş"; empty when absent. */
  minorUnitDigits: string;
  multiplier: number;
  hasWholeEnding: boolean;
  marks: CurrencyMark[];
  tokens: Token[];
  /** The nearest tokens on each side, nearest first. */
  before: Token[];
  after: Token[];
};

/** True when a currency mark, a multiplier or a whole-amount ending identifies a price. */
export function hasPriceAffix({ marks, multiplier, hasWholeEnding }: PriceExpression): boolean {
  return marks.length > 0 || multiplier > 1 || hasWholeEnding;
}

/** True when the number has an affix, cents or a thousands group. */
export function hasPriceFormat(expression: PriceExpression): boolean {
  return (
    hasPriceAffix(expression) ||
    expression.smallDigits !== "" ||
    /\D\d{2,3}$/.test(expression.numberText)
  );
}

/** The preceding token, when no space separates it from the expression. */
export function getContiguousPrefix({ before, tokens }: PriceExpression): Token | undefined {
  return areContiguous(before[0], tokens[0]) ? before[0] : undefined;
}

/** The following token, when no space separates it from the expression. */
export function getContiguousSuffix({ after, tokens }: PriceExpression): Token | undefined {
  return areContiguous(tokens.at(-1), after[0]) ? after[0] : undefined;
}

/** The nearest preceding token other than the punctuation of "No.:". */
export function getLabel({ before }: PriceExpression): Token | undefined {
  return before.find((token) => !/^[.:=(]$/.test(token.text));
}

import { isAmbiguous } from "./ambiguity-rules";
import { joinNumbers } from "./join-numbers";
import { classifyNonPrices, type NonPriceKind } from "./non-prices";
import { hasPriceAffix, hasPriceFormat, type PriceExpression } from "./price-expression";
import { readExpressions } from "./read-expressions";
import { areContiguous, isTokenIn, type Token, tokenizeLine } from "./tokenize-line";
import { CONNECTORS } from "./vocabulary";

export type ParsedNumber = {
  expression: PriceExpression;
  /** A number that is not "valid" has no amount, but still competes in the selection. */
  status: "valid" | "range" | "ambiguous";
};

export type ParsedLine = {
  /** Excludes quantities, identifiers, dates, times and negative amounts. */
  numbers: ParsedNumber[];
  /** Currency marks that belong to no number and are not part of a word. */
  standaloneMarkTokens: Token[];
};

type ClassifiedExpression = { expression: PriceExpression; kind: NonPriceKind | null };

/** True for "50-80rb", "50/60", "2/$5" and "2-3 kg", but not for "15.000/500 g" or "9 € -15%". */
function isRange(
  left: ClassifiedExpression | undefined,
  right: ClassifiedExpression | undefined,
): boolean {
  if (!left || !right) {
    return false;
  }
  const [connector, afterConnector] = left.expression.after;
  if (!isTokenIn(connector, CONNECTORS) || afterConnector !== right.expression.tokens[0]) {
    return false;
  }
  const isLeftPrice =
    connector?.text === "/" ? hasPriceFormat(left.expression) : hasPriceAffix(left.expression);
  return !(isLeftPrice && right.kind === "quantity");
}

function findStandaloneMarkTokens(tokens: Token[], expressions: PriceExpression[]): Token[] {
  const consumedTokens = new Set(expressions.flatMap((expression) => expression.tokens));
  return tokens.filter((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isPartOfWord =
      ((previous?.kind === "word" || previous?.text === "'") && areContiguous(previous, token)) ||
      (next?.kind === "word" && areContiguous(token, next));
    // A line that holds nothing else, such as "TRY", is not a sentence.
    const isOnlyWord =
      tokens.length === 1 &&
      token.kind === "word" &&
      token.mark?.scope === "adjacent" &&
      !token.mark.isMinorUnit;
    return (
      (token.mark?.scope === "frame" || isOnlyWord) && !consumedTokens.has(token) && !isPartOfWord
    );
  });
}

/** Finds the numbers of one line that may be prices. */
export function parseLine(text: string, sourceCurrency: string): ParsedLine {
  const tokens = joinNumbers(tokenizeLine(text, sourceCurrency));
  const expressions = readExpressions(tokens);
  const kinds = classifyNonPrices(expressions, sourceCurrency);
  const classified = expressions.map((expression, index) => ({
    expression,
    kind: kinds[index] ?? null,
  }));

  const numbers = classified.flatMap((current, index): ParsedNumber[] => {
    const { expression, kind } = current;
    if (kind !== null) {
      return [];
    }
    if (isRange(classified[index - 1], current) || isRange(current, classified[index + 1])) {
      return [{ expression, status: "range" }];
    }
    return [{ expression, status: isAmbiguous(expression) ? "ambiguous" : "valid" }];
  });
  return { numbers, standaloneMarkTokens: findStandaloneMarkTokens(tokens, expressions) };
}

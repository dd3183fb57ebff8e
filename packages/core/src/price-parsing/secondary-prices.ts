import { getLabel, type PriceExpression } from "./price-expression";
import { isTokenIn, isUnit } from "./tokenize-line";
import { SECONDARY_PREFIXES, SECONDARY_SUFFIXES, UNIT_PRICE_MARKERS } from "./vocabulary";

const PRICE_NOUNS = new Set(["price", "fiyat", "fiyati", "pris"]);

export function isUnitPrice({ after }: PriceExpression): boolean {
  return isTokenIn(after[0], UNIT_PRICE_MARKERS) && after.length > 1;
}

/** "unit price", "eski fiyat", "kg fiyatı", "per kg". */
function hasTwoWordLabel({ before }: PriceExpression): boolean {
  const [noun, qualifier] = before.filter((token) => token.kind !== "symbol");
  if (isTokenIn(noun, PRICE_NOUNS)) {
    return isTokenIn(qualifier, SECONDARY_PREFIXES) || isUnit(qualifier);
  }
  return isUnit(noun) && isTokenIn(qualifier, UNIT_PRICE_MARKERS);
}

/** True for a unit price, a former price, a discount, a surcharge or a tax. */
export function isSecondaryPrice(expression: PriceExpression): boolean {
  return (
    isUnitPrice(expression) ||
    isTokenIn(getLabel(expression), SECONDARY_PREFIXES) ||
    isTokenIn(expression.after[0], SECONDARY_SUFFIXES) ||
    hasTwoWordLabel(expression)
  );
}

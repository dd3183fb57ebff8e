import { getMinorUnitCount, getSeparatorStyles } from "../currencies/currency-table";

const GROUP_LENGTH = 3;
const CENT_DIGIT_COUNT = 2;

/** Currencies written in lakhs and crores: 1,23,456. */
const LAKH_CURRENCY_CODES = ["BDT", "BTN", "INR", "LKR", "NPR", "PKR"];

export type NumberContext = {
  currencyCode: string;
  hasMultiplier: boolean;
  /** Accepts a space as a group mark even if no style of the currency has it. */
  allowsSpaceGroups: boolean;
  /** An ending or separate minor units show that the number has no fraction of its own. */
  isWholeAmount: boolean;
  isUnitPrice: boolean;
};

function isValidGrouping(groups: string[], currencyCode: string): boolean {
  const text = groups.join(",");
  const isLakhGrouping =
    LAKH_CURRENCY_CODES.includes(currencyCode) && /^[1-9]\d?(,\d\d)+,\d{3}$/.test(text);
  return isLakhGrouping || /^[1-9]\d{0,2}(,\d{3})+$/.test(text);
}

function isGroupMark(separator: string, currencyCode: string): boolean {
  return getSeparatorStyles(currencyCode).some((style) => style.groupMark === separator);
}

function parseGroups(groups: string[], groupMark: string, context: NumberContext): string | null {
  // Where spaces do not group digits, "2 150" may be a quantity followed by a price.
  const mayBeTwoNumbers =
    groupMark === " " &&
    !isGroupMark(" ", context.currencyCode) &&
    !context.allowsSpaceGroups &&
    !groups[1]?.startsWith("0");
  return !mayBeTwoNumbers && isValidGrouping(groups, context.currencyCode) ? groups.join("") : null;
}

/** The role of a single dot or comma that exactly three digits follow. */
function getThreeDigitRole(separator: string, context: NumberContext): "group" | "decimal" | null {
  const { currencyCode } = context;
  const isGroup = isGroupMark(separator, currencyCode);
  const isDecimal = getSeparatorStyles(currencyCode).some(
    (style) => style.decimalMark === separator,
  );
  // EUR has both roles for each mark, and fuel is priced to three decimals: "1,859 €/l".
  if (isGroup && isDecimal && (context.hasMultiplier || context.isUnitPrice)) {
    return null;
  }
  if (context.hasMultiplier) {
    return isDecimal ? "decimal" : "group";
  }
  const minorUnitCount = getMinorUnitCount(currencyCode);
  if (minorUnitCount === GROUP_LENGTH) {
    return "decimal";
  }
  return isGroup || minorUnitCount === 0 || context.isWholeAmount ? "group" : null;
}

function parseOneSeparator(
  groups: string[],
  separator: string,
  context: NumberContext,
): string | null {
  const [integer = "", fraction = ""] = groups;
  const decimalText = `${integer || "0"}.${fraction}`;
  if (fraction.length <= CENT_DIGIT_COUNT) {
    return context.hasMultiplier || getMinorUnitCount(context.currencyCode) > 0
      ? decimalText
      : null;
  }
  const role = fraction.length === GROUP_LENGTH ? getThreeDigitRole(separator, context) : null;
  if (role === "group") {
    return parseGroups(groups, separator, context);
  }
  return role === "decimal" ? decimalText : null;
}

function parseGroupedDecimal(
  groups: string[],
  groupMark: string,
  decimalMark: string,
  context: NumberContext,
): string | null {
  const { currencyCode } = context;
  // A space or an apostrophe is never a decimal mark, so it needs no style to settle its role.
  const isKnownStyle =
    !isDotOrComma(groupMark) ||
    getSeparatorStyles(currencyCode).some(
      (style) => style.groupMark === groupMark && style.decimalMark === decimalMark,
    );
  const fraction = groups.at(-1) ?? "";
  const maxFractionLength = Math.max(CENT_DIGIT_COUNT, getMinorUnitCount(currencyCode));
  if (!isKnownStyle || !isDotOrComma(decimalMark) || fraction.length > maxFractionLength) {
    return null;
  }
  const integer = parseGroups(groups.slice(0, -1), groupMark, context);
  return integer === null ? null : `${integer}.${fraction}`;
}

function isDotOrComma(separator: string): boolean {
  return separator === "." || separator === ",";
}

/** Converts digits and separators to a decimal string; null when malformed or ambiguous. */
export function parseSeparators(numberText: string, context: NumberContext): string | null {
  if (/^0\d/.test(numberText)) {
    return null;
  }
  const groups = numberText.split(/\D/);
  const separators = [...numberText.replace(/\d/g, "")];
  const lastSeparator = separators.pop();
  if (lastSeparator === undefined) {
    return numberText;
  }
  if (separators.length === 0 && isDotOrComma(lastSeparator)) {
    return parseOneSeparator(groups, lastSeparator, context);
  }
  const groupMark = separators[0] ?? lastSeparator;
  if (separators.some((separator) => separator !== groupMark)) {
    return null;
  }
  return groupMark === lastSeparator
    ? parseGroups(groups, groupMark, context)
    : parseGroupedDecimal(groups, groupMark, lastSeparator, context);
}

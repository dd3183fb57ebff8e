import type { ReactElement } from "react";
import type { DecimalValue } from "../i18n/number-formatters";
import { useFormatters } from "../i18n/use-formatters";
import { type FigureAppearance, FigureText } from "./figure-text";

type MoneyTextProps = FigureAppearance & {
  amount: DecimalValue;
  currencyCode: string;
  codePosition?: "after" | "before" | "hidden";
  /** Above 1, it precedes the amount: "2 × 45,000 IDR". */
  quantity?: number;
};

/** Renders every amount. It shrinks to fit its parent and never wraps or truncates. */
export function MoneyText({
  amount,
  currencyCode,
  codePosition = "after",
  quantity = 1,
  ...appearance
}: MoneyTextProps): ReactElement {
  const { formatAmount } = useFormatters();
  const quantityPrefix = quantity > 1 ? `${quantity} × ` : "";
  const codePrefix = codePosition === "before" ? `${currencyCode} ` : "";
  return (
    <FigureText
      figure={`${quantityPrefix}${codePrefix}${formatAmount(amount, currencyCode)}`}
      unit={codePosition === "after" ? currencyCode : undefined}
      {...appearance}
    />
  );
}

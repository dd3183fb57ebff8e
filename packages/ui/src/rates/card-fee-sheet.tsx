import type { ReactElement } from "react";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { type OptionalAmountProps, OptionalAmountSheet } from "../settings/optional-amount-sheet";

/** Low enough that 2.5 typed without its separator is refused. */
const MAX_CARD_FEE_PERCENT = "20";
const CARD_FEE_FRACTION_DIGIT_COUNT = 2;

export function CardFeeSheet(sheetProps: OptionalAmountProps): ReactElement {
  const t = useTranslate();
  const { formatPercent } = useFormatters();
  return (
    <OptionalAmountSheet
      title={t("rates.cardFee.title")}
      subtitle={t("rates.cardFee.subtitle")}
      unit="%"
      fractionDigitCount={CARD_FEE_FRACTION_DIGIT_COUNT}
      maxAmount={MAX_CARD_FEE_PERCENT}
      getCaption={() => t("rates.cardFee.range", { percent: formatPercent(MAX_CARD_FEE_PERCENT) })}
      {...sheetProps}
    />
  );
}

import { calculateSurcharge } from "@berapa/core/bill/surcharge";
import type { Money } from "@berapa/core/money/money";
import type { ReactElement } from "react";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { AmountSheet } from "../money/amount-sheet";

const MAX_PERCENT = "100";
/** Some sales taxes need three, such as 8.875%. */
const PERCENT_FRACTION_DIGIT_COUNT = 3;

export type SurchargeSheetProps = {
  kind: "service" | "tax";
  billTotal: Money;
  /** `note` names the kind and the percentage: "Service 10%". */
  onSubmit(surcharge: Money, note: string): void;
  onClose(): void;
};

export function SurchargeSheet({
  kind,
  billTotal,
  onSubmit,
  onClose,
}: SurchargeSheetProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode, formatPercent } = useFormatters();
  const { currencyCode } = billTotal;

  function getCaption(percent: string | null): string {
    if (percent === null) {
      return t("total.surcharge.prompt");
    }
    const surcharge = calculateSurcharge(billTotal, percent);
    if (surcharge === null) {
      return t("total.surcharge.tooSmall");
    }
    const amount = formatAmountWithCode(surcharge.amount, currencyCode);
    return t("total.surcharge.preview", { amount });
  }

  function handleSubmit(percent: string): void {
    const surcharge = calculateSurcharge(billTotal, percent);
    if (surcharge !== null) {
      onSubmit(surcharge, t(`total.surcharge.${kind}.note`, { percent: formatPercent(percent) }));
    }
  }

  return (
    <AmountSheet
      title={t(`total.surcharge.${kind}.title`)}
      subtitle={t("total.surcharge.subtitle", {
        amount: formatAmountWithCode(billTotal.amount, currencyCode),
      })}
      initialAmount={null}
      unit="%"
      fractionDigitCount={PERCENT_FRACTION_DIGIT_COUNT}
      maxAmount={MAX_PERCENT}
      submitLabel={t("total.surcharge.submit")}
      getCaption={getCaption}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}

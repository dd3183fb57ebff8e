import type { CustomRate } from "@berapa/core/money/conversion-terms";
import { compareCustomRate, getCustomDisplayRate } from "@berapa/core/rates/compare-custom-rate";
import type { RateSet } from "@berapa/core/rates/rate-set";
import type { ReactElement } from "react";
import { CurrencyTile } from "../currencies/currency-tile";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { ListRow } from "../primitives/list-row";
import { useComparisonText } from "./use-comparison-text";

type CustomRateRowProps = {
  receivedCurrency: string;
  customRate: CustomRate;
  homeCurrency: string;
  rateSet: RateSet | null;
  onPress(): void;
};

export function CustomRateRow({
  receivedCurrency,
  customRate,
  homeCurrency,
  rateSet,
  onPress,
}: CustomRateRowProps): ReactElement {
  const t = useTranslate();
  const { formatExchangeRate } = useFormatters();
  const displayRate = getCustomDisplayRate(receivedCurrency, customRate);
  const comparison = compareCustomRate(receivedCurrency, customRate, rateSet);
  const comparisonText = useComparisonText(comparison);
  return (
    <ListRow
      leading={
        <CurrencyTile
          currencyCode={receivedCurrency}
          tone={comparison.status === "implausible" ? "warning" : "primary"}
        />
      }
      title={displayRate === null ? receivedCurrency : formatExchangeRate(displayRate)}
      subtitle={
        receivedCurrency === homeCurrency
          ? t("rates.custom.unused", { currencyCode: homeCurrency })
          : comparisonText
      }
      onPress={onPress}
    />
  );
}

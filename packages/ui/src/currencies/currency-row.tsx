import { getCurrencyName } from "@berapa/core/currencies/currency-names";
import { getMarketDisplayRate } from "@berapa/core/money/display-rate";
import type { RateSet } from "@berapa/core/rates/rate-set";
import type { ReactElement } from "react";
import { useLocale } from "../i18n/locale";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { RadioRow } from "../primitives/radio-row";
import { CurrencyTile } from "./currency-tile";

type CurrencyRowProps = {
  currencyCode: string;
  homeCurrency: string;
  rateSet: RateSet | null;
  isSelected: boolean;
  onSelect(currencyCode: string): void;
};

export function CurrencyRow({
  currencyCode,
  homeCurrency,
  rateSet,
  isSelected,
  onSelect,
}: CurrencyRowProps): ReactElement {
  const t = useTranslate();
  const { languageCode } = useLocale();
  const { formatRate } = useFormatters();

  function formatSubtitle(): string {
    const displayRate = getMarketDisplayRate(currencyCode, homeCurrency, rateSet);
    if (displayRate === null) {
      return currencyCode;
    }
    const rateKey =
      displayRate.baseCurrency === homeCurrency ? "unitsPerHomeUnit" : "homeUnitsPerUnit";
    const rate = formatRate(displayRate.rate);
    return `${currencyCode} · ${t(`currencies.${rateKey}`, { rate, homeCurrency })}`;
  }

  return (
    <RadioRow
      title={getCurrencyName(currencyCode, languageCode)}
      subtitle={formatSubtitle()}
      leading={<CurrencyTile currencyCode={currencyCode} />}
      isSelected={isSelected}
      onPress={() => onSelect(currencyCode)}
    />
  );
}

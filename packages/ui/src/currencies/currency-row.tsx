import { getCurrencyName } from "@berapa/core/currencies/currency-names";
import { getCurrencySymbol } from "@berapa/core/currencies/currency-table";
import { getMarketDisplayRate } from "@berapa/core/money/display-rate";
import type { RateSet } from "@berapa/core/rates/rate-set";
import type { ReactElement } from "react";
import { useLocale } from "../i18n/locale";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { IconTile } from "../primitives/icon-tile";
import { RadioRow } from "../primitives/radio-row";

/** Symbols that IBM Plex Sans lacks: Armenian, Arabic, Bengali and Khmer ones, manat and lari. */
const UNSUPPORTED_SYMBOL = /[\u058f\u060b\u0621-\u064a\u09f3\u17db\u20bc\u20be]/;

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
  const symbol = getCurrencySymbol(currencyCode);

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
      leading={<IconTile text={UNSUPPORTED_SYMBOL.test(symbol) ? currencyCode : symbol} />}
      isSelected={isSelected}
      onPress={() => onSelect(currencyCode)}
    />
  );
}

import { getRegionName } from "@berapa/core/currencies/currency-names";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactElement } from "react";
import { useLocale } from "../i18n/locale";
import { useTranslate } from "../i18n/use-translate";
import { SuggestionBar } from "./suggestion-bar";

type CurrencySuggestionProps = {
  regionCode: string;
  currencyCode: string;
  onAccept(currencyCode: string): void;
  onDismiss?(): void;
};

export function CurrencySuggestion({
  regionCode,
  currencyCode,
  onAccept,
  onDismiss,
}: CurrencySuggestionProps): ReactElement {
  const t = useTranslate();
  const regionName = getRegionName(regionCode, useLocale().languageCode);
  return (
    <SuggestionBar
      icon={MapPinIcon}
      message={t("currencies.suggestion.question", { regionName })}
      acceptLabel={t("currencies.suggestion.accept", { currencyCode })}
      onAccept={() => onAccept(currencyCode)}
      onDismiss={onDismiss}
    />
  );
}

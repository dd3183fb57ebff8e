import { useRateSet } from "@berapa/client/rates/rate-cache";
import { useSettings } from "@berapa/client/settings/use-settings";
import { CurrencyPicker, type CurrencyPickerProps } from "@berapa/ui/currencies/currency-picker";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import type { ReactElement } from "react";

type CurrencyPickerSheetProps = Pick<
  CurrencyPickerProps,
  "title" | "subtitle" | "selectedCurrency" | "onSelect" | "onClose"
>;

export function CurrencyPickerSheet(pickerProps: CurrencyPickerSheetProps): ReactElement {
  const t = useTranslate();
  const { homeCurrency, recentCurrencies } = useSettings();
  const rateSet = useRateSet();
  const currencyCodes = [pickerProps.selectedCurrency, ...recentCurrencies, homeCurrency];
  return (
    <CurrencyPicker
      pinnedSection={{ title: t("currencies.recent"), currencyCodes }}
      homeCurrency={homeCurrency}
      rateSet={rateSet}
      {...pickerProps}
    />
  );
}

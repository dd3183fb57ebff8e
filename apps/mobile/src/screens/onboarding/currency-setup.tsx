import { useRateSet } from "@berapa/client/rates/rate-cache";
import { useTimeZoneCurrency } from "@berapa/client/settings/currency-suggestion";
import { CurrencyPicker } from "@berapa/ui/currencies/currency-picker";
import { CurrencySuggestion } from "@berapa/ui/currencies/currency-suggestion";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { CurrenciesStep } from "@berapa/ui/onboarding/currencies-step";
import { type ReactElement, useState } from "react";

export type CurrencyPair = { home: string; source: string };

const SUGGESTED_CURRENCIES = { home: ["USD", "EUR", "GBP", "AUD"], source: ["IDR", "THB", "TRY"] };

type CurrencySetupProps = {
  currencies: CurrencyPair;
  onChange(currencies: CurrencyPair): void;
  onContinue(): void;
};

export function CurrencySetup({
  currencies,
  onChange,
  onContinue,
}: CurrencySetupProps): ReactElement {
  const t = useTranslate();
  const rateSet = useRateSet();
  const timeZoneCurrency = useTimeZoneCurrency();
  const [pickerField, setPickerField] = useState<keyof CurrencyPair | null>(null);

  function selectCurrency(field: keyof CurrencyPair, currencyCode: string): void {
    onChange({ ...currencies, [field]: currencyCode });
    setPickerField(null);
  }

  const suggestion = timeZoneCurrency !== null &&
    timeZoneCurrency.currencyCode !== currencies.source && (
      <CurrencySuggestion
        {...timeZoneCurrency}
        onAccept={(currencyCode) => selectCurrency("source", currencyCode)}
      />
    );

  return (
    <>
      <CurrenciesStep
        homeCurrency={currencies.home}
        sourceCurrency={currencies.source}
        rateSet={rateSet}
        suggestion={suggestion}
        onHomeCurrencyPress={() => setPickerField("home")}
        onSourceCurrencyPress={() => setPickerField("source")}
        onContinue={onContinue}
      />
      {pickerField !== null && (
        <CurrencyPicker
          title={t(`currencies.${pickerField}.title`)}
          subtitle={t(`currencies.${pickerField}.subtitle`)}
          selectedCurrency={currencies[pickerField]}
          pinnedSection={{
            title: t("currencies.suggested"),
            currencyCodes: [currencies[pickerField], ...SUGGESTED_CURRENCIES[pickerField]],
          }}
          homeCurrency={currencies.home}
          rateSet={rateSet}
          onSelect={(currencyCode) => selectCurrency(pickerField, currencyCode)}
          onClose={() => setPickerField(null)}
        />
      )}
    </>
  );
}

import { useConversionContext } from "@berapa/client/rates/conversion-context";
import { useSettings } from "@berapa/client/settings/use-settings";
import { getMinorUnitCount } from "@berapa/core/currencies/currency-table";
import { type ConversionTerms, createConversionTerms } from "@berapa/core/money/conversion-terms";
import { listDisplayAmounts } from "@berapa/core/money/display-amounts";
import type { Money } from "@berapa/core/money/money";
import { useFormatters } from "@berapa/ui/i18n/use-formatters";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { AmountSheet } from "@berapa/ui/money/amount-sheet";
import { DropdownChip } from "@berapa/ui/primitives/dropdown-chip";
import { type ReactElement, useState } from "react";
import { CurrencyPickerSheet } from "./currency-picker-sheet";

type PriceSheetProps = {
  title: string;
  initialAmount: string | null;
  initialCurrency: string;
  /** A saved entry's terms. They replace the current rates while its currency is selected. */
  storedTerms?: ConversionTerms;
  submitLabel?: string;
  onSubmit(price: Money): void;
  onClose(): void;
};

export function PriceSheet({
  initialCurrency,
  storedTerms,
  onSubmit,
  ...sheetProps
}: PriceSheetProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const { showUsd } = useSettings();
  const context = useConversionContext();
  const [currencyCode, setCurrencyCode] = useState(initialCurrency);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const terms =
    storedTerms?.sourceCurrency === currencyCode
      ? storedTerms
      : createConversionTerms(currencyCode, context);

  function formatConversion(amount: string | null): string {
    const displayAmounts = listDisplayAmounts(amount ?? "0", 1, terms, showUsd);
    if (displayAmounts.length === 0) {
      return t("result.ratesUnavailable");
    }
    return displayAmounts
      .filter((money) => money.currencyCode !== currencyCode)
      .map((money) => formatAmountWithCode(money.amount, money.currencyCode))
      .join(" · ");
  }

  function handleCurrencySelect(selectedCurrency: string): void {
    setCurrencyCode(selectedCurrency);
    setIsPickerOpen(false);
  }

  return (
    <>
      <AmountSheet
        unit={currencyCode}
        fractionDigitCount={getMinorUnitCount(currencyCode)}
        headerTrailing={
          <DropdownChip
            label={currencyCode}
            aria-label={t("currencies.price.change", { currencyCode })}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        getCaption={formatConversion}
        onSubmit={(amount) => onSubmit({ amount, currencyCode })}
        {...sheetProps}
      />
      {isPickerOpen && (
        <CurrencyPickerSheet
          title={t("currencies.price.title")}
          subtitle={t("currencies.price.subtitle")}
          selectedCurrency={currencyCode}
          onSelect={handleCurrencySelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

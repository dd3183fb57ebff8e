import { useAppStores } from "@berapa/client/app/app-stores";
import { changeSourceCurrency } from "@berapa/client/settings/settings-actions";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import type { ReactElement } from "react";
import { CurrencyPickerSheet } from "./currency-picker-sheet";

/** Saves the selected currency as the source currency, and then calls `onClose`. */
export function SourceCurrencySheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useTranslate();
  const stores = useAppStores();
  const { sourceCurrency } = useSettings();

  async function handleSelect(currencyCode: string): Promise<void> {
    if (await changeSourceCurrency(stores, currencyCode)) {
      onClose();
    }
  }

  return (
    <CurrencyPickerSheet
      title={t("currencies.source.title")}
      subtitle={t("currencies.source.subtitle")}
      selectedCurrency={sourceCurrency}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}

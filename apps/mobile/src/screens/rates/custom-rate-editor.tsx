import { useAppStores } from "@berapa/client/app/app-stores";
import { useRateSet } from "@berapa/client/rates/rate-cache";
import { setCustomRate } from "@berapa/client/settings/settings-actions";
import { useSettings } from "@berapa/client/settings/use-settings";
import type { CustomRate } from "@berapa/core/money/conversion-terms";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { CustomRateSheet } from "@berapa/ui/rates/custom-rate-sheet";
import {
  createExchangeForm,
  type ExchangeSide,
  setExchangeCurrency,
} from "@berapa/ui/rates/exchange-form";
import { useToast } from "@berapa/ui/states/toast-provider";
import { type ReactElement, useState } from "react";
import { CurrencyPickerSheet } from "../currencies/currency-picker-sheet";

/** `storedRate` is null for a new rate. */
export type EditedRate = { receivedCurrency: string; storedRate: CustomRate | null };

export function CustomRateEditor({
  receivedCurrency,
  storedRate,
  onClose,
}: EditedRate & { onClose(): void }): ReactElement {
  const stores = useAppStores();
  const t = useTranslate();
  const { showToast } = useToast();
  const { homeCurrency, customRates } = useSettings();
  const rateSet = useRateSet();
  const [initialForm] = useState(() =>
    createExchangeForm(receivedCurrency, storedRate, homeCurrency),
  );
  const [form, setForm] = useState(initialForm);
  const [pickerSide, setPickerSide] = useState<ExchangeSide | null>(null);

  const { currencyCode } = form.received;
  const replacesOtherRate = storedRate === null && currencyCode in customRates;

  function handleSelectCurrency(side: ExchangeSide, selectedCurrency: string): void {
    setForm(setExchangeCurrency(form, side, selectedCurrency));
    setPickerSide(null);
  }

  async function handleSave(customRate: CustomRate): Promise<void> {
    if (await setCustomRate(stores, currencyCode, customRate)) {
      onClose();
    }
  }

  async function handleRemove(): Promise<void> {
    if (await setCustomRate(stores, currencyCode, null)) {
      onClose();
      showToast({
        message: t("rates.custom.removed", { currencyCode }),
        onUndo: () => setCustomRate(stores, currencyCode, storedRate),
      });
    }
  }

  return (
    <>
      <CustomRateSheet
        subtitle={replacesOtherRate ? t("rates.custom.replaces", { currencyCode }) : undefined}
        form={form}
        homeCurrency={homeCurrency}
        rateSet={rateSet}
        hasUnsavedInput={form !== initialForm}
        onChangeForm={setForm}
        onChangeCurrency={setPickerSide}
        onSave={handleSave}
        onRemove={storedRate === null ? undefined : handleRemove}
        onClose={onClose}
      />
      {pickerSide !== null && (
        <CurrencyPickerSheet
          title={t(`rates.custom.${pickerSide}Currency`)}
          subtitle={t("rates.custom.addSubtitle")}
          selectedCurrency={form[pickerSide].currencyCode}
          onSelect={(selectedCurrency) => handleSelectCurrency(pickerSide, selectedCurrency)}
          onClose={() => setPickerSide(null)}
        />
      )}
    </>
  );
}

import { useAppStores } from "@berapa/client/app/app-stores";
import { useRateSet } from "@berapa/client/rates/rate-cache";
import { changeHomeCurrency } from "@berapa/client/settings/settings-actions";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { HomeCurrencySheet } from "@berapa/ui/settings/home-currency-sheet";
import { ProgressDialog } from "@berapa/ui/states/progress-dialog";
import { useToast } from "@berapa/ui/states/toast-provider";
import { type ReactElement, useState } from "react";
import { CurrencyPickerSheet } from "../currencies/currency-picker-sheet";

type FlowStep =
  | { name: "selecting" }
  | { name: "confirming"; currencyCode: string }
  | { name: "recalculating"; progress: number };

/** Selects, confirms and applies a new home currency. It starts when mounted. */
export function HomeCurrencyFlow({ onClose }: { onClose(): void }): ReactElement {
  const stores = useAppStores();
  const t = useTranslate();
  const settings = useSettings();
  const rateSet = useRateSet();
  const { showToast, hideToast } = useToast();
  const [step, setStep] = useState<FlowStep>({ name: "selecting" });

  function handleSelect(currencyCode: string): void {
    if (currencyCode === settings.homeCurrency) {
      onClose();
    } else {
      setStep({ name: "confirming", currencyCode });
    }
  }

  function showProgress(progress: number): void {
    setStep({ name: "recalculating", progress });
  }

  async function handleConfirm(currencyCode: string): Promise<void> {
    // A pending Undo of a removed limit holds an amount in the previous currency.
    hideToast();
    showProgress(0);
    if (await changeHomeCurrency(stores, currencyCode, showProgress)) {
      onClose();
      showToast({ message: t("settings.homeCurrency.changed", { currencyCode }) });
    } else {
      setStep({ name: "confirming", currencyCode });
    }
  }

  switch (step.name) {
    case "selecting":
      return (
        <CurrencyPickerSheet
          title={t("currencies.home.title")}
          subtitle={t("currencies.home.subtitle")}
          selectedCurrency={settings.homeCurrency}
          onSelect={handleSelect}
          onClose={onClose}
        />
      );
    case "confirming":
      return (
        <HomeCurrencySheet
          settings={settings}
          currencyCode={step.currencyCode}
          rateSet={rateSet}
          onConfirm={() => handleConfirm(step.currencyCode)}
          onCancel={onClose}
        />
      );
    case "recalculating":
      return (
        <ProgressDialog title={t("settings.homeCurrency.progress")} progress={step.progress} />
      );
  }
}

import { useAppStores } from "@berapa/client/app/app-stores";
import { useSpending } from "@berapa/client/limits/spending";
import {
  dismissCurrencySuggestion,
  useCurrencySuggestion,
} from "@berapa/client/settings/currency-suggestion";
import { changeSourceCurrency } from "@berapa/client/settings/settings-actions";
import { selectLimitAlert } from "@berapa/core/limits/limit-progress";
import { CurrencySuggestion } from "@berapa/ui/currencies/currency-suggestion";
import { LimitBanner } from "@berapa/ui/limits/limit-banner";
import { SPACE } from "@berapa/ui/theme/tokens";
import { useIsShortScreen } from "@berapa/ui/theme/use-is-short-screen";
import type { ReactElement } from "react";

export function ScanBanners(): ReactElement {
  const stores = useAppStores();
  const isShortScreen = useIsShortScreen();
  const suggestion = useCurrencySuggestion();
  const limitAlert = selectLimitAlert(useSpending().limits);

  async function acceptSuggestion(currencyCode: string): Promise<void> {
    if (await changeSourceCurrency(stores, currencyCode)) {
      dismissCurrencySuggestion(stores);
    }
  }

  return (
    <>
      {suggestion && (
        <CurrencySuggestion
          {...suggestion}
          onAccept={acceptSuggestion}
          onDismiss={() => dismissCurrencySuggestion(stores)}
        />
      )}
      {limitAlert && (
        <LimitBanner progress={limitAlert} style={isShortScreen && { paddingVertical: SPACE.xs }} />
      )}
    </>
  );
}

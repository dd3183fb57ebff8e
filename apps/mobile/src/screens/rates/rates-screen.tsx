import { useAppStores } from "@berapa/client/app/app-stores";
import { useRateAge, useRateSet } from "@berapa/client/rates/rate-cache";
import {
  type RateRefreshOutcome,
  refreshRates,
  useIsRefreshingRates,
} from "@berapa/client/rates/refresh-rates";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { MarketRateCard } from "@berapa/ui/rates/market-rate-card";
import { RateRefreshBanner } from "@berapa/ui/rates/rate-refresh-banner";
import { Screen } from "@berapa/ui/shell/screen";
import { ScreenHeader } from "@berapa/ui/shell/screen-header";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { RealCostSection } from "./real-cost-section";

export function RatesScreen(): ReactElement {
  const stores = useAppStores();
  const router = useRouter();
  const t = useTranslate();
  const { sourceCurrency, homeCurrency } = useSettings();
  const rateSet = useRateSet();
  const rateAge = useRateAge();
  const isRefreshing = useIsRefreshingRates();
  const [outcome, setOutcome] = useState<RateRefreshOutcome | null>(null);

  async function handleRefresh(): Promise<void> {
    setOutcome(null);
    setOutcome(await refreshRates(stores));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("rates.title")}
          subtitle={t("rates.subtitle")}
          onBack={router.back}
        />
      }
    >
      <MarketRateCard
        sourceCurrency={sourceCurrency}
        homeCurrency={homeCurrency}
        rateSet={rateSet}
        rateAge={rateAge}
        isRefreshing={isRefreshing}
        onRefresh={handleRefresh}
      />
      {outcome && <RateRefreshBanner outcome={outcome} onDismiss={() => setOutcome(null)} />}
      <RealCostSection />
    </Screen>
  );
}

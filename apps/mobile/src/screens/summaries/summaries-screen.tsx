import { useIsPro } from "@berapa/client/billing/entitlement-status";
import type { SummaryPeriod } from "@berapa/core/summaries/period-summary";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { SegmentedControl } from "@berapa/ui/primitives/segmented-control";
import { Screen } from "@berapa/ui/shell/screen";
import { ScreenHeader } from "@berapa/ui/shell/screen-header";
import { LockedSummary } from "@berapa/ui/summaries/locked-summary";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { PeriodView } from "./period-view";

const SUMMARY_PERIODS: SummaryPeriod[] = ["week", "month"];

export function SummariesScreen(): ReactElement {
  const t = useTranslate();
  const router = useRouter();
  const isPro = useIsPro();
  const [period, setPeriod] = useState<SummaryPeriod>("week");

  return (
    <Screen
      hasTabBar
      header={
        <>
          <ScreenHeader title={t("common.tabs.summaries")} subtitle={t("summaries.subtitle")} />
          <SegmentedControl<SummaryPeriod>
            label={t("summaries.period")}
            options={SUMMARY_PERIODS.map((value) => ({
              value,
              label: t(`summaries.${value}.label`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
    >
      {isPro ? (
        <PeriodView key={period} period={period} />
      ) : (
        <LockedSummary
          period={period}
          onUnlock={() => router.navigate("/paywall?reason=summaries")}
        />
      )}
    </Screen>
  );
}

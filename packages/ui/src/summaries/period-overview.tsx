import type { LimitProgress } from "@berapa/core/limits/limit-progress";
import type { PeriodSummary } from "@berapa/core/summaries/period-summary";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { TotalsFigures } from "../entries/totals-figures";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { SPACE } from "../theme/tokens";
import { LimitLine } from "./chart-plot";
import { SpendingChart } from "./spending-chart";

const LEGEND_LINE_WIDTH = 20;

type PeriodOverviewProps = { summary: PeriodSummary; today: string };

export function PeriodOverview({ summary, today }: PeriodOverviewProps): ReactElement {
  const t = useTranslate();
  const { formatAmount } = useFormatters();
  const { period, dateRange, totals, dailyAverageAmount, limitLineAmount, limitProgress } = summary;

  function formatHomeAmount(amount: string): string {
    return formatAmount(amount, totals.homeCurrency);
  }

  function describeLimit(progress: LimitProgress): string {
    const limit = formatHomeAmount(progress.limitAmount);
    return progress.status === "exceeded"
      ? t("summaries.excess", { amount: formatHomeAmount(progress.excessAmount), limit })
      : t("summaries.remaining", { amount: formatHomeAmount(progress.remainingAmount), limit });
  }

  const figures = <TotalsFigures totals={totals} hasOtherCurrencies={false} />;
  if (totals.unconvertedCount === totals.entryCount) {
    return figures;
  }
  const average = t("summaries.dailyAverage", { amount: formatHomeAmount(dailyAverageAmount) });
  return (
    <View>
      {figures}
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {limitProgress ? `${describeLimit(limitProgress)} · ${average}` : average}
      </AppText>
      <SpendingChart key={`${period} ${dateRange.startDate}`} summary={summary} today={today} />
      {limitLineAmount !== null && (
        <View style={styles.legend}>
          <Svg width={LEGEND_LINE_WIDTH} height={2}>
            <LimitLine y={1} width={LEGEND_LINE_WIDTH} />
          </Svg>
          <AppText variant="caption" color="textSecondary" style={styles.legendLabel}>
            {t("summaries.chart.limitLine", { amount: formatHomeAmount(limitLineAmount) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: SPACE.sm },
  legend: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, marginTop: SPACE.xs },
  legendLabel: { flex: 1 },
});

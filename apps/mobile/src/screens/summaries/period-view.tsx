import { useOldestMonth, usePeriodSummary } from "@berapa/client/summaries/use-period-summary";
import { useToday } from "@berapa/client/time/current-time";
import { addPeriods, getPeriodRange } from "@berapa/core/calendar/local-date";
import type { SummaryPeriod } from "@berapa/core/summaries/period-summary";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { EmptyState } from "@berapa/ui/states/empty-state";
import { LoadingState } from "@berapa/ui/states/loading-state";
import { CategoryBreakdown } from "@berapa/ui/summaries/category-breakdown";
import { PeriodCard } from "@berapa/ui/summaries/period-card";
import { PeriodOverview } from "@berapa/ui/summaries/period-overview";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { type ReactElement, useState } from "react";

export function PeriodView({ period }: { period: SummaryPeriod }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const oldestMonth = useOldestMonth();
  // An offset instead of a date, so that the current period stays current after midnight.
  const [periodOffset, setPeriodOffset] = useState(0);
  const dateRange = getPeriodRange(period, addPeriods(today, periodOffset, period));
  const summary = usePeriodSummary(period, dateRange.startDate);

  function renderOverview(): ReactElement {
    if (summary === null) {
      return <LoadingState />;
    }
    if (summary.totals.entryCount === 0) {
      return (
        <EmptyState
          icon={ChartBarIcon}
          title={t(`summaries.${period}.empty`)}
          message={t("summaries.emptyMessage")}
        />
      );
    }
    return <PeriodOverview summary={summary} today={today} />;
  }

  return (
    <>
      <PeriodCard
        period={period}
        dateRange={dateRange}
        today={today}
        hasPrevious={oldestMonth !== null && dateRange.startDate > `${oldestMonth}-01`}
        hasNext={periodOffset < 0}
        onPrevious={() => setPeriodOffset(periodOffset - 1)}
        onNext={() => setPeriodOffset(periodOffset + 1)}
      >
        {renderOverview()}
      </PeriodCard>
      {summary && (
        <CategoryBreakdown
          categories={summary.categories}
          currencyCode={summary.totals.homeCurrency}
        />
      )}
    </>
  );
}

import { getPeriodRange, listDates } from "@berapa/core/calendar/local-date";
import type { CategorySpending, SummaryPeriod } from "@berapa/core/summaries/period-summary";
import type { ChartData } from "./chart-layout";

// The locked preview shows these constants, so that it holds none of the user's amounts.

const SAMPLE_DATE = "2026-06-01";
const SAMPLE_DAILY_LIMIT = 50;
const SAMPLE_DAY_AMOUNTS = [31, 44, 22, 58, 39, 18, 27, 35, 12, 46, 29];

export const SAMPLE_CATEGORIES: Omit<CategorySpending, "amount">[] = [
  { category: "food", share: 0.41 },
  { category: "groceries", share: 0.29 },
  { category: "transport", share: 0.18 },
  { category: "shopping", share: 0.12 },
];

export function createSampleChartData(period: SummaryPeriod): ChartData {
  const days = listDates(getPeriodRange(period, SAMPLE_DATE)).map((date, index) => {
    const amount = SAMPLE_DAY_AMOUNTS[index % SAMPLE_DAY_AMOUNTS.length] ?? 0;
    return { date, amount: String(amount), isOverLimitLine: amount > SAMPLE_DAILY_LIMIT };
  });
  return { days, limitLineAmount: String(SAMPLE_DAILY_LIMIT) };
}

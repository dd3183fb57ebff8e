import { type DateRange, getPeriodRange, isDateInRange, listDates } from "../calendar/local-date";
import type { Category } from "../entries/category";
import type { Entry } from "../entries/entry";
import { type EntryTotals, sumEntries, sumHomeAmounts } from "../entries/entry-totals";
import { groupEntries } from "../entries/group-entries";
import { getLimitProgress, type LimitProgress } from "../limits/limit-progress";
import type { ActiveLimit } from "../limits/limits";
import { Decimal } from "../money/decimal";
import { roundToMinorUnits } from "../money/money";

export type SummaryPeriod = "week" | "month";

export type DaySpending = { date: string; amount: string; isOverLimitLine: boolean };

/** `share` is the fraction of the period's total, from 0 to 1. */
export type CategorySpending = { category: Category; amount: string; share: number };

/** Amounts are in `totals.homeCurrency`. */
export type PeriodSummary = {
  period: SummaryPeriod;
  dateRange: DateRange;
  totals: EntryTotals;
  /** One item for every date of the period. */
  days: DaySpending[];
  /** Largest first; categories with no entry are left out. */
  categories: CategorySpending[];
  /** Over the days of the period up to today. */
  dailyAverageAmount: string;
  /** The period's limit per day, or the daily limit when the period has none. */
  limitLineAmount: string | null;
  limitProgress: LimitProgress | null;
};

type SummaryOptions = {
  period: SummaryPeriod;
  /** Any date in the period. */
  date: string;
  today: string;
  homeCurrency: string;
  activeLimits: ActiveLimit[];
};

function sumByCategory(entries: Entry[], totals: EntryTotals): CategorySpending[] {
  const totalAmount = new Decimal(totals.homeAmount);
  const entriesByCategory = groupEntries(entries, (entry) => entry.category);
  const categories = Array.from(entriesByCategory, ([category, categoryEntries]) => {
    const amount = sumHomeAmounts(categoryEntries, totals.homeCurrency);
    const share = totalAmount.isZero() ? 0 : Decimal.div(amount, totalAmount).toNumber();
    return { category, amount, share };
  });
  return categories.sort((first, second) => second.share - first.share);
}

/** Entries outside the period are ignored. */
export function summarizePeriod(entries: Entry[], options: SummaryOptions): PeriodSummary {
  const { period, today, homeCurrency, activeLimits } = options;
  const dateRange = getPeriodRange(period, options.date);
  const dates = listDates(dateRange);
  const elapsedDayCount = Math.max(dates.filter((date) => date <= today).length, 1);

  const periodEntries = entries.filter((entry) => isDateInRange(entry.localDate, dateRange));
  const entriesByDate = groupEntries(periodEntries, (entry) => entry.localDate);
  const totals = sumEntries(periodEntries, homeCurrency);

  const periodLimit = activeLimits.find((limit) => limit.period === period);
  const dailyLimit = activeLimits.find((limit) => limit.period === "day");
  const limitLineAmount = periodLimit
    ? roundToMinorUnits(Decimal.div(periodLimit.limitAmount, dates.length), homeCurrency)
    : (dailyLimit?.limitAmount ?? null);

  const days = dates.map((date) => {
    const amount = sumHomeAmounts(entriesByDate.get(date) ?? [], homeCurrency);
    const isOverLimitLine =
      limitLineAmount !== null && new Decimal(amount).greaterThan(limitLineAmount);
    return { date, amount, isOverLimitLine };
  });

  return {
    period,
    dateRange,
    totals,
    days,
    categories: sumByCategory(periodEntries, totals),
    dailyAverageAmount: roundToMinorUnits(
      Decimal.div(totals.homeAmount, elapsedDayCount),
      homeCurrency,
    ),
    limitLineAmount,
    limitProgress: periodLimit
      ? getLimitProgress(periodLimit, totals.homeAmount, homeCurrency)
      : null,
  };
}

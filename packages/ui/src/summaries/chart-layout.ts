import type { DaySpending, PeriodSummary } from "@berapa/core/summaries/period-summary";

export const PLOT_HEIGHT = 120;

/** Leaves room for the connector between the tallest bar and its callout. */
const MAX_BAR_HEIGHT = 112;
/** Keeps a day with no or little spending visible. */
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.72;

export type ChartData = Pick<PeriodSummary, "days" | "limitLineAmount">;

export type ChartBar = { day: DaySpending; centerX: number; topY: number; isEmpty: boolean };

export type ChartLayout = {
  width: number;
  barWidth: number;
  bars: ChartBar[];
  limitLineY: number | null;
};

export function clampNumber(value: number, minValue: number, maxValue: number): number {
  return Math.max(minValue, Math.min(value, maxValue));
}

/** Coordinates are points from the plot's top left. The scale fits every bar and the limit line. */
export function calculateChartLayout(
  { days, limitLineAmount }: ChartData,
  width: number,
): ChartLayout {
  const maxAmount = Math.max(Number(limitLineAmount), ...days.map((day) => Number(day.amount)));
  const columnWidth = width / days.length;

  function calculateY(amount: string): number {
    const height = maxAmount === 0 ? 0 : (Number(amount) / maxAmount) * MAX_BAR_HEIGHT;
    return PLOT_HEIGHT - Math.max(height, MIN_BAR_HEIGHT);
  }

  return {
    width,
    barWidth: columnWidth * BAR_WIDTH_RATIO,
    bars: days.map((day, index) => ({
      day,
      centerX: (index + 0.5) * columnWidth,
      topY: calculateY(day.amount),
      isEmpty: Number(day.amount) === 0,
    })),
    limitLineY: limitLineAmount === null ? null : calculateY(limitLineAmount),
  };
}

/** The index of the bar nearest to `x`, which may lie outside the plot. */
export function findNearestBarIndex({ bars, width }: ChartLayout, x: number): number {
  return clampNumber(Math.floor((x / width) * bars.length), 0, bars.length - 1);
}

export function findLargestDayIndex(days: DaySpending[]): number {
  const amounts = days.map((day) => Number(day.amount));
  return amounts.indexOf(Math.max(...amounts));
}

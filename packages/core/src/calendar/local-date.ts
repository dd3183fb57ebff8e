import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

// A local date is a Gregorian `YYYY-MM-DD` string, so string order is date order. Arithmetic runs
// in UTC, where no daylight saving change can add or drop a day.
dayjs.extend(utc);

const DATE_FORMAT = "YYYY-MM-DD";
const DAYS_PER_WEEK = 7;

export const PERIODS = ["day", "week", "month"] as const;

export type Period = (typeof PERIODS)[number];

/** Both ends are inclusive. */
export type DateRange = { startDate: string; endDate: string };

export function addPeriods(date: string, periodCount: number, period: Period): string {
  return dayjs.utc(date).add(periodCount, period).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return addPeriods(date, dayCount, "day");
}

/** Returns `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, "YYYY-MM".length);
}

/** The day, Monday-start week or calendar month that contains `date`. */
export function getPeriodRange(period: Period, date: string): DateRange {
  switch (period) {
    case "day":
      return { startDate: date, endDate: date };
    case "week": {
      const daysSinceMonday = (dayjs.utc(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
      const startDate = addDays(date, -daysSinceMonday);
      return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
    }
    case "month":
      return {
        startDate: `${getMonth(date)}-01`,
        endDate: dayjs.utc(date).endOf("month").format(DATE_FORMAT),
      };
  }
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dayCount = dayjs.utc(endDate).diff(dayjs.utc(startDate), "day") + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function isMonthInRange(month: string, range: DateRange): boolean {
  return month >= getMonth(range.startDate) && month <= getMonth(range.endDate);
}

export function mergeRanges(first: DateRange, second: DateRange): DateRange {
  const { startDate } = first.startDate < second.startDate ? first : second;
  const { endDate } = first.endDate > second.endDate ? first : second;
  return { startDate, endDate };
}

/** The smallest range that contains all of `ranges`; null when there are none. */
export function getEnclosingRange(ranges: DateRange[]): DateRange | null {
  return ranges.length === 0 ? null : ranges.reduce(mergeRanges);
}

/** Orders dates or instants in ISO 8601 form. */
export function compareNewestFirst(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? 1 : -1;
}

import { addDays, type DateRange, getMonth } from "@berapa/core/calendar/local-date";
import { useMemo } from "react";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";

/** Each label includes the year when it is not the year of `today`. */
type DateLabels = {
  /** "Today", "Yesterday" or "Wed 30 December" */
  getDayHeading(date: string): string;
  /** "Today", "Yesterday" or "30 Dec" */
  getShortLabel(date: string): string;
  /** "30 Dec" */
  getShortDate(date: string): string;
  /** "4 – 10 January" or "21 – 27 Dec 2026" */
  getRangeLabel(dateRange: DateRange): string;
};

function getYear(date: string): string {
  return date.slice(0, "YYYY".length);
}

function getDayOfMonth(date: string): number {
  return Number(date.slice("YYYY-MM-".length));
}

export function useDateLabels(today: string): DateLabels {
  const t = useTranslate();
  const { formatDate, formatDateRange, formatDayHeading, formatShortDate } = useFormatters();
  const yesterday = useMemo(() => addDays(today, -1), [today]);

  function getAbsoluteLabel(date: string, formatWithoutYear: (date: string) => string): string {
    return getYear(date) === getYear(today) ? formatWithoutYear(date) : formatDate(date);
  }

  function getLabel(date: string, formatWithoutYear: (date: string) => string): string {
    if (date === today) {
      return t("common.today");
    }
    if (date === yesterday) {
      return t("common.yesterday");
    }
    return getAbsoluteLabel(date, formatWithoutYear);
  }

  function getRangeLabel({ startDate, endDate }: DateRange): string {
    if (getYear(endDate) === getYear(today)) {
      return formatDateRange(startDate, endDate);
    }
    if (startDate === endDate) {
      return formatDate(endDate);
    }
    const isWithinMonth = getMonth(startDate) === getMonth(endDate);
    const startLabel = isWithinMonth ? getDayOfMonth(startDate) : formatShortDate(startDate);
    return `${startLabel} – ${formatDate(endDate)}`;
  }

  return {
    getDayHeading: (date) => getLabel(date, formatDayHeading),
    getShortLabel: (date) => getLabel(date, formatShortDate),
    getShortDate: (date) => getAbsoluteLabel(date, formatShortDate),
    getRangeLabel,
  };
}

import dayjs from "dayjs";
import "dayjs/locale/id";
import "dayjs/locale/th";
import "dayjs/locale/tr";
import type { LanguageCode } from "@berapa/core/settings/language";
import type { Locale } from "./locale";

/** Dates are Gregorian `YYYY-MM-DD` in every language; times are `HH:mm`. */
export type DateFormatters = {
  /** "9 Jan 2027" */
  formatDate(date: string): string;
  /** "9 Jan" */
  formatShortDate(date: string): string;
  /** "Wed 30 December" */
  formatDayHeading(date: string): string;
  /** "4 – 10 January" or "28 Dec – 3 Jan" */
  formatDateRange(startDate: string, endDate: string): string;
  /** "January 2027". Also accepts `YYYY-MM`. */
  formatMonth(date: string): string;
  /** "Mon" */
  formatWeekday(date: string): string;
  /** "14:05" or "2:05 PM" */
  formatTime(time: string): string;
};

const TWELVE_HOUR_TEMPLATES: Record<LanguageCode, { am: string; pm: string }> = {
  en: { am: "{time} AM", pm: "{time} PM" },
  id: { am: "{time} AM", pm: "{time} PM" },
  th: { am: "{time} AM", pm: "{time} PM" },
  tr: { am: "ÖÖ {time}", pm: "ÖS {time}" },
};

export function createDateFormatters({ languageCode, uses24HourClock }: Locale): DateFormatters {
  // dayjs's short Thai weekdays are whole words; its minimal ones are the usual abbreviations.
  const weekdayPattern = languageCode === "th" ? "dd" : "ddd";
  const dayHeadingPattern = languageCode === "tr" ? "D MMMM dddd" : `${weekdayPattern} D MMMM`;
  const timeSeparator = languageCode === "id" ? "." : ":";

  function applyPattern(date: string, pattern: string): string {
    return dayjs(date).locale(languageCode).format(pattern);
  }

  function formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) {
      return applyPattern(endDate, "D MMMM");
    }
    if (dayjs(startDate).isSame(endDate, "month")) {
      return `${applyPattern(startDate, "D")} – ${applyPattern(endDate, "D MMMM")}`;
    }
    return `${applyPattern(startDate, "D MMM")} – ${applyPattern(endDate, "D MMM")}`;
  }

  // Runs once per list row, so it avoids dayjs, whose formatting is slow on Hermes.
  function formatTime(time: string): string {
    const [hourDigits, minuteDigits] = time.split(":");
    if (uses24HourClock) {
      return `${hourDigits}${timeSeparator}${minuteDigits}`;
    }
    const hour = Number(hourDigits);
    const template = TWELVE_HOUR_TEMPLATES[languageCode][hour < 12 ? "am" : "pm"];
    return template.replace("{time}", `${hour % 12 || 12}${timeSeparator}${minuteDigits}`);
  }

  return {
    formatDate: (date) => applyPattern(date, "D MMM YYYY"),
    formatShortDate: (date) => applyPattern(date, "D MMM"),
    formatDayHeading: (date) => applyPattern(date, dayHeadingPattern),
    formatMonth: (date) => applyPattern(date, "MMMM YYYY"),
    formatWeekday: (date) => applyPattern(date, weekdayPattern),
    formatDateRange,
    formatTime,
  };
}

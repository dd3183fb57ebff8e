import { expect, it } from "vitest";
import { createDateFormatters } from "./date-formatters";
import { DEFAULT_LOCALE } from "./locale";

function createFormatters(overrides) {
  return createDateFormatters({ ...DEFAULT_LOCALE, ...overrides });
}

it.each([
  ["en", "9 May 2027"],
  ["id", "9 Mei 2027"],
  ["th", "9 พ.ค. 2027"],
  ["tr", "9 May 2027"],
])("formats a Gregorian date in %s", (languageCode, expected) => {
  expect(createFormatters({ languageCode }).formatDate("2027-05-09")).toBe(expected);
});

it.each([
  ["en", "Wed 30 December"],
  ["id", "Rab 30 Desember"],
  ["th", "พ. 30 ธันวาคม"],
  ["tr", "30 Aralık Çarşamba"],
])("formats a day heading in %s", (languageCode, expected) => {
  expect(createFormatters({ languageCode }).formatDayHeading("2026-12-30")).toBe(expected);
});

it.each([
  ["2027-01-04", "2027-01-04", "4 January"],
  ["2027-01-04", "2027-01-10", "4 – 10 January"],
  ["2026-12-28", "2027-01-03", "28 Dec – 3 Jan"],
])("formats the range from %s to %s", (startDate, endDate, expected) => {
  expect(createFormatters().formatDateRange(startDate, endDate)).toBe(expected);
});

it.each(["2027-01", "2027-01-31"])("formats the month of %s", (date) => {
  expect(createFormatters().formatMonth(date)).toBe("January 2027");
});

it.each([
  ["en", "08:02"],
  ["id", "08.02"],
])("formats a 24-hour time in %s", (languageCode, expected) => {
  expect(createFormatters({ languageCode }).formatTime("08:02")).toBe(expected);
});

it.each([
  ["en", "00:30", "12:30 AM"],
  ["en", "12:00", "12:00 PM"],
  ["en", "14:05", "2:05 PM"],
  ["tr", "14:05", "ÖS 2:05"],
])("formats a 12-hour time in %s for %s", (languageCode, time, expected) => {
  expect(createFormatters({ languageCode, uses24HourClock: false }).formatTime(time)).toBe(
    expected,
  );
});

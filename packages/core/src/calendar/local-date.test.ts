import { describe, expect, it } from "vitest";
import { getPeriodRange, listDates } from "./local-date";

describe("getPeriodRange", () => {
  it.each([
    ["Monday", "2027-01-04", "2027-01-04", "2027-01-10"],
    ["Sunday", "2027-01-10", "2027-01-04", "2027-01-10"],
    ["New Year's Day", "2027-01-01", "2026-12-28", "2027-01-03"],
    ["the start of European summer time", "2027-03-28", "2027-03-22", "2027-03-28"],
  ])("returns the Monday-start week of %s", (_name, date, startDate, endDate) => {
    expect(getPeriodRange("week", date)).toEqual({ startDate, endDate });
  });

  it.each([
    ["2027-01-31", "2027-01-01", "2027-01-31"],
    ["2027-02-01", "2027-02-01", "2027-02-28"],
    ["2028-02-10", "2028-02-01", "2028-02-29"],
  ])("returns the calendar month of %s", (date, startDate, endDate) => {
    expect(getPeriodRange("month", date)).toEqual({ startDate, endDate });
  });
});

describe("listDates", () => {
  it("lists each date once across a month boundary", () => {
    expect(listDates({ startDate: "2027-10-30", endDate: "2027-11-01" })).toEqual([
      "2027-10-30",
      "2027-10-31",
      "2027-11-01",
    ]);
  });
});

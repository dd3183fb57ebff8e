import { createTestEntry } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { summarizePeriod } from "./period-summary";

const entries = [
  ["2027-01-03", "99", "food"],
  ["2027-01-04", "15", "transport"],
  ["2027-01-07", "45", "food"],
  ["2027-01-11", "99", "food"],
].map(([localDate, sourceAmount, category]) =>
  createTestEntry({ localDate, sourceAmount, category, sourceCurrency: "USD" }),
);

const dailyLimit = { period: "day", limitAmount: "50" };
const weeklyLimit = { period: "week", limitAmount: "210" };

function summarizeWeek(activeLimits = []) {
  return summarizePeriod(entries, {
    period: "week",
    date: "2027-01-09",
    today: "2027-01-09",
    homeCurrency: "USD",
    activeLimits,
  });
}

describe("summarizePeriod", () => {
  it("returns one amount for each day from Monday to Sunday", () => {
    expect(summarizeWeek().days.map((day) => Number(day.amount))).toEqual([15, 0, 0, 45, 0, 0, 0]);
  });

  it("orders categories by amount", () => {
    expect(summarizeWeek().categories).toEqual([
      { category: "food", amount: "45.00", share: 0.75 },
      { category: "transport", amount: "15.00", share: 0.25 },
    ]);
  });

  it("averages over the days up to today", () => {
    expect(summarizeWeek().dailyAverageAmount).toBe("10.00");
  });

  it("divides the period's limit by its day count for the limit line", () => {
    expect(summarizeWeek([dailyLimit, weeklyLimit]).limitLineAmount).toBe("30.00");
  });

  it("uses the daily limit for the limit line when the period has none", () => {
    expect(summarizeWeek([dailyLimit]).limitLineAmount).toBe("50");
  });

  it("marks the days above the limit line", () => {
    const markedDays = summarizeWeek([weeklyLimit]).days.filter((day) => day.isOverLimitLine);
    expect(markedDays.map((day) => day.date)).toEqual(["2027-01-07"]);
  });
});

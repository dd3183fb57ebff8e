import { createDefaultSettings } from "@berapa/core/settings/settings";
import { createTestEntry } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { calculateSpending } from "./spending";

const settings = {
  ...createDefaultSettings("US"),
  dailyLimit: "1",
  weeklyLimit: "1",
  monthlyLimit: "1",
};

/** Each digit of a sum identifies one entry. Summer time starts in Europe on Sunday 28 March. */
const entries = [
  ["2027-03-28", "1"],
  ["2027-03-29", "10"],
  ["2027-03-31", "100"],
  ["2027-04-01", "1000"],
].map(([localDate, sourceAmount]) =>
  createTestEntry({ localDate, sourceAmount, sourceCurrency: "USD" }),
);

describe("calculateSpending", () => {
  it.each([
    ["2027-03-28", [1, 1, 111]],
    ["2027-03-29", [10, 1110, 111]],
    ["2027-03-31", [100, 1110, 111]],
    ["2027-04-01", [1000, 1110, 1000]],
  ])("on %s sums the day, week and month to %o", (today, expected) => {
    const { limits } = calculateSpending([{ entries }], today, settings, true);
    expect(limits.map((limit) => Number(limit.spentAmount))).toEqual(expected);
  });
});

import { describe, expect, it } from "vitest";
import { getRateAge, isRefreshDue } from "./rate-age";

const rateSet = { base: "EUR", date: "2027-01-04", fetchedAt: "2027-01-04T10:00:00Z", rates: {} };
const rereadRateSet = { ...rateSet, fetchedAt: "2027-01-06T23:00:00Z" };

describe("getRateAge", () => {
  it.each([
    ["2027-01-06T10:00:00Z", false],
    ["2027-01-06T10:00:01Z", true],
  ])("counts from a fetchedAt within the date: at %s isStale is %s", (currentTime, expected) => {
    expect(getRateAge(rateSet, currentTime).isStale).toBe(expected);
  });

  it.each([
    ["2027-01-07T00:00:00Z", false],
    ["2027-01-07T00:00:01Z", true],
  ])(
    "counts from the end of the date after a reread: at %s isStale is %s",
    (currentTime, expected) => {
      expect(getRateAge(rereadRateSet, currentTime).isStale).toBe(expected);
    },
  );

  it("returns the days since the rate date", () => {
    expect(getRateAge(rateSet, "2027-01-09T08:00:00Z").dayCount).toBe(5);
  });
});

describe("isRefreshDue", () => {
  it.each([
    ["2027-01-04T22:00:00Z", false],
    ["2027-01-04T22:00:01Z", true],
  ])("at %s returns %s", (currentTime, expected) => {
    expect(isRefreshDue(rateSet, currentTime)).toBe(expected);
  });

  it("returns true when fetchedAt is days in the future", () => {
    expect(isRefreshDue(rateSet, "2027-01-01T00:00:00Z")).toBe(true);
  });
});

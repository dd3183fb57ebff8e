import { TEST_RATE_SET } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { convertLimits, getActiveLimits } from "./limits";

const settings = { homeCurrency: "USD", dailyLimit: "100", weeklyLimit: "500", monthlyLimit: null };

describe("getActiveLimits", () => {
  it.each([
    [false, ["day"]],
    [true, ["day", "week"]],
  ])("for isPro %s returns %o", (isPro, expected) => {
    expect(getActiveLimits(settings, isPro).map((limit) => limit.period)).toEqual(expected);
  });
});

describe("convertLimits", () => {
  it("converts each limit that is set", () => {
    expect(convertLimits(settings, "THB", TEST_RATE_SET)).toEqual({
      dailyLimit: "3200.00",
      weeklyLimit: "16000.00",
      monthlyLimit: null,
    });
  });

  it("returns null when the target currency has no rate", () => {
    expect(convertLimits(settings, "JPY", TEST_RATE_SET).dailyLimit).toBeNull();
  });

  it("keeps a limit that would round to zero positive", () => {
    expect(
      convertLimits({ ...settings, homeCurrency: "IDR", dailyLimit: "1" }, "USD", TEST_RATE_SET)
        .dailyLimit,
    ).toBe("0.01");
  });
});

import { describe, expect, it } from "vitest";
import { isProActive } from "./entitlement";

const entitlement = {
  isPro: true,
  plan: "monthly",
  expiresAt: "2027-01-10T00:00:00Z",
  checkedAt: "2027-01-09T00:00:00Z",
};

describe("isProActive", () => {
  it.each([
    ["2027-01-09T12:00:00Z", true],
    ["2027-01-13T00:00:00Z", true],
    ["2027-01-13T00:00:01Z", false],
  ])("with no check since expiresAt, at %s returns %s", (currentTime, expected) => {
    expect(isProActive(entitlement, currentTime)).toBe(expected);
  });

  it("gives no grace period once a check has succeeded after expiresAt", () => {
    expect(
      isProActive({ ...entitlement, checkedAt: "2027-01-10T01:00:00Z" }, "2027-01-10T02:00:00Z"),
    ).toBe(false);
  });

  it("returns false before the first check", () => {
    expect(isProActive(null, "2027-01-09T12:00:00Z")).toBe(false);
  });
});

import { describe, expect, it } from "vitest";
import {
  getLimitProgress,
  isLimitCrossed,
  projectLimitProgress,
  selectLimitAlert,
} from "./limit-progress";

function createProgress(spentAmount, period = "day") {
  return getLimitProgress({ period, limitAmount: "50" }, spentAmount, "USD");
}

describe("getLimitProgress", () => {
  it.each([
    ["39.99", "ok"],
    ["40", "warning"],
    ["50", "warning"],
    ["50.01", "exceeded"],
  ])("for spentAmount %s of 50 returns status %s", (spentAmount, expected) => {
    expect(createProgress(spentAmount).status).toBe(expected);
  });
});

describe("projectLimitProgress", () => {
  it.each([
    ["2", "3.00", "0.00"],
    ["10", "0.00", "5.00"],
  ])(
    "for 45 plus %s returns remainingAmount %s and excessAmount %s",
    (homeAmount, remainingAmount, excessAmount) => {
      expect(projectLimitProgress(createProgress("45"), homeAmount)).toMatchObject({
        remainingAmount,
        excessAmount,
      });
    },
  );
});

describe("isLimitCrossed", () => {
  it.each([
    ["10", false],
    ["35", true],
    ["48", true],
    ["60", false],
  ])("for %s plus 5 returns %s", (spentAmount, expected) => {
    expect(isLimitCrossed([createProgress(spentAmount)], "5")).toBe(expected);
  });
});

describe("selectLimitAlert", () => {
  it("prefers an exceeded limit to a warning", () => {
    expect(selectLimitAlert([createProgress("45"), createProgress("55", "week")]).period).toBe(
      "week",
    );
  });

  it("returns null when every limit is below 80%", () => {
    expect(selectLimitAlert([createProgress("10")])).toBeNull();
  });
});

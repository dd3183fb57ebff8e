import { describe, expect, it } from "vitest";
import { getRemainingScanCount, recordScan } from "./scan-quota";

const usedQuota = [{ day: "2027-01-09", used: 5 }];

describe("getRemainingScanCount", () => {
  it("returns 4 after one scan", () => {
    expect(getRemainingScanCount(recordScan([], "2027-01-09"), "2027-01-09")).toBe(4);
  });

  it("returns 0 when used is 5", () => {
    expect(getRemainingScanCount(usedQuota, "2027-01-09")).toBe(0);
  });

  it("returns 5 on the next date", () => {
    expect(getRemainingScanCount(usedQuota, "2027-01-10")).toBe(5);
  });

  it("keeps the used count of a date after a scan on another date", () => {
    expect(getRemainingScanCount(recordScan(usedQuota, "2027-01-10"), "2027-01-09")).toBe(0);
  });
});

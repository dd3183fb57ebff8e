import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createLocalTimestamp } from "./local-timestamp";

function formatLocalTimestamp(instant, timeZone) {
  const { localDate, localTime } = createLocalTimestamp(new Date(instant), timeZone);
  return `${localDate} ${localTime}`;
}

describe("createLocalTimestamp", () => {
  it.each([
    ["Asia/Makassar", "2027-01-11 00:30"],
    ["Asia/Kathmandu", "2027-01-10 22:15"],
    ["Europe/Istanbul", "2027-01-10 19:30"],
    ["GMT+08:00", "2027-01-11 00:30"],
    ["GMT-03:30", "2027-01-10 13:00"],
  ])("returns the wall clock of %s", (timeZone, expected) => {
    expect(formatLocalTimestamp("2027-01-10T16:30:00Z", timeZone)).toBe(expected);
  });

  it.each([
    ["2027-03-27T23:00:00Z", "2027-03-28 00:00"],
    ["2027-03-28T21:59:00Z", "2027-03-28 23:59"],
    ["2027-03-28T22:00:00Z", "2027-03-29 00:00"],
    ["2027-10-30T22:00:00Z", "2027-10-31 00:00"],
    ["2027-10-31T22:59:00Z", "2027-10-31 23:59"],
    ["2027-10-31T23:00:00Z", "2027-11-01 00:00"],
  ])("follows the 23-hour and 25-hour days in Berlin at %s", (instant, expected) => {
    expect(formatLocalTimestamp(instant, "Europe/Berlin")).toBe(expected);
  });

  it("returns hour 00 when Intl.DateTimeFormat prints hour 24", () => {
    const formatSpy = vi.spyOn(Intl.DateTimeFormat.prototype, "format", "get");
    onTestFinished(() => formatSpy.mockRestore());
    formatSpy.mockReturnValue(() => "01/11/2027, 24:30");
    expect(formatLocalTimestamp("2027-01-10T16:30:00Z", "Asia/Makassar")).toBe("2027-01-11 00:30");
  });
});

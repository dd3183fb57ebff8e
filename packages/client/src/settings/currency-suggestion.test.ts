import { describe, expect, it } from "vitest";
import { getCurrencySuggestion } from "./currency-suggestion";

describe("getCurrencySuggestion", () => {
  it.each([
    ["Asia/Makassar", "IDR"],
    ["Asia/Bangkok", "THB"],
    ["Europe/Istanbul", "TRY"],
    ["Asia/Vientiane", "LAK"],
    ["Asia/Kuala_Lumpur", "MYR"],
    ["Asia/Calcutta", "INR"],
    ["Europe/Oslo", "NOK"],
    ["Europe/Zurich", "CHF"],
  ])("after a move from Berlin to %s suggests %s", (timeZone, expected) => {
    expect(getCurrencySuggestion(timeZone, "Europe/Berlin", "EUR").currencyCode).toBe(expected);
  });

  it.each([
    ["the time zone is unchanged", "Asia/Bangkok", "Asia/Bangkok"],
    ["no earlier time zone is known", "Asia/Bangkok", null],
    ["both time zones have the same currency", "Asia/Makassar", "Asia/Jakarta"],
    ["the currency is already the source currency", "Europe/Paris", "Asia/Bangkok"],
    ["the time zone has no country", "UTC", "Asia/Bangkok"],
  ])("returns null when %s", (_name, timeZone, lastTimeZone) => {
    expect(getCurrencySuggestion(timeZone, lastTimeZone, "EUR")).toBeNull();
  });
});

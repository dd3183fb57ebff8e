import { expect, it } from "vitest";
import {
  getCurrencySymbol,
  getMinorUnitCount,
  getRegionCurrency,
  isCurrentCurrency,
} from "./currency-table";

it.each([
  ["IDR", true],
  ["HRK", false],
  ["XAU", false],
  ["constructor", false],
])("isCurrentCurrency(%j) is %s", (currencyCode, expected) => {
  expect(isCurrentCurrency(currencyCode)).toBe(expected);
});

it.each([
  ["IDR", 0],
  ["USD", 2],
  ["BHD", 3],
  ["ITL", 0],
  ["???", 2],
])("getMinorUnitCount(%j) is %d", (currencyCode, expected) => {
  expect(getMinorUnitCount(currencyCode)).toBe(expected);
});

it.each([
  ["IDR", "Rp"],
  ["THB", "฿"],
  ["AUD", "$"],
  ["BHD", "BD"],
  ["HRK", "HRK"],
])("getCurrencySymbol(%j) is %j", (currencyCode, expected) => {
  expect(getCurrencySymbol(currencyCode)).toBe(expected);
});

it.each([
  ["ID", "IDR"],
  ["tr", "TRY"],
  ["HR", "EUR"],
  ["BG", "EUR"],
  ["AQ", null],
])("getRegionCurrency(%j) is %j", (regionCode, expected) => {
  expect(getRegionCurrency(regionCode)).toBe(expected);
});

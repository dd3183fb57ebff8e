import { expect, it } from "vitest";
import { getCurrencyName, getRegionName } from "./currency-names";

it.each([
  ["TRY", "en", "Turkish lira"],
  ["TRY", "id", "Lira Turki"],
  ["TRY", "th", "ลีราตุรกี"],
  ["TRY", "tr", "Türk lirası"],
  ["HRK", "en", "HRK"],
])("getCurrencyName(%j, %j) is %j", (currencyCode, languageCode, expected) => {
  expect(getCurrencyName(currencyCode, languageCode)).toBe(expected);
});

it.each([
  ["TH", "tr", "Tayland"],
  ["TR", "en", "Türkiye"],
  ["QQ", "en", "QQ"],
])("getRegionName(%j, %j) is %j", (regionCode, languageCode, expected) => {
  expect(getRegionName(regionCode, languageCode)).toBe(expected);
});

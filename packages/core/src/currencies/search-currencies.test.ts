import { expect, it } from "vitest";
import { CURRENCY_CODES } from "./currency-table";
import { searchCurrencies } from "./search-currencies";

it.each([
  ["try", "en", "TRY"],
  [" baht ", "en", "THB"],
  ["turkiye", "en", "TRY"],
  ["Turkey", "en", "TRY"],
  ["Croatia", "en", "EUR"],
  ["india", "en", "INR"],
  ["฿", "en", "THB"],
  ["dollar canada", "en", "CAD"],
  ["JEPANG", "id", "JPY"],
  ["Japan", "th", "JPY"],
  ["ญี่ปุ่น", "th", "JPY"],
  ["İSVİÇRE", "tr", "CHF"],
])("ranks the best match of %j in %s first", (query, languageCode, expected) => {
  expect(searchCurrencies(query, languageCode)[0]).toBe(expected);
});

it("returns every currency for an empty query", () => {
  expect(searchCurrencies("", "en")).toHaveLength(CURRENCY_CODES.length);
});

it("sorts by name for an empty query", () => {
  expect(searchCurrencies("", "en").slice(0, 3)).toEqual(["AFN", "ALL", "DZD"]);
});

it("returns no currency when nothing matches", () => {
  expect(searchCurrencies("(.*", "en")).toEqual([]);
});

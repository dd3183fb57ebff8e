import { expect, it } from "vitest";
import { getThousandsSuggestion } from "./thousands-suggestion";

it.each([
  ["85", "85000"],
  ["999", "999000"],
])("suggests thousands for IDR %s", (amount, expected) => {
  expect(getThousandsSuggestion(amount, "IDR")).toBe(expected);
});

it.each([
  ["1000", "IDR"],
  ["0", "IDR"],
  ["85", "THB"],
])("returns null for %s %s", (amount, currencyCode) => {
  expect(getThousandsSuggestion(amount, currencyCode)).toBeNull();
});

import { expect, it } from "vitest";
import { normalizeSearchText } from "./normalize-search-text";

it.each([
  ["CAFÉ", "cafe"],
  ["İSTANBUL", "istanbul"],
  ["Kadıköy", "kadikoy"],
  ["Złoty", "zloty"],
  ["  nasi \u00a0goreng ", "nasi goreng"],
])("folds %j to %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it("keeps Thai vowel and tone marks", () => {
  expect(normalizeSearchText("ต้มยำกุ้ง")).toBe("ต้มยำกุ้ง");
});

import { describe, expect, it } from "vitest";
import { addRecentCurrency, createDefaultSettings } from "./settings";

describe("createDefaultSettings", () => {
  it.each([
    ["TH", "THB"],
    ["BG", "EUR"],
    ["ZZ", "USD"],
    [null, "USD"],
  ])("defaults region %s to %s", (regionCode, expected) => {
    expect(createDefaultSettings(regionCode).homeCurrency).toBe(expected);
  });
});

describe("addRecentCurrency", () => {
  it("moves a repeated currency to the front", () => {
    expect(addRecentCurrency(["IDR", "THB"], "THB")).toEqual(["THB", "IDR"]);
  });
});

import { describe, expect, it } from "vitest";
import { resolveLanguageCode } from "./language";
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

describe("resolveLanguageCode", () => {
  it.each([
    ["system", ["de", "tr", "en"], "tr"],
    ["system", ["de"], "en"],
    ["th", ["en"], "th"],
  ])("resolves %s with device languages %o to %s", (setting, deviceLanguageCodes, expected) => {
    expect(resolveLanguageCode(setting, deviceLanguageCodes)).toBe(expected);
  });
});

import { describe, expect, it } from "vitest";
import { resolveLanguageCode } from "./language";

describe("resolveLanguageCode", () => {
  it.each([
    ["system", ["de", "tr", "en"], "tr"],
    ["system", ["de"], "en"],
    ["th", ["en"], "th"],
  ])("resolves %s with device languages %o to %s", (setting, deviceLanguageCodes, expected) => {
    expect(resolveLanguageCode(setting, deviceLanguageCodes)).toBe(expected);
  });
});

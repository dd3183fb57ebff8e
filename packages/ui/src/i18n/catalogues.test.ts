import { describe, expect, it } from "vitest";
import { createI18n } from "./create-i18n";
import { en } from "./locales/en";
import { id } from "./locales/id";
import { th } from "./locales/th";
import { tr } from "./locales/tr";

function listMessages(catalogue, keyPrefix = "") {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, value]]
      : listMessages(value, `${keyPrefix}${key}.`),
  );
}

function mapPlaceholdersByKey(messages) {
  return Object.fromEntries(messages.map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));
}

describe.each(Object.entries({ id, th, tr }))("the %s catalogue", (languageCode, catalogue) => {
  it("has the keys and placeholders of English, in its own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(languageCode).resolvedOptions();
    const expectedMessages = listMessages(en).filter(
      ([key]) => pluralCategories.includes("one") || !key.endsWith("_one"),
    );

    expect(mapPlaceholdersByKey(listMessages(catalogue))).toEqual(
      mapPlaceholdersByKey(expectedMessages),
    );
  });

  it("has no empty message", () => {
    expect(listMessages(catalogue).filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});

it.each([
  ["en", 1, "1 entry"],
  ["en", 2, "2 entries"],
  ["id", 1, "1 entri"],
  ["th", 1, "1 รายการ"],
  ["tr", 1, "1 kayıt"],
])("selects the %s plural form for a count of %i", (languageCode, count, expected) => {
  expect(createI18n(languageCode).t("common.entryCount", { count })).toBe(expected);
});

it("groups the digits of a count with the region's separator", () => {
  expect(createI18n("en", ".").t("common.entryCount", { count: 36_500 })).toBe("36.500 entries");
});

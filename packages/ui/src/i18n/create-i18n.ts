// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import type { LanguageCode } from "@berapa/core/settings/language";
import { createInstance, type i18n as I18n } from "i18next";
import { DEFAULT_LOCALE } from "./locale";
import { en } from "./locales/en";
import { id } from "./locales/id";
import { th } from "./locales/th";
import { tr } from "./locales/tr";
import { groupDigits } from "./number-formatters";
import type { Translation } from "./translation";

const RESOURCES: Record<LanguageCode, { translation: Translation<typeof en> }> = {
  en: { translation: en },
  id: { translation: id },
  th: { translation: th },
  tr: { translation: tr },
};

export function createI18n(
  languageCode: LanguageCode,
  groupSeparator = DEFAULT_LOCALE.groupSeparator,
): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: languageCode,
    fallbackLng: "en",
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The built-in format follows the language, but separators follow the device region.
  i18n.services.formatter?.add("number", (count) => groupDigits(String(count), groupSeparator));
  return i18n;
}

import type { LanguageCode } from "@berapa/core/settings/language";

/** `textTransform` ignores the app's language, so it turns a Turkish "i" into "I", not "İ". */
export function convertToUppercase(text: string, languageCode: LanguageCode): string {
  return (languageCode === "tr" ? text.replaceAll("i", "İ") : text).toUpperCase();
}

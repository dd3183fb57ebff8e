export const LANGUAGE_CODES = ["en", "id", "th", "tr"] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export type LanguageSetting = LanguageCode | "system";

function isLanguageCode(code: string): code is LanguageCode {
  return LANGUAGE_CODES.some((languageCode) => languageCode === code);
}

/** "system" resolves to the first supported code in `deviceLanguageCodes`, or to English. */
export function resolveLanguageCode(
  setting: LanguageSetting,
  deviceLanguageCodes: string[],
): LanguageCode {
  return setting === "system" ? (deviceLanguageCodes.find(isLanguageCode) ?? "en") : setting;
}

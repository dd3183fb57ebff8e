import type { LanguageCode } from "@berapa/core/settings/language";
import { createContext, use } from "react";

/** The language is the app's setting; the other fields follow the device region. */
export type Locale = {
  languageCode: LanguageCode;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
};

export const DEFAULT_LOCALE: Locale = {
  languageCode: "en",
  decimalSeparator: ".",
  groupSeparator: ",",
  uses24HourClock: true,
};

export const LocaleContext = createContext<Locale>(DEFAULT_LOCALE);

export function useLocale(): Locale {
  return use(LocaleContext);
}

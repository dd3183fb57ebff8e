import { type ReactElement, type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { createI18n } from "./create-i18n";
import { type Locale, LocaleContext } from "./locale";

type I18nProviderProps = Locale & { children: ReactNode };

export function I18nProvider({
  languageCode,
  decimalSeparator,
  groupSeparator,
  uses24HourClock,
  children,
}: I18nProviderProps): ReactElement {
  const i18n = useMemo(
    () => createI18n(languageCode, groupSeparator),
    [languageCode, groupSeparator],
  );
  const locale = useMemo(
    () => ({ languageCode, decimalSeparator, groupSeparator, uses24HourClock }),
    [languageCode, decimalSeparator, groupSeparator, uses24HourClock],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

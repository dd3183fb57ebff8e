import { useMemo } from "react";
import { createDateFormatters, type DateFormatters } from "./date-formatters";
import { useLocale } from "./locale";
import { createNumberFormatters, type NumberFormatters } from "./number-formatters";

type Formatters = NumberFormatters & DateFormatters;

export function useFormatters(): Formatters {
  const locale = useLocale();
  return useMemo(
    () => ({ ...createNumberFormatters(locale), ...createDateFormatters(locale) }),
    [locale],
  );
}

import type { RateComparison } from "@berapa/core/rates/compare-custom-rate";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";

/** "9.4% better than the market". Without a comparison, a hint for entering the amounts. */
export function useComparisonText(comparison: RateComparison | null): string {
  const t = useTranslate();
  const { formatPercent } = useFormatters();
  if (comparison === null) {
    return t("rates.custom.hint");
  }
  if (comparison.status === "better" || comparison.status === "worse") {
    const percent = formatPercent(comparison.differencePercent);
    return t(`rates.custom.${comparison.status}`, { percent });
  }
  return t(`rates.custom.${comparison.status}`);
}

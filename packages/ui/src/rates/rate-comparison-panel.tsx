import { type DisplayRate, getMarketDisplayRate } from "@berapa/core/money/display-rate";
import { compareCustomRate, getCustomDisplayRate } from "@berapa/core/rates/compare-custom-rate";
import type { RateSet } from "@berapa/core/rates/rate-set";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { FigureText } from "../money/figure-text";
import { AppText } from "../primitives/app-text";
import { FieldError } from "../primitives/field-error";
import type { ColorName } from "../theme/colors";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";
import { type ExchangeForm, type ExchangeFormError, parseExchangeForm } from "./exchange-form";
import { useComparisonText } from "./use-comparison-text";

type RateComparisonPanelProps = {
  form: ExchangeForm;
  formError: ExchangeFormError | null;
  rateSet: RateSet | null;
};

/** Shows the typed rate beside the market rate, so that a missed digit is noticed. */
export function RateComparisonPanel({
  form,
  formError,
  rateSet,
}: RateComparisonPanelProps): ReactElement {
  const t = useTranslate();
  const receivedCurrency = form.received.currencyCode;
  const customRate = parseExchangeForm(form);
  const comparison = customRate && compareCustomRate(receivedCurrency, customRate, rateSet);
  const comparisonText = useComparisonText(comparison);
  const isImplausible = comparison?.status === "implausible";
  const marketRate = getMarketDisplayRate(receivedCurrency, form.paid.currencyCode, rateSet);
  return (
    <View style={styles.panel}>
      <View style={styles.columns}>
        <LabelledRate
          label={t("rates.custom.yourRate")}
          displayRate={customRate && getCustomDisplayRate(receivedCurrency, customRate)}
          color={isImplausible ? "warningText" : "textPrimary"}
        />
        <LabelledRate label={t("rates.market.title")} displayRate={marketRate} />
      </View>
      {formError === null ? (
        <AppText
          variant="label"
          weight={isImplausible ? "semibold" : "regular"}
          color={isImplausible ? "warningText" : "textSecondary"}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {comparisonText}
        </AppText>
      ) : (
        <FieldError message={t(`rates.custom.errors.${formError}`)} />
      )}
    </View>
  );
}

type LabelledRateProps = { label: string; displayRate: DisplayRate | null; color?: ColorName };

function LabelledRate({ label, displayRate, color }: LabelledRateProps): ReactElement {
  const { formatExchangeRate } = useFormatters();
  return (
    <View accessible style={styles.column}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {label}
      </AppText>
      <FigureText figure={displayRate ? formatExchangeRate(displayRate) : "–"} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs, paddingHorizontal: SPACE.xxs },
  columns: { flexDirection: "row", gap: SPACE.md },
  column: { flex: 1 },
});

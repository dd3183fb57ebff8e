import type { ConversionTerms } from "@berapa/core/money/conversion-terms";
import { getDisplayRate } from "@berapa/core/money/display-rate";
import type { RateAge } from "@berapa/core/rates/rate-age";
import { CreditCardIcon } from "phosphor-react-native/src/icons/CreditCard";
import { HandCoinsIcon } from "phosphor-react-native/src/icons/HandCoins";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NO_BREAK_SPACE } from "../i18n/number-formatters";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Badge } from "../primitives/badge";
import { Divider } from "../primitives/divider";
import { SPACE } from "../theme/tokens";
import { StaleRateBadge } from "./stale-rate-badge";

type RateDetailsProps = { terms: ConversionTerms; rateAge: RateAge | null };

/** Renders nothing when `terms` need no rate or lack one. */
export function RateDetails({ terms, rateAge }: RateDetailsProps): ReactNode {
  const t = useTranslate();
  const { formatDate, formatExchangeRate, formatPercent } = useFormatters();
  const displayRate = getDisplayRate(terms);
  if (displayRate === null) {
    return null;
  }

  const { customRate, cardFeePercent } = terms;
  // A custom rate paid in the home currency has no market step, and so no date or age.
  const marketRateDate = customRate?.paidCurrency === terms.homeCurrency ? null : terms.rateDate;
  const dateSuffix =
    marketRateDate === null
      ? ""
      : ` · ${formatDate(marketRateDate).replaceAll(" ", NO_BREAK_SPACE)}`;

  return (
    <View style={styles.details}>
      <Divider />
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.rate}>
          {formatExchangeRate(displayRate) + dateSuffix}
        </AppText>
        {customRate !== null && <Badge icon={HandCoinsIcon} label={t("result.customRate")} />}
        {marketRateDate !== null && rateAge?.isStale && (
          <StaleRateBadge dayCount={rateAge.dayCount} />
        )}
        {cardFeePercent !== null && (
          <Badge
            tone="neutral"
            icon={CreditCardIcon}
            label={t("result.cardFee", { percent: formatPercent(cardFeePercent) })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.md, paddingTop: SPACE.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
  rate: { flexGrow: 1, maxWidth: "100%" },
});

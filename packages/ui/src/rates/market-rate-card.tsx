import { getMarketDisplayRate } from "@berapa/core/money/display-rate";
import type { RateAge } from "@berapa/core/rates/rate-age";
import type { RateSet } from "@berapa/core/rates/rate-set";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { FigureText } from "../money/figure-text";
import { AppText } from "../primitives/app-text";
import { Badge } from "../primitives/badge";
import { Button } from "../primitives/button";
import { Card } from "../primitives/card";
import { StaleRateBadge } from "../result/stale-rate-badge";
import { SPACE } from "../theme/tokens";

type MarketRateProps = { sourceCurrency: string; homeCurrency: string; rateSet: RateSet | null };

type MarketRateCardProps = MarketRateProps & {
  rateAge: RateAge | null;
  isRefreshing: boolean;
  onRefresh(): void;
};

export function MarketRateCard({
  rateAge,
  isRefreshing,
  onRefresh,
  ...rateProps
}: MarketRateCardProps): ReactElement {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const { rateSet } = rateProps;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary">
          {t("rates.market.title")}
        </AppText>
        {rateAge?.isStale === true && <StaleRateBadge dayCount={rateAge.dayCount} />}
        {rateAge?.isStale === false && <Badge label={t("rates.market.fresh")} />}
      </View>
      <MarketRate {...rateProps} />
      {rateSet && (
        <AppText variant="caption" color="textSecondary">
          {t("rates.date", { date: formatDate(rateSet.date) })}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon={ArrowsClockwiseIcon}
        label={t("rates.refresh")}
        isBusy={isRefreshing}
        onPress={onRefresh}
        style={styles.button}
      />
    </Card>
  );
}

function MarketRate({ sourceCurrency, homeCurrency, rateSet }: MarketRateProps): ReactElement {
  const t = useTranslate();
  const { formatExchangeRate } = useFormatters();
  const displayRate = getMarketDisplayRate(sourceCurrency, homeCurrency, rateSet);

  function describeMissingRate(): string {
    if (rateSet === null) {
      return t("result.ratesUnavailable");
    }
    return sourceCurrency === homeCurrency
      ? t("rates.market.sameCurrency")
      : t("rates.market.missingPair", { sourceCurrency, homeCurrency });
  }

  return displayRate === null ? (
    <AppText variant="heading">{describeMissingRate()}</AppText>
  ) : (
    <FigureText figure={formatExchangeRate(displayRate)} size="title" />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xxs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  button: { marginTop: SPACE.md },
});

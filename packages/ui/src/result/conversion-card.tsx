import { getSourceTotalAmount } from "@berapa/core/entries/entry-totals";
import type { ConversionTerms } from "@berapa/core/money/conversion-terms";
import { listDisplayAmounts } from "@berapa/core/money/display-amounts";
import type { RateAge } from "@berapa/core/rates/rate-age";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { Card } from "../primitives/card";
import { Banner } from "../states/banner";
import { RADIUS, SPACE } from "../theme/tokens";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import { RateDetails } from "./rate-details";

type ConversionCardProps = {
  /** The price of one item, in `terms.sourceCurrency`. */
  sourceAmount: string;
  quantity: number;
  terms: ConversionTerms;
  showUsd: boolean;
  /** Omit it for a saved entry, whose rate is history and never stale. */
  rateAge?: RateAge | null;
};

/** Shows the home amount, or the source amount while there is no rate. */
export function ConversionCard({
  sourceAmount,
  quantity,
  terms,
  showUsd,
  rateAge = null,
}: ConversionCardProps): ReactElement {
  const t = useTranslate();
  const isShortScreen = useIsShortScreen();
  const [homeTotal, usdTotal] = listDisplayAmounts(sourceAmount, quantity, terms, showUsd);
  const [homePrice] = listDisplayAmounts(sourceAmount, 1, terms, showUsd);
  const sourcePrice = { amount: sourceAmount, currencyCode: terms.sourceCurrency };
  const sourceTotal = { ...sourcePrice, amount: getSourceTotalAmount({ sourceAmount, quantity }) };

  return (
    <Card style={isShortScreen && styles.compactCard}>
      <View accessible>
        {quantity > 1 ? (
          <MoneyText
            {...(homePrice ?? sourcePrice)}
            quantity={quantity}
            size="caption"
            weight="medium"
            color="textSecondary"
          />
        ) : (
          <AppText variant="caption" weight="medium" color="textSecondary">
            {homeTotal ? t("result.convertedAmount") : t("common.entryRow.notConverted")}
          </AppText>
        )}
        <MoneyText {...(homeTotal ?? sourceTotal)} size={isShortScreen ? "total" : "result"} />
        {usdTotal && <MoneyText {...usdTotal} size="subtitle" color="textSecondary" />}
      </View>
      {homeTotal ? (
        <RateDetails terms={terms} rateAge={rateAge} />
      ) : (
        <Banner
          tone="warning"
          icon={WifiSlashIcon}
          title={t("result.ratesUnavailable")}
          message={t("result.convertedLater")}
          style={styles.banner}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { paddingVertical: SPACE.md },
  banner: { marginTop: SPACE.sm, borderRadius: RADIUS.control },
});

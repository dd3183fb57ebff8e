import type { LimitProgress } from "@berapa/core/limits/limit-progress";
import type { Money } from "@berapa/core/money/money";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { Button } from "../primitives/button";
import { Card } from "../primitives/card";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";
import { LimitProgressRow } from "./limit-progress-row";

type LimitCardProps = {
  progress: LimitProgress;
  /** The limit in the source currency. */
  sourceEquivalent: Money | null;
  onChange(): void;
};

export function LimitCard({ progress, sourceEquivalent, onChange }: LimitCardProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const { period, limitAmount, currencyCode } = progress;
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="label" color="textSecondary" style={styles.name}>
            {t(`limits.${period}.name`)}
          </AppText>
          <Button
            variant="text"
            size="compact"
            label={t("common.change")}
            aria-label={t(`limits.${period}.change`)}
            onPress={onChange}
          />
        </View>
        <MoneyText
          amount={limitAmount}
          currencyCode={currencyCode}
          size="total"
          style={styles.amount}
        />
        {sourceEquivalent && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {t("limits.approximateAmount", {
              amount: formatAmountWithCode(sourceEquivalent.amount, sourceEquivalent.currencyCode),
            })}
          </AppText>
        )}
      </View>
      <LimitProgressRow progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's touch target supplies most of the top padding.
  card: { gap: SPACE.cardGap, paddingTop: SPACE.xs },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  name: { flex: 1 },
  amount: { marginTop: -SPACE.sm, pointerEvents: "none" },
});

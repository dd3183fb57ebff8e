import type { LimitProgress } from "@berapa/core/limits/limit-progress";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { ProgressBar } from "../primitives/progress-bar";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";

const STATUS_TONES = { ok: "primary", warning: "warning", exceeded: "error" } as const;

export function LimitProgressRow({ progress }: { progress: LimitProgress }): ReactElement {
  const t = useTranslate();
  const { formatAmount } = useFormatters();
  const { period, currencyCode } = progress;
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          {t(`limits.${period}.current`)}
        </AppText>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {t("limits.progress", {
            spentAmount: formatAmount(progress.spentAmount, currencyCode),
            limitAmount: formatAmount(progress.limitAmount, currencyCode),
          })}
        </AppText>
      </View>
      <ProgressBar
        label={t(`limits.${period}.name`)}
        progress={progress.spentRatio}
        tone={STATUS_TONES[progress.status]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    alignItems: "baseline",
    columnGap: SPACE.md,
  },
});

import { type LimitProgress, projectLimitProgress } from "@berapa/core/limits/limit-progress";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";

const STATUS_COLORS = {
  ok: "textSecondary",
  warning: "warningText",
  exceeded: "errorText",
} as const;

type LimitPreviewProps = { dailyLimit: LimitProgress; homeAmount: string };

/** Says where spending `homeAmount` would leave `dailyLimit`. */
export function LimitPreview({ dailyLimit, homeAmount }: LimitPreviewProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const { status, remainingAmount, excessAmount, currencyCode } = projectLimitProgress(
    dailyLimit,
    homeAmount,
  );
  return (
    <AppText
      variant="caption"
      weight={status === "ok" ? "regular" : "semibold"}
      color={STATUS_COLORS[status]}
      align="center"
      style={styles.text}
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
    >
      {status === "exceeded"
        ? t("result.limitPreview.exceeded", {
            amount: formatAmountWithCode(excessAmount, currencyCode),
          })
        : t("result.limitPreview.remaining", {
            amount: formatAmountWithCode(remainingAmount, currencyCode),
          })}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { marginBottom: SPACE.xs } });

import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import type { LimitProgress } from "@berapa/core/limits/limit-progress";
import { type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { listDisplayedTotals } from "../entries/displayed-totals";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { MoneyText } from "../money/money-text";
import { ProgressBar } from "../primitives/progress-bar";
import { DARK_COLORS } from "../theme/colors";
import { MAX_FONT_SCALE, RADIUS, SPACE } from "../theme/tokens";
import { useFontScale } from "../theme/use-font-scale";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import { IsCompactContext } from "./is-compact-context";
import { OVERLAY_SURFACE_STYLE } from "./overlay-surface";
import { OverlayText } from "./overlay-text";

const FILL_COLORS = {
  ok: DARK_COLORS.primaryText,
  warning: DARK_COLORS.warning,
  exceeded: DARK_COLORS.errorText,
};

type TodayCardProps = { totals: EntryTotals; dailyLimit: LimitProgress | null };

export function TodayCard({ totals, dailyLimit }: TodayCardProps): ReactElement {
  const t = useTranslate();
  const { formatAmount } = useFormatters();
  const isCompact = use(IsCompactContext);
  const fontScale = useFontScale();
  const isLimitTextVisible = !useIsShortScreen() || fontScale <= 1;
  const { homeCurrency, entryCount, unconvertedCount } = totals;
  const [total] = listDisplayedTotals(totals);

  function formatLimit({
    status,
    limitAmount,
    remainingAmount,
    excessAmount,
  }: LimitProgress): string {
    const isExceeded = status === "exceeded";
    return t(isExceeded ? "scan.today.exceeded" : "scan.today.remaining", {
      amount: formatAmount(isExceeded ? excessAmount : remainingAmount, homeCurrency),
      limitAmount: formatAmount(limitAmount, homeCurrency),
    });
  }

  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <View accessible style={[styles.row, isCompact && styles.compactRow]}>
        <View style={[styles.total, isCompact && styles.compactTotal]}>
          <Caption text={t("common.today")} />
          {total && (
            <MoneyText
              {...total}
              size={isCompact ? "subtitle" : "title"}
              weight="semibold"
              color="textOnFill"
              unitColor="cameraTextSecondary"
              maxFontScale={MAX_FONT_SCALE.compact}
            />
          )}
        </View>
        <View style={[styles.details, !isCompact && styles.baselineOffset]}>
          {unconvertedCount > 0 && (
            <Caption text={t("scan.today.unconverted", { count: unconvertedCount })} />
          )}
          {dailyLimit !== null && isLimitTextVisible && <Caption text={formatLimit(dailyLimit)} />}
          {dailyLimit === null && unconvertedCount === 0 && entryCount > 0 && (
            <Caption text={t("common.entryCount", { count: entryCount })} />
          )}
        </View>
      </View>
      {dailyLimit !== null && (
        <ProgressBar
          label={t("scan.today.dailyLimit")}
          progress={dailyLimit.spentRatio}
          fillColor={FILL_COLORS[dailyLimit.status]}
          trackColor={DARK_COLORS.surfaceSelected}
          height={isCompact ? 4 : 6}
        />
      )}
    </View>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <OverlayText variant="caption" color="cameraTextSecondary">
      {text}
    </OverlayText>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    ...OVERLAY_SURFACE_STYLE,
  },
  compactCard: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: 6 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  compactRow: { alignItems: "center" },
  total: { maxWidth: "100%" },
  compactTotal: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  details: { maxWidth: "100%", alignItems: "flex-end" },
  baselineOffset: { paddingBottom: 3 },
});

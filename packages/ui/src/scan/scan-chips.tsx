import { FREE_DAILY_SCAN_LIMIT } from "@berapa/core/quota/scan-quota";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Translate, useTranslate } from "../i18n/use-translate";
import { ScalePressable } from "../primitives/scale-pressable";
import { DARK_COLORS } from "../theme/colors";
import { RADIUS, SIZE, SPACE } from "../theme/tokens";
import { OVERLAY_SURFACE_STYLE } from "./overlay-surface";
import { OverlayText } from "./overlay-text";

type CurrencyPairChipProps = { sourceCurrency: string; homeCurrency: string; onPress(): void };

export function CurrencyPairChip({
  sourceCurrency,
  homeCurrency,
  onPress,
}: CurrencyPairChipProps): ReactElement {
  const t = useTranslate();
  return (
    <ScalePressable
      aria-label={t("scan.changeCurrency", { sourceCurrency, homeCurrency })}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <OverlayText variant="rowTitle">{sourceCurrency}</OverlayText>
      {sourceCurrency !== homeCurrency && (
        <>
          <ArrowRightIcon size={14} color={DARK_COLORS.textOnFill} />
          <OverlayText variant="rowTitle">{homeCurrency}</OverlayText>
        </>
      )}
      <CaretDownIcon size={14} color={DARK_COLORS.textOnFill} />
    </ScalePressable>
  );
}

function formatQuotaRatio(t: Translate, remainingCount: number): string {
  return t("scan.quota.ratio", { remainingCount, dailyCount: FREE_DAILY_SCAN_LIMIT });
}

/** "3 of 5 scans left". `remainingCount` is null for Pro. */
export function formatQuota(t: Translate, remainingCount: number | null): string {
  return remainingCount === null
    ? t("scan.quota.unlimited")
    : t("scan.quota.remaining", { ratio: formatQuotaRatio(t, remainingCount) });
}

export function QuotaChip({ remainingCount }: { remainingCount: number | null }): ReactElement {
  const t = useTranslate();
  const quotaText = formatQuota(t, remainingCount);
  if (remainingCount === null) {
    return (
      <View style={[styles.chip, styles.shrinkable]}>
        <SealCheckIcon size={18} weight="duotone" color={DARK_COLORS.primaryText} />
        <OverlayText style={styles.shrinkable}>{quotaText}</OverlayText>
      </View>
    );
  }

  const ratioText = formatQuotaRatio(t, remainingCount);
  const [prefix, suffix] = quotaText.split(ratioText);
  return (
    <View style={[styles.chip, styles.shrinkable]}>
      <OverlayText weight="regular" style={styles.shrinkable}>
        {prefix}
        <OverlayText weight="semibold">{ratioText}</OverlayText>
        {suffix}
      </OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    ...OVERLAY_SURFACE_STYLE,
  },
  shrinkable: { flexShrink: 1 },
});

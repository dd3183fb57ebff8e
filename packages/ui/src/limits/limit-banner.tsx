import type { LimitProgress } from "@berapa/core/limits/limit-progress";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { Banner } from "../states/banner";

type LimitBannerProps = {
  progress: LimitProgress;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing while `progress.status` is "ok". */
export function LimitBanner({ progress, style }: LimitBannerProps): ReactElement | null {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const { period, status, currencyCode } = progress;

  if (status === "ok") {
    return null;
  }
  if (status === "exceeded") {
    const amount = formatAmountWithCode(progress.excessAmount, currencyCode);
    return (
      <Banner
        tone="error"
        title={t(`limits.${period}.exceededTitle`)}
        message={t(`limits.${period}.excess`, { amount })}
        style={style}
      />
    );
  }
  const amount = formatAmountWithCode(progress.remainingAmount, currencyCode);
  const titleKey = progress.spentRatio === 1 ? "reachedTitle" : "warningTitle";
  return (
    <Banner
      tone="warning"
      title={t(`limits.${period}.${titleKey}`)}
      message={t(`limits.${period}.remaining`, { amount })}
      style={style}
    />
  );
}

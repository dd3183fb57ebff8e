import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { Banner, type BannerTone } from "../states/banner";

const OUTCOME_TONES = {
  updated: "info",
  alreadyNewest: "info",
  bundledOnly: "info",
  offline: "warning",
  failed: "error",
} satisfies Record<string, BannerTone>;

type RateRefreshBannerProps = { outcome: keyof typeof OUTCOME_TONES; onDismiss(): void };

export function RateRefreshBanner({ outcome, onDismiss }: RateRefreshBannerProps): ReactElement {
  const t = useTranslate();
  return (
    <Banner
      tone={OUTCOME_TONES[outcome]}
      title={t(`rates.outcomes.${outcome}.title`)}
      message={t(`rates.outcomes.${outcome}.message`)}
      onDismiss={onDismiss}
    />
  );
}

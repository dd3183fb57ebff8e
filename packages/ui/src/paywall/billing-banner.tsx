import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { Banner, type BannerTone } from "../states/banner";

const NOTICE_TONES = {
  cancelled: "info",
  failed: "error",
  timeout: "warning",
  offline: "warning",
  unavailable: "warning",
  awaitingApproval: "info",
  nothingToRestore: "info",
  restored: "info",
} satisfies Record<string, BannerTone>;

/** The outcome of a store request, as the user is told it. */
export type BillingNotice = keyof typeof NOTICE_TONES;

type BillingBannerProps = { notice: BillingNotice; onDismiss(): void };

export function BillingBanner({ notice, onDismiss }: BillingBannerProps): ReactElement {
  const t = useTranslate();
  return (
    <Banner
      tone={NOTICE_TONES[notice]}
      title={t(`paywall.notices.${notice}.title`)}
      message={t(`paywall.notices.${notice}.message`)}
      onDismiss={onDismiss}
    />
  );
}

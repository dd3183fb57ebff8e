import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { Screen } from "../shell/screen";
import { ScreenHeader } from "../shell/screen-header";
import { MAX_FONT_SCALE } from "../theme/tokens";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import { BenefitList } from "./benefit-list";

export const PAYWALL_REASONS = ["general", "quota", "history", "summaries", "limits"] as const;

type PaywallLayoutProps = {
  reason: (typeof PAYWALL_REASONS)[number];
  banner: ReactNode;
  action: ReactNode;
  terms: ReactNode;
  onClose(): void;
  /** The plans, or their loading or error state. */
  children: ReactNode;
};

export function PaywallLayout({
  reason,
  banner,
  action,
  terms,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const t = useTranslate();
  const isShortScreen = useIsShortScreen();
  const { fontScale } = useWindowDimensions();
  // Where a fixed footer would hide the plans, it scrolls after them instead.
  const isFooterFixed = !isShortScreen && fontScale < MAX_FONT_SCALE.compact;
  const footer = (
    <>
      {banner}
      {action}
      {terms}
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("paywall.title")}
          subtitle={t(`paywall.reasons.${reason}`)}
          onClose={onClose}
        />
      }
      footer={isFooterFixed && footer}
    >
      <BenefitList />
      {children}
      {!isFooterFixed && footer}
    </Screen>
  );
}

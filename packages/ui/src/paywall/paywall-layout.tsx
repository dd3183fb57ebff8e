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
  // The terms scroll with the content where a taller footer would hide the plans.
  const areTermsInFooter = !isShortScreen && fontScale < MAX_FONT_SCALE.compact;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("paywall.title")}
          subtitle={t(`paywall.reasons.${reason}`)}
          onClose={onClose}
        />
      }
      footer={
        <>
          {banner}
          {action}
          {areTermsInFooter && terms}
        </>
      }
    >
      <BenefitList />
      {children}
      {!areTermsInFooter && terms}
    </Screen>
  );
}

import { useSpending } from "@berapa/client/limits/spending";
import { useRemainingScanCount } from "@berapa/client/quota/remaining-scans";
import type { CameraProblem } from "@berapa/client/scan/use-camera-session";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useFormatters } from "@berapa/ui/i18n/use-formatters";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { DropdownChip } from "@berapa/ui/primitives/dropdown-chip";
import { CameraProblemState } from "@berapa/ui/scan/camera-problem-state";
import { formatQuota } from "@berapa/ui/scan/scan-chips";
import { Screen } from "@berapa/ui/shell/screen";
import { ScreenHeader } from "@berapa/ui/shell/screen-header";
import type { ReactElement, ReactNode } from "react";
import { ScanBanners } from "./scan-banners";

type CameraProblemViewProps = {
  problem: CameraProblem;
  feedbackPill: ReactNode;
  onResolve(): void;
  onTypePrice(): void;
  onChangeCurrency(): void;
};

/** Replaces the camera, and keeps everything that works without one. */
export function CameraProblemView({
  feedbackPill,
  onChangeCurrency,
  ...stateProps
}: CameraProblemViewProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const { sourceCurrency, homeCurrency } = useSettings();
  const { homeAmount, unconvertedCount } = useSpending().todayTotals;
  const remainingScanCount = useRemainingScanCount();

  const totalText = t("scan.today.total", {
    amount: formatAmountWithCode(homeAmount, homeCurrency),
  });
  const detailText =
    unconvertedCount > 0
      ? t("scan.today.unconverted", { count: unconvertedCount })
      : formatQuota(t, remainingScanCount);
  const currencyChip = (
    <DropdownChip
      label={sourceCurrency}
      aria-label={t("scan.changeCurrency", { sourceCurrency, homeCurrency })}
      onPress={onChangeCurrency}
    />
  );

  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader
          title={t("common.tabs.scan")}
          subtitle={`${totalText} · ${detailText}`}
          trailing={currencyChip}
        />
      }
      footer={feedbackPill}
    >
      <ScanBanners />
      <CameraProblemState {...stateProps} />
    </Screen>
  );
}

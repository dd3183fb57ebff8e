import { useSpending } from "@berapa/client/limits/spending";
import { useRemainingScanCount } from "@berapa/client/quota/remaining-scans";
import type { CameraProblem } from "@berapa/client/scan/use-camera-session";
import { useSettings } from "@berapa/client/settings/use-settings";
import { CameraProblemState } from "@berapa/ui/scan/camera-problem-state";
import { ScanHeader } from "@berapa/ui/scan/scan-header";
import { Screen } from "@berapa/ui/shell/screen";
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
  const { sourceCurrency } = useSettings();
  const { todayTotals } = useSpending();
  const remainingScanCount = useRemainingScanCount();
  const header = (
    <ScanHeader
      todayTotals={todayTotals}
      remainingScanCount={remainingScanCount}
      sourceCurrency={sourceCurrency}
      onChangeCurrency={onChangeCurrency}
    />
  );

  return (
    <Screen hasTabBar header={header} footer={feedbackPill}>
      <ScanBanners />
      <CameraProblemState {...stateProps} />
    </Screen>
  );
}

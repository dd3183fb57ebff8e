import { useAppServices } from "@berapa/client/app/app-services";
import { useSpending } from "@berapa/client/limits/spending";
import { useRemainingScanCount } from "@berapa/client/quota/remaining-scans";
import type { CaptureGeometry } from "@berapa/client/scan/camera";
import { useCameraControls } from "@berapa/client/scan/use-camera-controls";
import type { CameraSession } from "@berapa/client/scan/use-camera-session";
import { usePriceScanner } from "@berapa/client/scan/use-price-scanner";
import { useSettings } from "@berapa/client/settings/use-settings";
import { findDailyLimit } from "@berapa/core/limits/limit-progress";
import type { PriceReading } from "@berapa/core/price-selection/price-reading";
import { CurrencyPairChip, QuotaChip } from "@berapa/ui/scan/scan-chips";
import { ScanControls, type ShutterStatus } from "@berapa/ui/scan/scan-controls";
import { ScanHint } from "@berapa/ui/scan/scan-hint";
import { TodayCard } from "@berapa/ui/scan/today-card";
import { Viewfinder } from "@berapa/ui/scan/viewfinder";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { ScanBanners } from "./scan-banners";

type CameraViewProps = {
  cameraSession: CameraSession;
  /** Replaces the hint under the framing box. */
  feedbackPill: ReactNode;
  isRejected: boolean;
  /** True cancels the scan in flight, so that its result never replaces an open sheet. */
  hasOpenSheet: boolean;
  onScanStart(): void;
  onReading(reading: PriceReading): void;
  onTypePrice(): void;
  onChangeCurrency(): void;
};

function openPaywall(): void {
  router.navigate("/paywall?reason=quota");
}

export function CameraView({
  cameraSession,
  feedbackPill,
  isRejected,
  hasOpenSheet,
  onScanStart,
  onReading,
  onTypePrice,
  onChangeCurrency,
}: CameraViewProps): ReactElement {
  const { Preview } = useAppServices().camera;
  const { sourceCurrency, homeCurrency } = useSettings();
  const { todayTotals, limits } = useSpending();
  const remainingScanCount = useRemainingScanCount();
  const { isReading, scanPrice } = usePriceScanner(cameraSession.isRunning && !hasOpenSheet);
  const controls = useCameraControls(cameraSession.isRunning);

  function getShutterStatus(): ShutterStatus {
    if (remainingScanCount === 0) {
      return "quotaUsed";
    }
    if (!cameraSession.isReady) {
      return "starting";
    }
    return isReading ? "reading" : "ready";
  }

  async function handleShutterPress(geometry: CaptureGeometry): Promise<void> {
    onScanStart();
    const outcome = await scanPrice(geometry);
    if (outcome.status === "quotaUsed") {
      openPaywall();
    } else if (outcome.status !== "ignored") {
      onReading(outcome);
    }
  }

  const shutterStatus = getShutterStatus();
  return (
    <Viewfinder
      preview={
        cameraSession.isRunning && (
          <Preview
            isTorchOn={controls.isTorchOn}
            zoom={controls.zoom}
            onReady={cameraSession.handlePreviewReady}
            onError={cameraSession.handlePreviewError}
          />
        )
      }
      chips={
        <>
          <CurrencyPairChip
            sourceCurrency={sourceCurrency}
            homeCurrency={homeCurrency}
            onPress={onChangeCurrency}
          />
          <QuotaChip remainingCount={remainingScanCount} />
        </>
      }
      banners={<ScanBanners />}
      status={
        feedbackPill ?? (
          <ScanHint
            shutterStatus={shutterStatus}
            isMaxZoom={controls.isMaxZoom}
            onCycleZoom={controls.cycleZoom}
            onUpgrade={openPaywall}
          />
        )
      }
      summary={<TodayCard totals={todayTotals} dailyLimit={findDailyLimit(limits)} />}
      isRejected={isRejected}
      renderControls={(geometry) => (
        <ScanControls
          shutterStatus={shutterStatus}
          isTorchOn={controls.isTorchOn}
          onShutterPress={() => handleShutterPress(geometry)}
          onTypePrice={onTypePrice}
          onToggleTorch={controls.toggleTorch}
        />
      )}
      onPinch={controls.applyPinch}
    />
  );
}

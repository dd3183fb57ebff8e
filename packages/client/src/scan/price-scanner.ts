import type { PriceReading } from "@berapa/core/price-selection/price-reading";
import { selectPrice } from "@berapa/core/price-selection/select-price";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppStores } from "../app/app-stores";
import { logError } from "../diagnostics/log-error";
import { consumeScan, isScanAllowed } from "../quota/remaining-scans";
import { applyTimeout } from "../time/timeout";
import type { CaptureGeometry } from "./camera";

/** Covers the capture and the recognition together. */
const SCAN_TIMEOUT_MS = 5000;

/** "ignored" means that another scan was in flight, or that this one was cancelled. */
type ScanOutcome = PriceReading | { status: "quotaUsed" } | { status: "ignored" };

export type PriceScanner = {
  /** Null while no scan is in flight. */
  activeScanId: StoreApi<symbol | null>;
  /** Never rejects. Only an "accepted" outcome uses the quota. */
  scanPrice(geometry: CaptureGeometry): Promise<ScanOutcome>;
  cancelScan(): void;
};

async function readPrice(
  { services, settings }: AppStores,
  geometry: CaptureGeometry,
): Promise<PriceReading> {
  const frame = await services.camera.captureFrame(geometry);
  const lines = await services.textRecognizer.recognizeLines(frame);
  const { sourceCurrency } = settings.getState();
  return selectPrice({ lines, framingBox: frame.framingBox, sourceCurrency });
}

function handleScanError(error: unknown): PriceReading {
  logError("Scan failed", error);
  return { status: "rejected", reason: "noPrice" };
}

export function createPriceScanner(stores: AppStores): PriceScanner {
  const { haptics } = stores.services;
  const activeScanId = createStore<symbol | null>(() => null);

  async function scanPrice(geometry: CaptureGeometry): Promise<ScanOutcome> {
    if (activeScanId.getState() !== null) {
      return { status: "ignored" };
    }
    if (!isScanAllowed(stores)) {
      return { status: "quotaUsed" };
    }

    const scanId = Symbol("scan");
    activeScanId.setState(scanId);
    haptics.playFeedback("shutter");
    const reading = await applyTimeout(readPrice(stores, geometry), SCAN_TIMEOUT_MS).catch(
      handleScanError,
    );
    if (activeScanId.getState() !== scanId) {
      return { status: "ignored" };
    }

    activeScanId.setState(null);
    if (reading.status === "accepted") {
      consumeScan(stores);
    } else {
      haptics.playFeedback("scanRejected");
    }
    return reading;
  }

  return { activeScanId, scanPrice, cancelScan: () => activeScanId.setState(null) };
}

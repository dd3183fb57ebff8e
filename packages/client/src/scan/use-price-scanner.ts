import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useAppStores } from "../app/app-stores";
import { createPriceScanner, type PriceScanner } from "./price-scanner";

/** Cancels the scan in flight when `isEnabled` becomes false, so that an unseen result is free. */
export function usePriceScanner(
  isEnabled: boolean,
): Pick<PriceScanner, "scanPrice"> & { isReading: boolean } {
  const stores = useAppStores();
  const scanner = useMemo(() => createPriceScanner(stores), [stores]);
  const isReading = useStore(scanner.activeScanId, (scanId) => scanId !== null);

  useEffect(() => (isEnabled ? scanner.cancelScan : undefined), [isEnabled, scanner]);

  return { isReading, scanPrice: scanner.scanPrice };
}

import { useEffect, useState } from "react";

const MIN_ZOOM = 0;
const MAX_ZOOM = 1;
const ZOOM_STEP = 0.5;
/** A pinch that spreads the fingers by this factor covers the whole zoom range. */
const FULL_RANGE_PINCH_SCALE = 4;

type CameraControls = {
  isTorchOn: boolean;
  zoom: number;
  isMaxZoom: boolean;
  toggleTorch(): void;
  /** Zooms in by one step, or returns to no zoom from the largest. */
  cycleZoom(): void;
  /** `scaleChange` is the ratio of the finger distance to its previous value. */
  applyPinch(scaleChange: number): void;
};

export function calculatePinchZoom(zoom: number, scaleChange: number): number {
  const zoomChange = Math.log(scaleChange) / Math.log(FULL_RANGE_PINCH_SCALE);
  return Math.min(Math.max(zoom + zoomChange, MIN_ZOOM), MAX_ZOOM);
}

/** The torch goes off with the camera, so that it never lights by itself on return. */
export function useCameraControls(isCameraRunning: boolean): CameraControls {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const isMaxZoom = zoom === MAX_ZOOM;

  useEffect(() => {
    if (!isCameraRunning) {
      setIsTorchOn(false);
    }
  }, [isCameraRunning]);

  return {
    isTorchOn,
    zoom,
    isMaxZoom,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    cycleZoom: () => setZoom(isMaxZoom ? MIN_ZOOM : Math.min(zoom + ZOOM_STEP, MAX_ZOOM)),
    applyPinch: (scaleChange) => setZoom((current) => calculatePinchZoom(current, scaleChange)),
  };
}

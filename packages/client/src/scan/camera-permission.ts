import { useEffect, useState } from "react";
import { useAppServices } from "../app/app-services";
import { logError } from "../diagnostics/log-error";
import type { Camera, CameraPermission } from "./camera";

type CameraPermissionState = {
  /** Null until the first check has finished. */
  permission: CameraPermission | null;
  requestPermission(): void;
  openSystemSettings(): void;
};

function handlePermissionError(error: unknown): CameraPermission {
  logError("Camera permission call failed", error);
  return "denied";
}

/** Never rejects. */
export function requestCameraPermission(camera: Camera): Promise<CameraPermission> {
  return camera.requestPermission().catch(handlePermissionError);
}

/** Checks whenever `isActive` becomes true, because the system settings can change the answer. */
export function useCameraPermission(isActive: boolean): CameraPermissionState {
  const { camera } = useAppServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    if (isActive) {
      void camera.getPermission().catch(handlePermissionError).then(setPermission);
    }
  }, [camera, isActive]);

  return {
    permission,
    requestPermission: () => void requestCameraPermission(camera).then(setPermission),
    openSystemSettings: () => void camera.openSystemSettings().catch(handlePermissionError),
  };
}

import { useEffect, useState, useSyncExternalStore } from "react";
import { useAppServices } from "../app/app-services";
import { logError } from "../diagnostics/log-error";
import type { CameraPermission } from "./camera";
import { useCameraPermission } from "./camera-permission";

type StartupStatus = "starting" | "ready" | "failed";

export type CameraProblem =
  "permissionUndetermined" | "permissionDenied" | "cameraUnavailable" | "recognizerUnavailable";

export type CameraSession = {
  problem: CameraProblem | null;
  /** True while `camera.Preview` must be mounted. */
  isRunning: boolean;
  /** True once the preview has started and the recognizer's models are loaded. */
  isReady: boolean;
  /** Asks for the permission, opens the system settings or starts again, as `problem` requires. */
  resolveProblem(): void;
  handlePreviewReady(): void;
  handlePreviewError(error: Error): void;
};

function findProblem(
  permission: CameraPermission | null,
  previewStatus: StartupStatus,
  modelStatus: StartupStatus,
): CameraProblem | null {
  if (permission === "undetermined") {
    return "permissionUndetermined";
  }
  if (permission === "denied") {
    return "permissionDenied";
  }
  if (previewStatus === "failed") {
    return "cameraUnavailable";
  }
  return modelStatus === "failed" ? "recognizerUnavailable" : null;
}

/** The camera runs only while `isFocused` is true and the app is in the foreground. */
export function useCameraSession(isFocused: boolean): CameraSession {
  const { lifecycle, textRecognizer } = useAppServices();
  const isActive = useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground) && isFocused;
  const { permission, requestPermission, openSystemSettings } = useCameraPermission(isActive);
  const [previewStatus, setPreviewStatus] = useState<StartupStatus>("starting");
  const [modelStatus, setModelStatus] = useState<StartupStatus>("starting");

  useEffect(() => {
    if (!isActive) {
      setPreviewStatus("starting");
    }
  }, [isActive]);

  useEffect(() => {
    function handleLoadError(error: unknown): void {
      logError("Recognizer models failed to load", error);
      setModelStatus("failed");
    }
    if (permission === "granted" && modelStatus === "starting") {
      textRecognizer.loadModels().then(() => setModelStatus("ready"), handleLoadError);
    }
  }, [permission, modelStatus, textRecognizer]);

  const problem = findProblem(permission, previewStatus, modelStatus);
  const isRunning = isActive && permission === "granted" && problem === null;

  function resolveProblem(): void {
    if (problem === "permissionUndetermined") {
      requestPermission();
    } else if (problem === "permissionDenied") {
      openSystemSettings();
    } else {
      setPreviewStatus("starting");
      setModelStatus("starting");
    }
  }

  function handlePreviewError(error: Error): void {
    logError("Camera failed to start", error);
    setPreviewStatus("failed");
  }

  return {
    problem,
    isRunning,
    isReady: isRunning && previewStatus === "ready" && modelStatus === "ready",
    resolveProblem,
    handlePreviewReady: () => setPreviewStatus("ready"),
    handlePreviewError,
  };
}

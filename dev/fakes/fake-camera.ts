import type { Camera, CameraPermission, CameraPreviewProps } from "@berapa/client/scan/camera";
import { createElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

/** The part of a camera that produces images. */
export type FrameSource = Pick<Camera, "Preview" | "captureFrame">;

/** `starting` never calls `onReady`; `unavailable` calls `onError`; `throwing` throws in render. */
export type CameraBehavior = "ready" | "starting" | "unavailable" | "throwing";

export type FakeCamera = Camera & {
  setBehavior(behavior: CameraBehavior): void;
  setPermission(permission: CameraPermission): void;
  /** Sets the user's answer to the system prompt, which appears only while `undetermined`. */
  setPromptResponse(response: "granted" | "denied"): void;
  getOpenSettingsCount(): number;
};

type FakePreviewProps = CameraPreviewProps & {
  frameSource: FrameSource;
  behaviorStore: StoreApi<CameraBehavior>;
};

function FakePreview({ frameSource, behaviorStore, ...previewProps }: FakePreviewProps): ReactNode {
  const behavior = useStore(behaviorStore);
  const reportError = useEffectEvent(previewProps.onError);

  useEffect(() => {
    if (behavior === "unavailable") {
      reportError(new Error('Camera failed to start: behavior is "unavailable"'));
    }
  }, [behavior]);

  if (behavior === "throwing") {
    throw new Error('Preview failed to render: behavior is "throwing"');
  }
  return behavior === "ready" ? createElement(frameSource.Preview, previewProps) : null;
}

/** Adds a simulated permission, initially granted, and fault injection to `frameSource`. */
export function createFakeCamera(
  frameSource: FrameSource,
  onPromptAnswered?: (permission: CameraPermission) => void,
): FakeCamera {
  const behaviorStore = createStore<CameraBehavior>(() => "ready");
  let currentPermission: CameraPermission = "granted";
  let promptResponse: CameraPermission = "granted";
  let openSettingsCount = 0;

  return {
    Preview: (props) => createElement(FakePreview, { ...props, frameSource, behaviorStore }),
    captureFrame: frameSource.captureFrame,
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === "undetermined") {
        currentPermission = promptResponse;
        onPromptAnswered?.(currentPermission);
      }
      return currentPermission;
    },
    async openSystemSettings() {
      openSettingsCount += 1;
    },
    setBehavior: (behavior) => behaviorStore.setState(behavior),
    setPermission(permission) {
      currentPermission = permission;
    },
    setPromptResponse(response) {
      promptResponse = response;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}

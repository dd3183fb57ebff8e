import type { Rectangle, Size } from "@berapa/core/recognition/geometry";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import type { ComponentType } from "react";

/** `undetermined` means that the user has not been asked yet. */
export type CameraPermission = "granted" | "denied" | "undetermined";

export type CameraPreviewProps = {
  isTorchOn: boolean;
  /** From 0 (no zoom) to 1 (the largest zoom offered). */
  zoom: number;
  onReady(): void;
  onError(error: Error): void;
};

/** Both values are in points; `framingBox` is relative to the preview. */
export type CaptureGeometry = { previewSize: Size; framingBox: Rectangle };

export type Camera = {
  /** Fills its parent. The camera runs only while this component is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** Rejects when `Preview` is not mounted. Leaves no image file behind. */
  captureFrame(geometry: CaptureGeometry): Promise<Frame>;
};

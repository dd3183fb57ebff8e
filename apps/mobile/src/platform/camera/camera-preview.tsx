import type { CameraPreviewProps } from "@berapa/client/scan/camera";
import { type CameraMountError, CameraView } from "expo-camera";
import type { ReactNode, Ref } from "react";
import { Platform, StyleSheet } from "react-native";

/** A session preset on iOS. Android takes the closest smaller 4:3 size, usually 1440x1080. */
const PICTURE_SIZE = "1920x1080";

/**
 * Limits the zoom to about 4x on a typical lens. iOS raises the lens's largest factor to the power
 * of `zoom`; Android multiplies it by `zoom`.
 */
const MAX_ZOOM = Platform.OS === "ios" ? 0.3 : 0.5;

type DevicePreviewProps = CameraPreviewProps & { cameraRef: Ref<CameraView> };

export function CameraPreview({
  cameraRef,
  isTorchOn,
  zoom,
  onReady,
  onError,
}: DevicePreviewProps): ReactNode {
  function handleMountError({ message }: CameraMountError): void {
    onError(new Error(message));
  }

  // `autofocus` stays at its default, which focuses continuously. `ratio` stays unset, because it
  // would make Android fit the preview instead of filling it.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      enableTorch={isTorchOn}
      zoom={zoom * MAX_ZOOM}
      onCameraReady={onReady}
      onMountError={handleMountError}
    />
  );
}

import type { Camera, CameraPermission, CaptureGeometry } from "@berapa/client/scan/camera";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { type CameraView, Camera as ExpoCamera } from "expo-camera";
import { createElement, createRef } from "react";
import { Linking } from "react-native";
import { CameraPreview } from "./camera-preview";

const JPEG_QUALITY = 0.9;

type ConsumePicture = (pictureUri: string, geometry: CaptureGeometry) => Promise<Frame>;

export function createDeviceCamera(consumePicture: ConsumePicture): Camera {
  const cameraRef = createRef<CameraView>();
  let wasRequestDenied = false;

  async function getPermission(): Promise<CameraPermission> {
    const { status, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
    // Android also reports "denied" after a grant of "Only this time" has expired.
    return status === "denied" && canAskAgain && !wasRequestDenied ? "undetermined" : status;
  }

  async function requestPermission(): Promise<CameraPermission> {
    const { status } = await ExpoCamera.requestCameraPermissionsAsync();
    wasRequestDenied = status === "denied";
    return status;
  }

  return {
    Preview: (props) => createElement(CameraPreview, { ...props, cameraRef }),
    getPermission,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    async captureFrame(geometry) {
      if (cameraRef.current === null) {
        throw new Error("captureFrame requires a mounted Preview");
      }
      const picture = await cameraRef.current.takePictureAsync({
        quality: JPEG_QUALITY,
        shutterSound: false,
      });
      return consumePicture(picture.uri, geometry);
    },
  };
}

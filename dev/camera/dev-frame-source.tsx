import type { Camera, CameraPreviewProps } from "@berapa/client/scan/camera";
import { getFrameCrop } from "@berapa/mobile/platform/camera/frame-crop";
import {
  createElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import type { FrameSource } from "../fakes/fake-camera";
import type { DevPlatform } from "../services/dev-platform";
import { useDevSettings } from "../settings/dev-settings-store";
import { selectStillImage } from "./select-still-image";
import { getImageBounds } from "./still-image";
import { StillPreview } from "./still-preview";

type DevicePreviewProps = CameraPreviewProps & { camera: Camera };

/** Asks for the real permission, of which the app sees only the simulated one. */
function DevicePreview({ camera, ...previewProps }: DevicePreviewProps): ReactNode {
  const [isGranted, setIsGranted] = useState(false);
  const reportError = useEffectEvent(previewProps.onError);

  useEffect(() => {
    void camera.requestPermission().then((permission) => {
      setIsGranted(permission === "granted");
      if (permission !== "granted") {
        reportError(new Error(`The device's camera permission is "${permission}"`));
      }
    });
  }, [camera]);

  return isGranted && <camera.Preview {...previewProps} />;
}

type SelectedPreviewProps = DevicePreviewProps & { zoomRef: RefObject<number> };

function SelectedPreview({ zoomRef, ...previewProps }: SelectedPreviewProps): ReactNode {
  const settings = useDevSettings();
  const { zoom, onReady } = previewProps;

  useEffect(() => {
    zoomRef.current = zoom;
  }, [zoomRef, zoom]);

  if (settings.cameraSource === "device") {
    return <DevicePreview {...previewProps} />;
  }
  return <StillPreview image={selectStillImage(settings)} zoom={zoom} onReady={onReady} />;
}

/** Shows and captures the camera source that the developer settings select. */
export function createDevFrameSource({ camera, cropImage }: DevPlatform): FrameSource {
  const zoomRef = { current: 0 };

  return {
    Preview: (props) => createElement(SelectedPreview, { ...props, camera, zoomRef }),
    captureFrame(geometry) {
      const settings = useDevSettings.getState();
      if (settings.cameraSource === "device") {
        return camera.captureFrame(geometry);
      }
      const image = selectStillImage(settings);
      const imageBounds = getImageBounds(image, geometry.previewSize, zoomRef.current);
      return cropImage(image.uri, (imageSize) => getFrameCrop(imageSize, imageBounds, geometry));
    },
  };
}

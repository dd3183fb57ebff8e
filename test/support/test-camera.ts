import type { CameraPreviewProps } from "@berapa/client/scan/camera";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { createFakeCamera, type FakeCamera } from "@berapa/dev/fakes/fake-camera";
import { useEffect, useEffectEvent } from "react";

const BLANK_FRAME: Frame = {
  width: 640,
  height: 360,
  pixels: new Uint8Array(640 * 360 * 4),
  framingBox: { x: 40, y: 40, width: 560, height: 280 },
};

export type TestCamera = FakeCamera & {
  /** Returns null while the preview is not mounted, that is, while the camera is off. */
  getPreviewProps(): CameraPreviewProps | null;
  getCaptureCount(): number;
};

/** Renders nothing, is ready on mount and captures a blank frame. */
export function createTestCamera(): TestCamera {
  let previewProps: CameraPreviewProps | null = null;
  let captureCount = 0;

  function Preview(props: CameraPreviewProps): null {
    const reportReady = useEffectEvent(props.onReady);

    useEffect(() => {
      reportReady();
    }, []);

    useEffect(() => {
      previewProps = props;
      return () => {
        previewProps = null;
      };
    }, [props]);

    return null;
  }

  async function captureFrame(): Promise<Frame> {
    captureCount += 1;
    return BLANK_FRAME;
  }

  return {
    ...createFakeCamera({ Preview, captureFrame }),
    getPreviewProps: () => previewProps,
    getCaptureCount: () => captureCount,
  };
}

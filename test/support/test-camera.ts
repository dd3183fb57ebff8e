import type { CameraPreviewProps } from "@berapa/client/scan/camera";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { createFakeCamera, type FakeCamera } from "@berapa/dev/fakes/fake-camera";
import { createElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { createPropsRecorder, type PropsRecorder } from "./props-recorder";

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

type ReadyPreviewProps = CameraPreviewProps & { recorder: PropsRecorder<CameraPreviewProps> };

function ReadyPreview({ recorder, ...previewProps }: ReadyPreviewProps): ReactNode {
  const reportReady = useEffectEvent(previewProps.onReady);

  useEffect(() => {
    reportReady();
  }, []);

  return createElement(recorder.Component, previewProps);
}

/** Renders nothing, is ready on mount and captures a blank frame. */
export function createTestCamera(): TestCamera {
  const recorder = createPropsRecorder<CameraPreviewProps>();
  let captureCount = 0;

  return {
    ...createFakeCamera({
      Preview: (props) => createElement(ReadyPreview, { ...props, recorder }),
      async captureFrame() {
        captureCount += 1;
        return BLANK_FRAME;
      },
    }),
    getPreviewProps: recorder.getProps,
    getCaptureCount: () => captureCount,
  };
}

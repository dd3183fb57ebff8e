import type { AppServices } from "@berapa/client/app/app-services";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import type { GetFrameCrop } from "@berapa/mobile/platform/camera/frame-crop";

/** The parts of the dev entry that differ between a browser and a phone. */
export type DevPlatform = Pick<
  AppServices,
  "camera" | "textRecognizer" | "files" | "DatePicker"
> & {
  cropImage(imageUri: string, getCrop: GetFrameCrop): Promise<Frame>;
};

import type { CaptureGeometry } from "@berapa/client/scan/camera";
import type { Frame } from "@berapa/core/recognition/text-recognizer";
import { File } from "expo-file-system";
import { deleteCacheDirectory } from "../cache-directory";
import { cropPicture } from "./crop-picture";
import { getCameraFrameCrop } from "./frame-crop";

/** expo-camera writes its pictures to this cache directory on both platforms. */
const PICTURE_DIRECTORY_NAME = "Camera";

/** Reads the framed part of a picture file and deletes the file, whatever the outcome. */
export async function consumePictureFile(
  pictureUri: string,
  geometry: CaptureGeometry,
): Promise<Frame> {
  const pictureFile = new File(pictureUri);
  try {
    const encodedBytes = await pictureFile.bytes();
    return cropPicture(encodedBytes, (pictureSize) => getCameraFrameCrop(pictureSize, geometry));
  } finally {
    pictureFile.delete();
  }
}

/** A picture is left behind when the app is terminated during a scan. */
export function deleteLeftoverPictures(): void {
  deleteCacheDirectory(PICTURE_DIRECTORY_NAME);
}

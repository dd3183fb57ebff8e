import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Image } from "react-native";
import type { Photo } from "../camera/still-image";

export async function pickPhoto(): Promise<Photo | null> {
  const { assets } = await getDocumentAsync({ type: ["image/jpeg", "image/png"] });
  const pickedAsset = assets?.[0];
  if (pickedAsset === undefined) {
    return null;
  }
  // The app empties the picker's cache directory at launch.
  const file = new File(pickedAsset.uri);
  await file.move(Paths.document);
  const { width, height } = await Image.getSize(file.uri);
  return { uri: file.uri, width, height };
}

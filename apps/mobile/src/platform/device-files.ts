import type { Files, PickedFile, TextFile } from "@berapa/client/device/device-services";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { deleteCacheDirectory } from "./cache-directory";

const SHARED_DIRECTORY_NAME = "Shared";
/** expo-document-picker copies the picked file to this cache directory on both platforms. */
const PICKED_DIRECTORY_NAME = "DocumentPicker";

/**
 * Runs at launch and before each transfer, not after it: on Android, the receiving app may read
 * a shared file after the share sheet has closed.
 */
export function deleteTransferredFiles(): void {
  deleteCacheDirectory(SHARED_DIRECTORY_NAME);
  deleteCacheDirectory(PICKED_DIRECTORY_NAME);
}

async function shareFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  deleteTransferredFiles();
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

async function pickFile(): Promise<PickedFile | null> {
  deleteTransferredFiles();
  // No type filter: messengers and cloud drives often report JSON as application/octet-stream.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const pickedAsset = assets?.[0];
  if (pickedAsset === undefined) {
    return null;
  }
  const file = new File(pickedAsset.uri);
  return { sizeInBytes: file.size, readText: () => file.text() };
}

export const deviceFiles: Files = { shareFile, pickFile };

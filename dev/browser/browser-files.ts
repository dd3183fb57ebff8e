import type { Files } from "@berapa/client/device/device-services";
import { getDocumentAsync } from "expo-document-picker";

/** Resolves with null when the user cancels. */
export async function openFileDialog(mimeType: string): Promise<File | null> {
  const { assets } = await getDocumentAsync({ type: mimeType, base64: false });
  return assets?.[0]?.file ?? null;
}

/** A download stands in for the share sheet. */
export const browserFiles: Files = {
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async pickFile() {
    const file = await openFileDialog("*/*");
    return file && { sizeInBytes: file.size, readText: () => file.text() };
  },
};

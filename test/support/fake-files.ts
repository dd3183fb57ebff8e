import type { Files, PickedFile, TextFile } from "@berapa/client/device/device-services";

export type FakeFiles = Files & {
  sharedFiles: TextFile[];
  /** Sets the file that the user picks. Until it is called, the user cancels the picker. */
  setPickedFile(text: string, sizeInBytes?: number): void;
};

export function createFakeFiles(): FakeFiles {
  const sharedFiles: TextFile[] = [];
  let pickedFile: PickedFile | null = null;

  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    pickFile: async () => pickedFile,
    setPickedFile(text, sizeInBytes = new TextEncoder().encode(text).length) {
      pickedFile = { sizeInBytes, readText: async () => text };
    },
  };
}

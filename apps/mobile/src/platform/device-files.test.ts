import { storedFiles } from "@berapa/test/support/fake-file-system";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { beforeEach, expect, it, vi } from "vitest";
import { deleteTransferredFiles, deviceFiles } from "./device-files";

vi.mock("expo-file-system", () => import("@berapa/test/support/fake-file-system"));
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }));

const CSV_FILE = { fileName: "journal.csv", mimeType: "text/csv", text: "date,amount" };
const PICKED_URI = "file:///cache/DocumentPicker/backup.json";

beforeEach(() => {
  storedFiles.clear();
});

it("opens the share sheet with a cache file named fileName", async () => {
  await deviceFiles.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/Shared/journal.csv", {
    mimeType: "text/csv",
  });
});

it("keeps only the most recently shared file", async () => {
  await deviceFiles.shareFile({ ...CSV_FILE, fileName: "earlier.csv" });
  await deviceFiles.shareFile(CSV_FILE);

  expect([...storedFiles]).toEqual([["file:///cache/Shared/journal.csv", "date,amount"]]);
});

it("returns the size and text of the picked file", async () => {
  vi.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    storedFiles.set(PICKED_URI, "฿120");
    return { canceled: false, assets: [{ uri: PICKED_URI }] };
  });

  const pickedFile = await deviceFiles.pickFile();

  expect([pickedFile.sizeInBytes, await pickedFile.readText()]).toEqual([6, "฿120"]);
});

it("returns null when the picker is cancelled", async () => {
  vi.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

it("deletes shared and picked files in deleteTransferredFiles", async () => {
  await deviceFiles.shareFile(CSV_FILE);
  storedFiles.set(PICKED_URI, "{}");

  deleteTransferredFiles();

  expect(storedFiles.size).toBe(0);
});

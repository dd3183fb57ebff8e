import { useStore } from "zustand";
import { type AppStores, useAppStores } from "../app/app-stores";
import { QUARANTINE_KEY_PREFIX } from "./storage-keys";

export type CorruptData = { valueCount: number; isUnreported: boolean };

export function useCorruptData(): CorruptData {
  const { database, storageStatus } = useAppStores();
  const isUnreported = useStore(storageStatus, (status) => status.hasUnreportedCorruption);
  return { valueCount: database.listKeys(QUARANTINE_KEY_PREFIX).length, isUnreported };
}

export function acknowledgeCorruptData(stores: AppStores): void {
  stores.storageStatus.setState({ hasUnreportedCorruption: false });
}

/** A truncated value may end inside the string, so the closing quote is optional. */
const RAW_TEXT_FIELD_PATTERN = /"rawText":"(?:[^"\\]|\\.)*"?/g;

/** Shares the quarantined values as stored, except for `rawText`, which never leaves the device. */
export async function shareCorruptData({ database, services }: AppStores): Promise<void> {
  const sections: string[] = [];
  for (const key of database.listKeys(QUARANTINE_KEY_PREFIX)) {
    const value = await database.runExclusive(() => database.readValue(key));
    sections.push(`${key}\n${value?.replace(RAW_TEXT_FIELD_PATTERN, '"rawText":""')}\n`);
  }
  await services.files.shareFile({
    fileName: "berapa-unreadable-data.txt",
    mimeType: "text/plain",
    text: sections.join("\n"),
  });
}

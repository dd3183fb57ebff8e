import { createBackupFile } from "@berapa/client/backup/create-backup-file";
import type { SeedState } from "@berapa/dev/seed/write-app-state";
import { createTestStores } from "./test-stores";

/** The backup that another phone in `seedState` would share. */
export async function createBackupText(seedState: SeedState): Promise<string> {
  const { file } = await createBackupFile(await createTestStores(seedState));
  return file.text;
}

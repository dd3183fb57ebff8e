import type { Entry } from "@berapa/core/entries/entry";
import { UNBOUNDED_DATE_RANGE } from "@berapa/core/journal/history-lock";
import type { Settings } from "@berapa/core/settings/settings";
import type { AppStores } from "../app/app-stores";
import type { PickedFile } from "../device/device-services";
import { logError } from "../diagnostics/log-error";
import { createSessionExtender, insertRecords, type JournalRecords } from "../journal/bulk-changes";
import { visitMonths } from "../journal/journal-months";
import { loadSessionsById } from "../journal/journal-sessions";
import { saveSettings } from "../settings/settings-actions";
import { runSaveTask } from "../storage/database";
import type { ProgressListener } from "../time/time-slicing";
import { MAX_BACKUP_SIZE_IN_MEGABYTES } from "./backup-format";
import { type Backup, type BackupRefusal, BackupRefusedError, parseBackup } from "./parse-backup";

const BYTES_PER_MEGABYTE = 1_000_000;

/** What a restore will do. `entries` and `sessions` are those that the phone does not have. */
export type RestorePlan = JournalRecords & {
  backupCreatedAt: string;
  /** Entries of the backup that the phone already has. They are left as they are. */
  existingEntryCount: number;
  /** The backup's settings; null when the phone has entries and so keeps its own. */
  settings: Settings | null;
  /** True when the new entries will be converted into the phone's home currency. */
  needsRecalculation: boolean;
};

export type RestorePreparation =
  { status: "ready"; plan: RestorePlan } | { status: "refused"; refusal: BackupRefusal };

async function readBackupText(file: PickedFile): Promise<string> {
  if (file.sizeInBytes > MAX_BACKUP_SIZE_IN_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupRefusedError({ cause: "tooLarge" });
  }
  try {
    return await file.readText();
  } catch (error) {
    logError("Reading a backup file failed", error);
    throw new BackupRefusedError({ cause: "unreadable" });
  }
}

async function createRestorePlan(
  stores: AppStores,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  // Every month is read, because an entry's date may have been edited since the backup.
  const storedEntriesByMonth: Entry[][] = [];
  await visitMonths(
    stores,
    UNBOUNDED_DATE_RANGE,
    ({ entries }) => storedEntriesByMonth.push(entries),
    { onProgress },
  );
  const storedEntries = storedEntriesByMonth.flat();
  const hasEntries = storedEntries.length > 0;
  const storedEntryIds = new Set(storedEntries.map((entry) => entry.id));
  const entries = backup.entries.filter((entry) => !storedEntryIds.has(entry.id));

  // A stored entry belongs to a new session when the phone's copy of that session was corrupt.
  const storedSessionsById = await loadSessionsById(stores);
  const sessions = backup.sessions
    .filter((session) => !storedSessionsById.has(session.id))
    .map(createSessionExtender([...storedEntries, ...entries]))
    .filter((session) => session.dateRange !== null);

  const { homeCurrency } = stores.settings.getState();
  return {
    entries,
    sessions,
    backupCreatedAt: backup.createdAt,
    existingEntryCount: backup.entries.length - entries.length,
    settings: hasEntries ? null : backup.settings,
    needsRecalculation: hasEntries && entries.some((entry) => entry.homeCurrency !== homeCurrency),
  };
}

/** Validates `file` and compares it with the journal. Changes nothing. */
export async function prepareRestore(
  stores: AppStores,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestorePreparation> {
  try {
    const backup = await parseBackup(await readBackupText(file), (fraction) =>
      onProgress?.(fraction / 2),
    );
    const plan = await createRestorePlan(stores, backup, (fraction) =>
      onProgress?.((1 + fraction) / 2),
    );
    return { status: "ready", plan };
  } catch (error) {
    if (error instanceof BackupRefusedError) {
      return { status: "refused", refusal: error.refusal };
    }
    throw error;
  }
}

/** Resolves with false when a write was cancelled. Restoring the file again adds the remainder. */
export async function restoreBackup(
  stores: AppStores,
  plan: RestorePlan,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const { settings } = plan;
  if (settings !== null) {
    const isSaved = await saveSettings(stores, (currentSettings) => ({
      ...settings,
      onboarded: true,
      // An opt-out on either side stands.
      diagnosticsOptIn: settings.diagnosticsOptIn && currentSettings.diagnosticsOptIn,
    }));
    if (!isSaved) {
      return false;
    }
  }
  const isRestored = await runSaveTask(stores.database, async () => {
    await insertRecords(stores, plan, onProgress);
    return true;
  });
  return isRestored ?? false;
}

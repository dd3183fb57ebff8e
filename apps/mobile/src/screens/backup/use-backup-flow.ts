import { useAppStores } from "@berapa/client/app/app-stores";
import { createBackupFile, type ExportedFile } from "@berapa/client/backup/create-backup-file";
import { createCsvFile } from "@berapa/client/backup/create-csv-file";
import {
  prepareRestore,
  type RestorePlan,
  restoreBackup,
} from "@berapa/client/backup/restore-backup";
import { logError } from "@berapa/client/diagnostics/log-error";
import { shareCorruptData } from "@berapa/client/storage/corrupt-data";
import type { ProgressListener } from "@berapa/client/time/time-slicing";
import type { BackupOutcome } from "@berapa/ui/backup/backup-banner";
import { useState } from "react";

type TaskName = "exporting" | "validating" | "restoring";

type BackupStep =
  | { name: "idle"; outcome: BackupOutcome | null }
  /** The system's share sheet or file picker is open. */
  | { name: "awaitingSystemSheet" }
  | { name: "running"; taskName: TaskName; progress: number }
  | { name: "previewing"; plan: RestorePlan };

type BackupFlow = {
  step: BackupStep;
  exportBackup(): void;
  exportCsv(): void;
  exportCorruptData(): void;
  selectBackup(): void;
  confirmRestore(plan: RestorePlan): void;
  resetFlow(): void;
};

const SHARE_FAILURE: BackupOutcome = { status: "shareFailed" };
const PICK_FAILURE: BackupOutcome = { status: "refused", refusal: { cause: "unreadable" } };
const RESTORE_FAILURE: BackupOutcome = { status: "restoreIncomplete" };

function createIdleStep(outcome: BackupOutcome | null = null): BackupStep {
  return { name: "idle", outcome };
}

/** The outcome of applying all of `plan`. */
function getRestoreOutcome({ entries, sessions, settings }: RestorePlan): BackupOutcome {
  if (entries.length > 0) {
    return { status: "restored", entryCount: entries.length };
  }
  if (sessions.length > 0) {
    return { status: "sessionsRestored" };
  }
  return { status: settings === null ? "nothingToRestore" : "settingsRestored" };
}

export function useBackupFlow(): BackupFlow {
  const stores = useAppStores();
  const [step, setStep] = useState(createIdleStep());

  async function runTask(
    task: () => Promise<BackupStep>,
    failureOutcome: BackupOutcome,
  ): Promise<void> {
    // A second tap can arrive before the system sheet covers the screen.
    if (step.name === "awaitingSystemSheet" || step.name === "running") {
      return;
    }
    try {
      setStep(await task());
    } catch (error) {
      logError("File transfer failed", error);
      setStep(createIdleStep(failureOutcome));
    }
  }

  function startProgress(taskName: TaskName): ProgressListener {
    setStep({ name: "running", taskName, progress: 0 });
    return (progress) => setStep({ name: "running", taskName, progress });
  }

  async function shareFile({ file, entryCount }: ExportedFile): Promise<BackupStep> {
    setStep({ name: "awaitingSystemSheet" });
    await stores.services.files.shareFile(file);
    return createIdleStep({ status: "exported", entryCount });
  }

  async function shareBackup(): Promise<BackupStep> {
    return shareFile(await createBackupFile(stores, startProgress("exporting")));
  }

  async function shareCsv(): Promise<BackupStep> {
    const csvFile = await createCsvFile(stores, startProgress("exporting"));
    return csvFile.entryCount === 0
      ? createIdleStep({ status: "nothingToExport" })
      : shareFile(csvFile);
  }

  async function shareQuarantinedValues(): Promise<BackupStep> {
    setStep({ name: "awaitingSystemSheet" });
    await shareCorruptData(stores);
    return createIdleStep();
  }

  async function previewPickedFile(): Promise<BackupStep> {
    setStep({ name: "awaitingSystemSheet" });
    const file = await stores.services.files.pickFile();
    if (file === null) {
      return createIdleStep();
    }
    const preparation = await prepareRestore(stores, file, startProgress("validating"));
    if (preparation.status === "refused") {
      return createIdleStep(preparation);
    }
    const { plan } = preparation;
    const outcome = getRestoreOutcome(plan);
    return outcome.status === "nothingToRestore"
      ? createIdleStep(outcome)
      : { name: "previewing", plan };
  }

  async function applyPlan(plan: RestorePlan): Promise<BackupStep> {
    const isRestored = await restoreBackup(stores, plan, startProgress("restoring"));
    return createIdleStep(isRestored ? getRestoreOutcome(plan) : RESTORE_FAILURE);
  }

  return {
    step,
    exportBackup: () => runTask(shareBackup, SHARE_FAILURE),
    exportCsv: () => runTask(shareCsv, SHARE_FAILURE),
    exportCorruptData: () => runTask(shareQuarantinedValues, SHARE_FAILURE),
    selectBackup: () => runTask(previewPickedFile, PICK_FAILURE),
    confirmRestore: (plan) => runTask(() => applyPlan(plan), RESTORE_FAILURE),
    resetFlow: () => setStep(createIdleStep()),
  };
}

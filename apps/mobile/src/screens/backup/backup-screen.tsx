import { useIsPro } from "@berapa/client/billing/entitlement-status";
import { useCorruptData } from "@berapa/client/storage/corrupt-data";
import { BackupBanner } from "@berapa/ui/backup/backup-banner";
import { BackupOptions } from "@berapa/ui/backup/backup-options";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { Screen } from "@berapa/ui/shell/screen";
import { ScreenHeader } from "@berapa/ui/shell/screen-header";
import { ProgressDialog } from "@berapa/ui/states/progress-dialog";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { RestorePreview } from "./restore-preview";
import { useBackupFlow } from "./use-backup-flow";

export function BackupScreen(): ReactElement {
  const router = useRouter();
  const t = useTranslate();
  const isPro = useIsPro();
  const corruptData = useCorruptData();
  const flow = useBackupFlow();
  const { step } = flow;
  const outcome = step.name === "idle" ? step.outcome : null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("backup.title")}
          subtitle={t("backup.subtitle")}
          onBack={router.back}
        />
      }
      footer={outcome && <BackupBanner outcome={outcome} onDismiss={flow.resetFlow} />}
    >
      <BackupOptions
        isPro={isPro}
        corruptValueCount={corruptData.valueCount}
        onExportBackup={flow.exportBackup}
        onRestore={flow.selectBackup}
        onExportCsv={flow.exportCsv}
        onUnlockHistory={() => router.navigate("/paywall?reason=history")}
        onExportCorruptData={flow.exportCorruptData}
      />
      {step.name === "previewing" && (
        <RestorePreview
          plan={step.plan}
          onConfirm={() => flow.confirmRestore(step.plan)}
          onCancel={flow.resetFlow}
        />
      )}
      {step.name === "running" && (
        <ProgressDialog title={t(`backup.progress.${step.taskName}`)} progress={step.progress} />
      )}
    </Screen>
  );
}

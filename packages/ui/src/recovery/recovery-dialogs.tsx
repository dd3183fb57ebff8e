import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { ConfirmDialog } from "../states/confirm-dialog";
import { MessageDialog } from "../states/message-dialog";

type SaveFailureDialogProps = { onRetry(): void; onCancel(): void };

export function SaveFailureDialog({ onRetry, onCancel }: SaveFailureDialogProps): ReactElement {
  const t = useTranslate();
  return (
    <ConfirmDialog
      title={t("recovery.saveFailure.title")}
      message={t("recovery.saveFailure.message")}
      confirmLabel={t("common.retry")}
      onConfirm={onRetry}
      onCancel={onCancel}
    />
  );
}

export function CorruptDataDialog({ onClose }: { onClose(): void }): ReactElement {
  const t = useTranslate();
  return (
    <MessageDialog
      title={t("recovery.corruptData.title")}
      message={t("recovery.corruptData.message")}
      closeLabel={t("common.continue")}
      onClose={onClose}
    />
  );
}

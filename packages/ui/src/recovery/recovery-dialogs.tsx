import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { Button } from "../primitives/button";
import { Dialog } from "../shell/dialog";
import { ConfirmDialog } from "../states/confirm-dialog";
import { SPACE } from "../theme/tokens";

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

export function DamagedDataDialog({ onClose }: { onClose(): void }): ReactElement {
  const t = useTranslate();
  return (
    <Dialog
      title={t("recovery.damagedData.title")}
      message={t("recovery.damagedData.message")}
      onClose={onClose}
    >
      <Button label={t("common.continue")} onPress={onClose} style={styles.action} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACE.md } });

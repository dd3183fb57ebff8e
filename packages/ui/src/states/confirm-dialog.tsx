import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { ButtonRow } from "../primitives/button-row";
import { Dialog } from "../shell/dialog";
import { SPACE } from "../theme/tokens";

type ConfirmDialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const t = useTranslate();
  return (
    <Dialog onClose={onCancel} {...dialogProps}>
      <View style={styles.actions}>
        <ButtonRow
          secondaryAction={{ label: cancelLabel ?? t("common.cancel"), onPress: onCancel }}
          primaryAction={{
            label: confirmLabel,
            variant: isDestructive ? "destructive" : "primary",
            onPress: onConfirm,
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACE.md } });

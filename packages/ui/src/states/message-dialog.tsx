import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../primitives/button";
import { Dialog } from "../shell/dialog";
import { SPACE } from "../theme/tokens";

type MessageDialogProps = { title: string; message: string; closeLabel: string; onClose(): void };

export function MessageDialog({ closeLabel, ...dialogProps }: MessageDialogProps): ReactElement {
  return (
    <Dialog {...dialogProps}>
      <Button label={closeLabel} onPress={dialogProps.onClose} style={styles.button} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACE.md } });

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "../primitives/progress-bar";
import { Dialog } from "../shell/dialog";
import { SPACE } from "../theme/tokens";

type ProgressDialogProps = {
  title: string;
  /** From 0 to 1. */
  progress: number;
};

/** Blocks all input, including Android's back button, while it is mounted. */
export function ProgressDialog({ title, progress }: ProgressDialogProps): ReactElement {
  return (
    <Dialog title={title}>
      <View style={styles.indicator}>
        <ProgressBar label={title} progress={progress} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ indicator: { paddingVertical: SPACE.sm } });

import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ProgressBar } from "../primitives/progress-bar";
import { Dialog } from "../shell/dialog";
import { useTheme } from "../theme/theme";
import { SPACE } from "../theme/tokens";

type ProgressDialogProps = {
  isOpen: boolean;
  title: string;
  message?: string;
  /** From 0 to 1. Without it, the dialog shows a spinner. */
  progress?: number;
};

/** Blocks all input, including Android's back button, until `isOpen` is false. */
export function ProgressDialog({ progress, ...dialogProps }: ProgressDialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Dialog {...dialogProps}>
      <View style={styles.indicator}>
        {progress === undefined ? (
          <ActivityIndicator
            accessibilityLabel={dialogProps.title}
            size="large"
            color={colors.primaryText}
          />
        ) : (
          <ProgressBar label={dialogProps.title} progress={progress} />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ indicator: { paddingVertical: SPACE.sm } });

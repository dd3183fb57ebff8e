import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useOverlayOpacity } from "./overlay-layer";

/** Hidden from screen readers, which close an overlay with its buttons or the escape gesture. */
export function Backdrop({ onPress }: { onPress?(): void }): ReactElement {
  const styles = useStyles();
  const opacity = useOverlayOpacity();
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
      <Pressable tabIndex={-1} onPress={() => onPress?.()} style={styles.backdrop} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));

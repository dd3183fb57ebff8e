import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import Animated from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../primitives/app-text";
import { createThemedStyles } from "../theme/create-themed-styles";
import { RADIUS, SPACE } from "../theme/tokens";
import { Backdrop } from "./backdrop";
import { Overlay } from "./overlay";
import { useOverlayOpacity } from "./overlay-layer";
import { useScreenReaderFocus } from "./use-screen-reader-focus";

type DialogProps = {
  title: string;
  message?: string;
  /** Without it, the backdrop and the back button do nothing. */
  onClose?(): void;
  children: ReactNode;
};

/** Open while it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <Overlay onBackPress={() => props.onClose?.()}>
      <Backdrop onPress={props.onClose} />
      <DialogCard {...props} />
    </Overlay>
  );
}

function DialogCard({ title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const opacity = useOverlayOpacity();
  const cardRef = useScreenReaderFocus();
  return (
    <SafeAreaView style={styles.container}>
      <Animated.View
        ref={cardRef}
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.card, { opacity }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? (
            <AppText variant="bodySmall" color="textSecondary">
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
      </Animated.View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xl,
    pointerEvents: "box-none",
  },
  card: {
    width: "100%",
    maxWidth: 380,
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.sm, padding: SPACE.screenMargin },
}));

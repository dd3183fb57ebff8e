import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { ScalePressable } from "../primitives/scale-pressable";
import { createThemedStyles } from "../theme/create-themed-styles";
import { MOTION, RADIUS, SIZE, SPACE } from "../theme/tokens";
import { useAnnouncement } from "./use-announcement";

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

export type ToastOptions = {
  message: string;
  /** Adds an Undo button. */
  onUndo?(): void;
};

export function Toast({
  message,
  onUndo,
  onHide,
}: ToastOptions & { onHide(): void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const t = useTranslate();
  useAnnouncement(message);

  const durationMs = onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS;
  useEffect(() => {
    const timerId = setTimeout(onHide, durationMs);
    return () => clearTimeout(timerId);
  }, [onHide, durationMs]);

  const offset = useSharedValue<number>(SPACE.md);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: MOTION.transitionDurationMs })), [offset]);

  function handleUndo(): void {
    onHide();
    onUndo?.();
  }

  const bottom = insets.bottom + SIZE.tabBar + SPACE.cardGap;
  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View role="status" style={[styles.toast, offsetStyle]}>
        <AppText variant="bodySmall" weight="medium" color="toastText" style={styles.message}>
          {message}
        </AppText>
        {onUndo && (
          <ScalePressable onPress={handleUndo} style={styles.undoButton}>
            <AppText variant="rowTitle" color="toastAction">
              {t("common.undo")}
            </AppText>
          </ScalePressable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: "absolute", left: SPACE.screenMargin, right: SPACE.screenMargin },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    borderRadius: RADIUS.control,
    backgroundColor: colors.toastSurface,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.22)",
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  undoButton: { alignSelf: "stretch", justifyContent: "center", paddingHorizontal: SPACE.lg },
}));

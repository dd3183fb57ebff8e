import { createContext, type ReactElement, type ReactNode, use, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION } from "../theme/tokens";

const IsOverlayOpenContext = createContext(false);

/** False while the enclosing overlay animates out. */
export function useIsOverlayOpen(): boolean {
  return use(IsOverlayOpenContext);
}

/** Animates from 0 to 1 when the enclosing overlay opens, and back when it closes. */
export function useOverlayOpacity(): SharedValue<number> {
  const isOpen = useIsOverlayOpen();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: MOTION.transitionDurationMs }));
  }, [isOpen, opacity]);
  return opacity;
}

type OverlayLayerProps = {
  layerId: string;
  isOpen: boolean;
  isTopLayer: boolean;
  /** Called when the exit animation has ended. */
  onExit(layerId: string): void;
  children: ReactNode;
};

export function OverlayLayer({
  layerId,
  isOpen,
  isTopLayer,
  onExit,
  children,
}: OverlayLayerProps): ReactElement {
  useEffect(() => {
    if (isOpen) {
      return;
    }
    const timerId = setTimeout(() => onExit(layerId), MOTION.transitionDurationMs);
    return () => clearTimeout(timerId);
  }, [isOpen, layerId, onExit]);

  return (
    <View collapsable={false} aria-hidden={!isTopLayer} style={styles.layer}>
      <IsOverlayOpenContext value={isOpen}>{children}</IsOverlayOpenContext>
      {/* Absorbs the second tap of a double tap during the exit animation. */}
      {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: "absolute", inset: 0, overflow: "hidden" } });

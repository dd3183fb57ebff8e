import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useTheme } from "../theme/theme";
import { MOTION, RADIUS } from "../theme/tokens";

type ProgressBarProps = {
  /** Read by screen readers; not displayed. */
  label: string;
  /** Clamped to the range 0 to 1. */
  progress: number;
  tone?: "primary" | "warning" | "error";
  /** Overrides `tone`. */
  fillColor?: string;
  trackColor?: string;
  height?: number;
};

export function ProgressBar({
  label,
  progress,
  tone = "primary",
  fillColor,
  trackColor,
  height = 8,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION.transitionDurationMs }),
  }));
  const fillStyle = {
    minWidth: percent > 0 ? height : 0,
    backgroundColor: fillColor ?? colors[tone],
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height, backgroundColor: trackColor ?? colors.surfaceMuted }]}
    >
      <Animated.View style={[styles.fill, fillStyle, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden", borderRadius: RADIUS.full },
  fill: { height: "100%", borderRadius: RADIUS.full },
});

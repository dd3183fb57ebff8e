import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { MOTION, OPACITY } from "../theme/tokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type ScalePressableProps = Omit<
  PressableProps,
  "style" | "children" | "onPressIn" | "onPressOut"
> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Scales and dims while pressed; with reduced motion it only dims. The default role is "button". */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : MOTION.pressScale;
  const idleOpacity = pressableProps.disabled ? OPACITY.disabled : 1;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [idleOpacity, OPACITY.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function animatePress(targetProgress: number): void {
    pressProgress.set(withTiming(targetProgress, { duration: MOTION.pressDurationMs }));
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedbackStyle]}
    />
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles } from "../theme/create-themed-styles";
import { MOTION, RADIUS } from "../theme/tokens";
import { RowLayout, type RowProps } from "./row-layout";

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_ON_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

type SwitchRowProps = Pick<RowProps, "title" | "subtitle" | "icon"> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbOffset = isOn ? THUMB_ON_OFFSET : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: MOTION.pressDurationMs }) }],
  }));
  return (
    <RowLayout
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      indicator={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textOnFill,
  },
}));

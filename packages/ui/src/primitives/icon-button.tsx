import type { IconWeight } from "phosphor-react-native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { ColorName } from "../theme/colors";
import type { IconComponent } from "../theme/icon";
import { useTheme } from "../theme/theme";
import { RADIUS, SIZE } from "../theme/tokens";
import { ScalePressable } from "./scale-pressable";

export type IconButtonProps = {
  icon: IconComponent;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress(): void;
  color?: ColorName;
  iconSize?: number;
  iconWeight?: IconWeight;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = "textPrimary",
  iconSize = 22,
  iconWeight = "regular",
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon size={iconSize} weight={iconWeight} color={colors[color]} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
});

import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import type { ColorName } from "../theme/colors";
import { createThemedStyles } from "../theme/create-themed-styles";
import type { IconComponent } from "../theme/icon";
import { useTheme } from "../theme/theme";
import { RADIUS, SIZE, SPACE } from "../theme/tokens";
import { AppText } from "./app-text";
import { ScalePressable } from "./scale-pressable";

const LABEL_COLORS = {
  primary: "textOnFill",
  secondary: "textPrimary",
  text: "primaryText",
  destructive: "textOnFill",
  destructiveText: "errorText",
} satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "compact";
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  "aria-label": ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useTheme().colors[labelColor];
  const isInlineLink = size === "compact" && (variant === "text" || variant === "destructiveText");

  function handlePress(): void {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <ScalePressable
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isInlineLink && styles.inlineLink,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={iconColor} />}
      {Icon && !isBusy && <Icon size={18} color={iconColor} />}
      <AppText
        variant={size === "compact" ? "rowTitle" : "button"}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minWidth: SIZE.touchTarget,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  regular: { minHeight: SIZE.button, paddingHorizontal: SPACE.cardPadding },
  compact: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.rowPadding },
  inlineLink: { paddingHorizontal: 0 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  text: { backgroundColor: "transparent" },
  destructive: { backgroundColor: colors.error },
  destructiveText: { backgroundColor: "transparent" },
  label: { flexShrink: 1 },
}));

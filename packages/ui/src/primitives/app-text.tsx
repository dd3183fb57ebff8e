import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE } from "../theme/tokens";
import { type FontWeight, getFontStyle, type TextVariant } from "../theme/typography";
import { useScript } from "./use-script";

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
};

export function AppText({
  variant = "body",
  color = "textPrimary",
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const script = useScript(textProps.children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      style={[
        getFontStyle(variant, script, weight),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

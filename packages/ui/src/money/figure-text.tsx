import { type ReactElement, useState } from "react";
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE } from "../theme/tokens";
import { FONT_FAMILIES, type FontWeight } from "../theme/typography";
import { useFontScale } from "../theme/use-font-scale";
import { calculateTextWidth, fitFontSizes } from "./text-width";

const FIGURE_SIZES = {
  result: { figureSize: 54, unitSize: 19, lineHeight: 66, weight: "semibold" },
  total: { figureSize: 38, unitSize: 18, lineHeight: 47, weight: "semibold" },
  title: { figureSize: 24, unitSize: 13, lineHeight: 31, weight: "semibold" },
  subtitle: { figureSize: 18, unitSize: 13, lineHeight: 24, weight: "medium" },
  row: { figureSize: 15, unitSize: 12, lineHeight: 20, weight: "semibold" },
  caption: { figureSize: 12.5, unitSize: 12.5, lineHeight: 17, weight: "regular" },
} as const;

/** Extra width of the text box, so that pixel rounding never wraps the last character. */
const WRAP_TOLERANCE = 20;
const CARET_WIDTH = 3;
const CARET_HEIGHT_IN_EM = 0.88;

export type FigureAppearance = {
  size?: keyof typeof FIGURE_SIZES;
  color?: ColorName;
  unitColor?: ColorName;
  weight?: FontWeight;
  /** Defaults to the compact cap for "result" and "total", which are already large. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
};

type FigureTextProps = FigureAppearance & { figure: string; unit?: string; hasCaret?: boolean };

/**
 * A formatted number and its smaller unit on one line, scaled down to the available width. The scale
 * is calculated because `adjustsFontSizeToFit` is unreliable with nested sizes and a set line height.
 */
export function FigureText({
  figure,
  unit = "",
  hasCaret = false,
  size = "row",
  color = "textPrimary",
  unitColor = "textSecondary",
  weight,
  maxFontScale = size === "result" || size === "total"
    ? MAX_FONT_SCALE.compact
    : MAX_FONT_SCALE.default,
  style,
}: FigureTextProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = Math.min(useFontScale(), maxFontScale);
  const [availableWidth, setAvailableWidth] = useState(Number.POSITIVE_INFINITY);

  const { figureSize, unitSize, lineHeight, weight: defaultWeight } = FIGURE_SIZES[size];
  const figureWeight = weight ?? defaultWeight;
  const spacedFigure = unit === "" ? figure : `${figure} `;
  const baseWidth =
    calculateTextWidth(spacedFigure, figureSize) + calculateTextWidth(unit, unitSize);
  const preferredWidth = Math.ceil(baseWidth * fontScale);
  const { figureFontSize, unitFontSize } = fitFontSizes(
    { text: spacedFigure, fontSize: figureSize * fontScale },
    { text: unit, fontSize: unitSize * fontScale },
    availableWidth,
  );
  const scale = figureFontSize / figureSize;

  function handleLayout(event: LayoutChangeEvent): void {
    const { width } = event.nativeEvent.layout;
    // A hidden screen reports a width of 0.
    if (width > 0) {
      setAvailableWidth(Math.round(width) < preferredWidth ? width : Number.POSITIVE_INFINITY);
    }
  }

  const figureStyle = {
    width: Math.min(preferredWidth, availableWidth) + WRAP_TOLERANCE,
    height: Math.ceil(lineHeight * scale),
    color: colors[color],
    fontFamily: FONT_FAMILIES.latin[figureWeight],
    fontSize: figureFontSize,
    lineHeight: lineHeight * scale,
  };
  const unitStyle = {
    color: colors[unitColor],
    fontFamily: FONT_FAMILIES.latin[figureWeight === "regular" ? "regular" : "medium"],
    fontSize: unitFontSize,
  };
  const caretStyle = {
    left: calculateTextWidth(figure, figureFontSize) + CARET_WIDTH * scale,
    width: Math.ceil(CARET_WIDTH * scale),
    height: figureFontSize * CARET_HEIGHT_IN_EM,
    backgroundColor: colors.primary,
  };

  return (
    <View
      onLayout={handleLayout}
      style={[styles.container, { width: preferredWidth, minHeight: lineHeight }, style]}
    >
      <Text allowFontScaling={false} style={figureStyle}>
        {spacedFigure}
        {unit !== "" && (
          <Text allowFontScaling={false} style={unitStyle}>
            {unit}
          </Text>
        )}
      </Text>
      {hasCaret && <View style={[styles.caret, caretStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%", flexShrink: 1, justifyContent: "center" },
  caret: { position: "absolute", borderRadius: CARET_WIDTH },
});

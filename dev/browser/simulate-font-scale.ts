import type { ReactNode } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

/** The shape of a `forwardRef` component, which Text and TextInput are in react-native-web. */
type ForwardRefText = { render(props: TextProps, ref: unknown): ReactNode };

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies a system text size as a phone does. react-native-web fixes `fontScale` at 1. */
export function simulateFontScale(fontScale: number): void {
  function updateDimensions(): void {
    Dimensions.get("window").fontScale = fontScale;
  }
  updateDimensions();
  Dimensions.addEventListener("change", updateDimensions);

  for (const component of [Text, TextInput] as unknown as ForwardRefText[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

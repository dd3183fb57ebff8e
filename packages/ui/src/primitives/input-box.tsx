import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, use, useLayoutEffect, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { IsInSheetContext } from "../shell/is-in-sheet-context";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from "../theme/tokens";
import { getFontStyle } from "../theme/typography";
import { useScript } from "./use-script";

export type InputBoxProps = Omit<TextInputProps, "style" | "onFocus" | "onBlur"> & {
  value: string;
  onChangeText(text: string): void;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The bordered input that TextField and SearchField share. */
export function InputBox({
  value,
  onChangeText,
  leading,
  trailing,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = getFontStyle("body", useScript(value));
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  // In an overlay `value` arrives one render late, which would reset the native text and cursor.
  const [displayedText, setDisplayedText] = useState(value);
  useLayoutEffect(() => setDisplayedText(value), [value]);

  function handleChangeText(text: string): void {
    setDisplayedText(text);
    onChangeText(text);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      {leading}
      <Input
        value={displayedText}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primaryText}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE.default}
        style={[styles.input, { fontFamily, fontSize }]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.rowPadding,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primaryText,
    outlineColor: colors.primaryText,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACE.sm,
    paddingLeft: 0,
    paddingRight: SPACE.sm,
    color: colors.textPrimary,
  },
}));

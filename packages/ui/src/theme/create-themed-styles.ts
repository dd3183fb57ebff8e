import { StyleSheet } from "react-native";
import { THEMES, type Theme, useTheme } from "./theme";

/** Builds one stylesheet per theme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create<Styles>(buildStyles(THEMES.light)),
    dark: StyleSheet.create<Styles>(buildStyles(THEMES.dark)),
  };
  // biome-ignore lint/correctness/noComponentHookFactories: called once per module, and the hook holds no state.
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().colorScheme];
  };
}

import { createContext, use } from "react";
import {
  type CategoryColors,
  type ColorPair,
  type Colors,
  DARK_CATEGORY_COLORS,
  DARK_COLORS,
  LIGHT_CATEGORY_COLORS,
  LIGHT_COLORS,
} from "./colors";

export type ColorScheme = "light" | "dark";
export type Tone = "primary" | "neutral" | "warning" | "error";

export type Theme = {
  colorScheme: ColorScheme;
  colors: Colors;
  categoryColors: CategoryColors;
  toneColors: Record<Tone, ColorPair>;
};

function createTheme(
  colorScheme: ColorScheme,
  colors: Colors,
  categoryColors: CategoryColors,
): Theme {
  const toneColors = {
    primary: { foreground: colors.primaryText, background: colors.primarySubtle },
    neutral: { foreground: colors.textSecondary, background: colors.surfaceMuted },
    warning: { foreground: colors.warningText, background: colors.warningSubtle },
    error: { foreground: colors.errorText, background: colors.errorSubtle },
  };
  return { colorScheme, colors, categoryColors, toneColors };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme("light", LIGHT_COLORS, LIGHT_CATEGORY_COLORS),
  dark: createTheme("dark", DARK_COLORS, DARK_CATEGORY_COLORS),
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

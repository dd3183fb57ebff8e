import type { ReactElement, ReactNode } from "react";
import { type ColorScheme, THEMES, ThemeContext } from "./theme";

type ThemeProviderProps = { colorScheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

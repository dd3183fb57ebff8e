import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { I18nProvider } from "../i18n/i18n-provider";
import type { Locale } from "../i18n/locale";
import { ToastProvider } from "../states/toast-provider";
import type { ColorScheme } from "../theme/theme";
import { ThemeProvider } from "../theme/theme-provider";
import { OverlayHost } from "./overlay-host";

type UiProviderProps = Locale & { colorScheme: ColorScheme; children: ReactNode };

/**
 * Requires a SafeAreaProvider ancestor. Sheets and dialogs render here, so any context that their
 * content reads must be provided above this component.
 */
export function UiProvider({ colorScheme, children, ...locale }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <ThemeProvider colorScheme={colorScheme}>
        <I18nProvider {...locale}>
          <ToastProvider>
            <OverlayHost>{children}</OverlayHost>
          </ToastProvider>
        </I18nProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

import { DEFAULT_LOCALE } from "@berapa/ui/i18n/locale";
import { UiProvider } from "@berapa/ui/shell/ui-provider";
import { FONT_ASSETS } from "@berapa/ui/theme/font-assets";
import { useFonts } from "expo-font";
import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

/** The panel is outside the app's providers, so that it also works when the app fails to start. */
export function PanelProviders({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";

  return (
    <SafeAreaProvider>
      <UiProvider colorScheme={colorScheme} {...DEFAULT_LOCALE}>
        {areFontsLoaded && children}
      </UiProvider>
    </SafeAreaProvider>
  );
}

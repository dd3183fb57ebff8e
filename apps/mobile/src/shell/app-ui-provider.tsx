import { useDeviceLocale } from "@berapa/client/device/use-device-locale";
import { type LanguageSetting, resolveLanguageCode } from "@berapa/core/settings/language";
import type { Appearance } from "@berapa/core/settings/settings";
import { UiProvider } from "@berapa/ui/shell/ui-provider";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Appearance as SystemAppearance, useColorScheme } from "react-native";

/** `language` and `appearance` follow the device when omitted, as before settings are read. */
type AppUiProviderProps = {
  language?: LanguageSetting;
  appearance?: Appearance;
  children: ReactNode;
};

/** Everything visible renders inside this provider, so it also hides the splash screen. */
export function AppUiProvider({
  language = "system",
  appearance = "system",
  children,
}: AppUiProviderProps): ReactElement {
  const { languageCodes, decimalSeparator, groupSeparator, uses24HourClock } = useDeviceLocale();
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;

  useEffect(() => void hideAsync(), []);

  // The date dialog, the share sheet and scroll indicators take their theme from the system.
  useEffect(() => {
    SystemAppearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  return (
    <UiProvider
      colorScheme={colorScheme}
      languageCode={resolveLanguageCode(language, languageCodes)}
      decimalSeparator={decimalSeparator}
      groupSeparator={groupSeparator}
      uses24HourClock={uses24HourClock}
    >
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </UiProvider>
  );
}

import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { IBMPlexSans_700Bold } from "@expo-google-fonts/ibm-plex-sans/700Bold";
import { IBMPlexSansThai_400Regular } from "@expo-google-fonts/ibm-plex-sans-thai/400Regular";
import { IBMPlexSansThai_500Medium } from "@expo-google-fonts/ibm-plex-sans-thai/500Medium";
import { IBMPlexSansThai_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-thai/600SemiBold";

/** The argument of expo-font's `useFonts`. Importing a package root would bundle every weight. */
export const FONT_ASSETS = {
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
  IBMPlexSansThai_400Regular,
  IBMPlexSansThai_500Medium,
  IBMPlexSansThai_600SemiBold,
};

export type FontFamily = keyof typeof FONT_ASSETS;

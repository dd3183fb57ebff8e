import { LANGUAGE_CODES } from "@berapa/core/settings/language";
import { defineMissingApis } from "@berapa/dev/browser/define-missing-apis";
import type { Preview, StoryContext } from "@storybook/react-native-web-vite";
import type { ComponentType, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaInsetsContext, SafeAreaProvider } from "react-native-safe-area-context";
import { DEFAULT_LOCALE } from "../src/i18n/locale";
import { Screen } from "../src/shell/screen";
import { UiProvider } from "../src/shell/ui-provider";
import { type ColorScheme, THEMES } from "../src/theme/theme";
import "../../../dev/browser/native-defaults.css";
import "./fonts.css";

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

defineMissingApis();

function wrapStory(Story: ComponentType, { globals, parameters }: StoryContext): ReactElement {
  const colorScheme: ColorScheme = globals.theme;
  const backgroundColor = THEMES[colorScheme].colors.background;
  return (
    <SafeAreaProvider style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <UiProvider {...DEFAULT_LOCALE} colorScheme={colorScheme} languageCode={globals.language}>
          {parameters.isFullScreen ? (
            <Story />
          ) : (
            <Screen>
              <Story />
            </Screen>
          )}
        </UiProvider>
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

const preview: Preview = {
  decorators: [wrapStory],
  globalTypes: {
    theme: { toolbar: { icon: "mirror", items: ["light", "dark"], dynamicTitle: true } },
    language: { toolbar: { icon: "globe", items: [...LANGUAGE_CODES], dynamicTitle: true } },
  },
  initialGlobals: { theme: "light", language: "en", viewport: { value: "phone" } },
  parameters: {
    layout: "fullscreen",
    viewport: {
      options: {
        phone: { name: "Phone", styles: { width: "390px", height: "844px" } },
        smallPhone: { name: "Small phone", styles: { width: "320px", height: "568px" } },
      },
    },
  },
};

export default preview;

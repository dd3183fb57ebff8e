import { type RenderResult, render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DEFAULT_LOCALE, type Locale } from "../src/i18n/locale";
import { UiProvider } from "../src/shell/ui-provider";

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export function renderComponent(element: ReactElement, locale: Partial<Locale> = {}): RenderResult {
  return render(element, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <UiProvider colorScheme="light" {...DEFAULT_LOCALE} {...locale}>
          {children}
        </UiProvider>
      </SafeAreaProvider>
    ),
  });
}

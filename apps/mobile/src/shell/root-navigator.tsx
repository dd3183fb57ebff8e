import { useSettings } from "@berapa/client/settings/use-settings";
import { useTheme } from "@berapa/ui/theme/theme";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { type ReactElement, useMemo } from "react";

const DETAIL_ROUTE_NAMES = [
  "session/[sessionId]",
  "limits",
  "rates",
  "backup",
  "language",
  "terms",
  "privacy",
  "notices",
];

export function RootNavigator(): ReactElement {
  const { onboarded } = useSettings();
  const { colorScheme, colors } = useTheme();
  // The navigator's own background shows during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
          {DETAIL_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

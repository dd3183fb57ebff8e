import { AppStoresContext } from "@berapa/client/app/app-stores";
import { useAppLaunch } from "@berapa/client/app/use-app-launch";
import { useSettings } from "@berapa/client/settings/use-settings";
import type { StorageFailure } from "@berapa/client/storage/storage-status";
import { NewerFormatView, ReadFailureView } from "@berapa/ui/recovery/recovery-views";
import { FONT_ASSETS } from "@berapa/ui/theme/font-assets";
import { useFonts } from "expo-font";
import type { ReactElement, ReactNode } from "react";
import { AppUiProvider } from "./app-ui-provider";
import { RenderErrorBoundary } from "./render-error-boundary";
import { RootNavigator } from "./root-navigator";
import { StorageAlerts } from "./storage-alerts";

export function RootLayout(): ReactElement {
  return (
    <RenderErrorBoundary>
      <AppLauncher />
    </RenderErrorBoundary>
  );
}

function AppLauncher(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { status, stores, storageFailure } = useAppLaunch();

  if (!areFontsLoaded && fontError === null) {
    return null;
  }
  if (status === "ready") {
    return (
      <AppStoresContext value={stores}>
        <LoadedApp storageFailure={storageFailure} />
      </AppStoresContext>
    );
  }
  if (status === "loading" && storageFailure === null) {
    return null;
  }
  return (
    <AppUiProvider>
      {storageFailure ? <ReadFailureView onRetry={storageFailure.retry} /> : <NewerFormatView />}
    </AppUiProvider>
  );
}

function LoadedApp({ storageFailure }: { storageFailure: StorageFailure | null }): ReactElement {
  const { language, appearance } = useSettings();
  // This boundary is below the stores, so that a render error interrupts no write.
  return (
    <RenderErrorBoundary language={language} appearance={appearance}>
      <AppUiProvider language={language} appearance={appearance}>
        <RootNavigator />
        <StorageAlerts failure={storageFailure} />
      </AppUiProvider>
    </RenderErrorBoundary>
  );
}

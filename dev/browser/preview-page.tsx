import { AppText } from "@berapa/ui/primitives/app-text";
import { Button } from "@berapa/ui/primitives/button";
import { createThemedStyles } from "@berapa/ui/theme/create-themed-styles";
import { RADIUS, SPACE } from "@berapa/ui/theme/tokens";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DeveloperPanel } from "../panel/developer-panel";
import { PanelProviders } from "../panel/panel-providers";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { pickPhoto } from "./canvas-images";

const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 6;

export const MIN_PREVIEW_PAGE_WIDTH = 820;

/** A browser refuses an iframe whose URL equals that of its parent. */
function getEmbeddedUrl(): string {
  const url = new URL(window.location.href);
  url.searchParams.set("embedded", "true");
  return url.href;
}

function openPanel(): void {
  void updateDevSettings({ isPanelOpen: true });
}

function PreviewLayout(): ReactNode {
  const styles = useStyles();
  const isPanelOpen = useDevSettings((settings) => settings.isPanelOpen);

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe title="Berapa" src={getEmbeddedUrl()} style={{ flex: 1, border: 0 }} />
      </View>
      {isPanelOpen ? (
        <View style={[styles.sidebar, styles.panel]}>
          <DeveloperPanel pickPhoto={pickPhoto} />
        </View>
      ) : (
        <View style={[styles.sidebar, styles.introduction]}>
          <AppText variant="title" role="heading">
            Berapa preview
          </AppText>
          <AppText color="textSecondary">
            The camera shows a sample tag, which the real recognizer reads. Choose another tag or a
            photo, add sample entries or simulate a failure in the developer panel.
          </AppText>
          <Button label="Developer panel" icon={WrenchIcon} onPress={openPanel} />
          <AppText variant="caption" color="textSecondary">
            Shortcut: Ctrl + Period
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Runs the app in a phone-sized iframe, so that its window dimensions are those of a phone. */
export function PreviewPage(): ReactNode {
  return (
    <PanelProviders>
      <PreviewLayout />
    </PanelProviders>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xxl,
    padding: SPACE.md,
    backgroundColor: colors.surfaceMuted,
  },
  phone: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    height: "100%",
    maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    overflow: "hidden",
    borderWidth: BEZEL_WIDTH,
    borderRadius: RADIUS.sheet + BEZEL_WIDTH,
    borderColor: "black",
    backgroundColor: colors.background,
  },
  sidebar: { width: 420, flexShrink: 1 },
  panel: {
    height: "100%",
    maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.border,
  },
  introduction: { alignItems: "flex-start", gap: SPACE.md },
}));

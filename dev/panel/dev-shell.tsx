import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { Modal } from "react-native";
import { loadDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { closePanel, DeveloperPanel } from "./developer-panel";
import { PanelProviders } from "./panel-providers";
import type { PhotoPickerProps } from "./photo-controls";

type DevShellProps = PropsWithChildren<PhotoPickerProps & { hasPanel?: boolean }>;

/** Starts the app once the developer settings are loaded, and presents the panel over it. */
export function DevShell({ pickPhoto, hasPanel = true, children }: DevShellProps): ReactNode {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  const isPanelOpen = useDevSettings((settings) => settings.isPanelOpen);

  useEffect(() => {
    void loadDevSettings().then(() => setAreSettingsLoaded(true));
  }, []);

  return (
    <>
      {areSettingsLoaded && children}
      {hasPanel && isPanelOpen && (
        <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={closePanel}>
          <PanelProviders>
            <DeveloperPanel pickPhoto={pickPhoto} />
          </PanelProviders>
        </Modal>
      )}
    </>
  );
}

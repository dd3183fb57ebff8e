import { type PropsWithChildren, type ReactNode, useSyncExternalStore } from "react";
import { Modal } from "react-native";
import { useDevSettings } from "../settings/dev-settings-store";
import { closePanel, DeveloperPanel } from "./developer-panel";
import { PanelProviders } from "./panel-providers";
import type { PhotoPickerProps } from "./photo-controls";

type DevShellProps = PropsWithChildren<PhotoPickerProps & { hasPanel?: boolean }>;

/** Starts the app once the developer settings are loaded, and presents the panel over it. */
export function DevShell({ pickPhoto, hasPanel = true, children }: DevShellProps): ReactNode {
  const { onFinishHydration, hasHydrated } = useDevSettings.persist;
  const isHydrated = useSyncExternalStore(onFinishHydration, hasHydrated);
  const isPanelOpen = useDevSettings((settings) => settings.isPanelOpen);

  return (
    <>
      {isHydrated && children}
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

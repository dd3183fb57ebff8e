import { useAppStores } from "@berapa/client/app/app-stores";
import { acknowledgeCorruptData, useCorruptData } from "@berapa/client/storage/corrupt-data";
import type { StorageFailure } from "@berapa/client/storage/storage-status";
import { CorruptDataDialog, SaveFailureDialog } from "@berapa/ui/recovery/recovery-dialogs";
import { ReadFailureView } from "@berapa/ui/recovery/recovery-views";
import { Overlay } from "@berapa/ui/shell/overlay";
import type { ReactNode } from "react";

/** Shown above the current screen, which keeps its unsaved input. */
export function StorageAlerts({ failure }: { failure: StorageFailure | null }): ReactNode {
  const stores = useAppStores();
  const { isUnreported } = useCorruptData();

  if (failure?.operation === "read") {
    return (
      <Overlay onBackPress={failure.retry}>
        <ReadFailureView onRetry={failure.retry} />
      </Overlay>
    );
  }
  if (failure?.operation === "write") {
    return <SaveFailureDialog onRetry={failure.retry} onCancel={failure.cancel} />;
  }
  return isUnreported && <CorruptDataDialog onClose={() => acknowledgeCorruptData(stores)} />;
}

import { type ReactElement, useState } from "react";
import { useTranslate } from "../i18n/use-translate";
import { ConfirmDialog } from "../states/confirm-dialog";
import { Backdrop } from "./backdrop";
import { Overlay } from "./overlay";
import { SheetPanel, type SheetPanelContent } from "./sheet-panel";

export type SheetProps = SheetPanelContent & {
  /** Called for a swipe down, a tap on the backdrop and Android's back button. */
  onClose(): void;
  /** Disables the swipe, and asks for confirmation before calling `onClose`. */
  hasUnsavedInput?: boolean;
};

/** Open while it is mounted. */
export function Sheet({
  onClose,
  hasUnsavedInput = false,
  ...panelContent
}: SheetProps): ReactElement {
  const t = useTranslate();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedInput) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  function handleDiscard(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Overlay onBackPress={requestClose}>
        <Backdrop onPress={requestClose} />
        <SheetPanel
          isSwipeEnabled={!hasUnsavedInput}
          onRequestClose={requestClose}
          {...panelContent}
        />
      </Overlay>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t("common.unsavedInput.title")}
          message={t("common.unsavedInput.message")}
          confirmLabel={t("common.unsavedInput.discard")}
          cancelLabel={t("common.unsavedInput.keepEditing")}
          isDestructive
          onConfirm={handleDiscard}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

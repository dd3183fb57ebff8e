import { type ReactElement, useState } from "react";
import { useTranslate } from "../i18n/use-translate";
import { ConfirmDialog } from "../states/confirm-dialog";
import { Backdrop } from "./backdrop";
import { Overlay } from "./overlay";
import { SheetPanel, type SheetPanelContent } from "./sheet-panel";

export type SheetProps = SheetPanelContent & {
  isOpen: boolean;
  /** Called for a swipe down, a tap on the backdrop and Android's back button. */
  onClose(): void;
  /** Disables the swipe, and asks for confirmation before calling `onClose`. */
  hasUnsavedInput?: boolean;
  /** False disables the swipe and the backdrop; the back button still works. */
  isDismissible?: boolean;
};

export function Sheet({
  isOpen,
  onClose,
  hasUnsavedInput = false,
  isDismissible = true,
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
      <Overlay isOpen={isOpen} onBackPress={requestClose}>
        <Backdrop onPress={isDismissible ? requestClose : undefined} />
        <SheetPanel
          isSwipeEnabled={isDismissible && !hasUnsavedInput}
          onRequestClose={requestClose}
          {...panelContent}
        />
      </Overlay>
      <ConfirmDialog
        isOpen={isOpen && isConfirmingDiscard}
        title={t("common.unsavedInput.title")}
        message={t("common.unsavedInput.message")}
        confirmLabel={t("common.unsavedInput.discard")}
        cancelLabel={t("common.unsavedInput.keepEditing")}
        isDestructive
        onConfirm={handleDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

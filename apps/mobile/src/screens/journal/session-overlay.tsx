import { useAppStores } from "@berapa/client/app/app-stores";
import { deleteClosedSession, renameSession } from "@berapa/client/journal/session-actions";
import type { Session } from "@berapa/core/sessions/session";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { SessionNameSheet } from "@berapa/ui/journal/session-name-sheet";
import { ActionMenu, type MenuAction } from "@berapa/ui/shell/action-menu";
import { ConfirmDialog } from "@berapa/ui/states/confirm-dialog";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement } from "react";
import { useOfferUndo } from "../entries/use-offer-undo";

export type SessionOverlayName = "menu" | "rename" | "delete";

type SessionOverlayProps = {
  name: SessionOverlayName;
  session: Session;
  entryCount: number;
  /** Null closes the overlay. */
  onChange(name: SessionOverlayName | null): void;
  onBack(): void;
};

/** The menu of a closed session, or the sheet or dialog of one of its actions. */
export function SessionOverlay({
  name,
  session,
  entryCount,
  onChange,
  onBack,
}: SessionOverlayProps): ReactElement {
  const t = useTranslate();
  const stores = useAppStores();
  const offerUndo = useOfferUndo();
  const actions: MenuAction[] = [
    {
      title: t("journal.session.rename"),
      icon: PencilSimpleIcon,
      onPress: () => onChange("rename"),
    },
    {
      title: t("journal.session.delete"),
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => onChange("delete"),
    },
  ];

  function closeOverlay(): void {
    onChange(null);
  }

  async function handleRename(sessionName: string): Promise<void> {
    if ((await renameSession(stores, session.id, sessionName)) !== null) {
      closeOverlay();
    }
  }

  function handleDelete(): void {
    closeOverlay();
    // Navigates first, so that the back transition shows the session and not its empty state.
    onBack();
    void offerUndo(deleteClosedSession(stores, session.id), t("journal.session.deleted"));
  }

  switch (name) {
    case "menu":
      return (
        <ActionMenu
          title={session.name ?? t("journal.session.unnamed")}
          actions={actions}
          onClose={closeOverlay}
        />
      );
    case "rename":
      return (
        <SessionNameSheet
          title={t("journal.session.rename")}
          fieldLabel={t("journal.session.nameLabel")}
          submitLabel={t("common.save")}
          initialName={session.name ?? ""}
          onSubmit={handleRename}
          onClose={closeOverlay}
        />
      );
    case "delete":
      return (
        <ConfirmDialog
          title={t("journal.session.deleteTitle")}
          message={t("journal.session.deleteMessage", { count: entryCount })}
          confirmLabel={t("journal.session.delete")}
          isDestructive
          onConfirm={handleDelete}
          onCancel={closeOverlay}
        />
      );
  }
}

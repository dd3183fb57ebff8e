import { useAppStores } from "@berapa/client/app/app-stores";
import { clearOpenSession, startNewSession } from "@berapa/client/journal/session-actions";
import { getBillTotal } from "@berapa/core/bill/bill-total";
import type { Category } from "@berapa/core/entries/category";
import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { SessionNameSheet } from "@berapa/ui/journal/session-name-sheet";
import { ConfirmDialog } from "@berapa/ui/states/confirm-dialog";
import { useToast } from "@berapa/ui/states/toast-provider";
import { type SessionAction, SessionMenu } from "@berapa/ui/total/session-menu";
import { SplitBillSheet } from "@berapa/ui/total/split-bill-sheet";
import type { ReactElement, ReactNode } from "react";
import { useOfferUndo } from "../entries/use-offer-undo";
import { AddSurchargeSheet } from "./add-surcharge-sheet";

export type TotalOverlayName = "menu" | SessionAction;

type TotalOverlayProps = {
  name: TotalOverlayName;
  totals: EntryTotals;
  surchargeCategory: Category;
  /** Null closes the overlay. */
  onChange(name: TotalOverlayName | null): void;
};

/** The menu of the open session, or the sheet or dialog of one of its actions. */
export function TotalOverlay({
  name,
  totals,
  surchargeCategory,
  onChange,
}: TotalOverlayProps): ReactNode {
  const billTotal = getBillTotal(totals);

  function closeOverlay(): void {
    onChange(null);
  }

  switch (name) {
    case "menu":
      return <SessionMenu billTotal={billTotal} onSelect={onChange} onClose={closeOverlay} />;
    case "service":
    case "tax":
      return (
        billTotal && (
          <AddSurchargeSheet
            kind={name}
            billTotal={billTotal}
            category={surchargeCategory}
            onClose={closeOverlay}
          />
        )
      );
    case "split":
      return (
        billTotal && <SplitBillSheet totals={totals} billTotal={billTotal} onClose={closeOverlay} />
      );
    case "newSession":
      return <NewSessionSheet onClose={closeOverlay} />;
    case "clear":
      return <ClearSessionDialog entryCount={totals.entryCount} onClose={closeOverlay} />;
  }
}

function NewSessionSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useTranslate();
  const stores = useAppStores();
  const { showToast } = useToast();

  async function handleSubmit(closedSessionName: string): Promise<void> {
    if ((await startNewSession(stores, closedSessionName)) !== null) {
      onClose();
      showToast({ message: t("total.newSession.done") });
    }
  }

  return (
    <SessionNameSheet
      title={t("total.newSession.title")}
      subtitle={t("total.newSession.subtitle")}
      fieldLabel={t("total.newSession.nameLabel")}
      submitLabel={t("total.newSession.submit")}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}

type ClearSessionDialogProps = { entryCount: number; onClose(): void };

function ClearSessionDialog({ entryCount, onClose }: ClearSessionDialogProps): ReactElement {
  const t = useTranslate();
  const stores = useAppStores();
  const offerUndo = useOfferUndo();

  function handleConfirm(): void {
    onClose();
    void offerUndo(clearOpenSession(stores), t("total.clear.done", { count: entryCount }));
  }

  return (
    <ConfirmDialog
      title={t("total.clear.title", { count: entryCount })}
      message={t("total.clear.message")}
      confirmLabel={t("total.clear.confirm")}
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

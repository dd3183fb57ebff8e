import { useAppStores } from "@berapa/client/app/app-stores";
import { deleteEntry } from "@berapa/client/journal/entry-actions";
import type { Entry } from "@berapa/core/entries/entry";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { useCallback } from "react";
import { useOfferUndo } from "./use-offer-undo";

/** The returned function keeps its identity, so that memoized rows do not render again. */
export function useDeleteEntry(): (entry: Entry) => Promise<boolean> {
  const t = useTranslate();
  const stores = useAppStores();
  const offerUndo = useOfferUndo();
  return useCallback(
    (entry) => offerUndo(deleteEntry(stores, entry), t("entry.deleted")),
    [offerUndo, stores, t],
  );
}

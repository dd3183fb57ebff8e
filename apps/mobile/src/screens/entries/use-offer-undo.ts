import { useAppStores } from "@berapa/client/app/app-stores";
import type { JournalRecords } from "@berapa/client/journal/bulk-changes";
import { undoDeletion } from "@berapa/client/journal/entry-actions";
import { useToast } from "@berapa/ui/states/toast-provider";
import { useCallback } from "react";

/** Resolves with false, and shows nothing, when `deletion` was not completed. */
type OfferUndo = (deletion: Promise<JournalRecords | null>, message: string) => Promise<boolean>;

/** Returns a function that awaits a deletion and then shows `message` with an Undo button. */
export function useOfferUndo(): OfferUndo {
  const stores = useAppStores();
  const { showToast } = useToast();
  return useCallback(
    async (deletion, message) => {
      const deletedRecords = await deletion;
      if (deletedRecords === null) {
        return false;
      }
      showToast({ message, onUndo: () => void undoDeletion(stores, deletedRecords) });
      return true;
    },
    [stores, showToast],
  );
}

import { useAppStores } from "@berapa/client/app/app-stores";
import { addEntry } from "@berapa/client/journal/entry-actions";
import { getAddedEntryHaptic } from "@berapa/client/limits/added-entry-haptic";
import { useSpending } from "@berapa/client/limits/spending";
import type { Category } from "@berapa/core/entries/category";
import { createEntryDraft, createTypedDraft } from "@berapa/core/entries/price-draft";
import type { Money } from "@berapa/core/money/money";
import { SurchargeSheet, type SurchargeSheetProps } from "@berapa/ui/total/surcharge-sheet";
import { type ReactElement, useState } from "react";

type AddSurchargeSheetProps = Omit<SurchargeSheetProps, "onSubmit"> & { category: Category };

/** Saves a service charge or tax as an ordinary entry. */
export function AddSurchargeSheet({
  category,
  ...sheetProps
}: AddSurchargeSheetProps): ReactElement {
  const stores = useAppStores();
  const { limits } = useSpending();
  // One ID per opening, so that a double tap saves one entry.
  const [entryId] = useState(() => stores.services.createUuid());

  async function handleSubmit(surcharge: Money, note: string): Promise<void> {
    const draft = createEntryDraft(createTypedDraft(entryId, surcharge));
    const entry = await addEntry(stores, { ...draft, category, note });
    if (entry === null) {
      return;
    }
    stores.services.haptics.playFeedback(getAddedEntryHaptic(entry, limits));
    sheetProps.onClose();
  }

  return <SurchargeSheet {...sheetProps} onSubmit={handleSubmit} />;
}

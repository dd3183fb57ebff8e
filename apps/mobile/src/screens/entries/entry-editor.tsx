import { useAppStores } from "@berapa/client/app/app-stores";
import { updateEntry } from "@berapa/client/journal/entry-actions";
import { useUnlockedRange } from "@berapa/client/journal/unlocked-range";
import { useConversionContext } from "@berapa/client/rates/conversion-context";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useToday } from "@berapa/client/time/current-time";
import { isDateInRange } from "@berapa/core/calendar/local-date";
import {
  applyEntryChanges,
  type EntryChanges,
  hasEntryChanges,
} from "@berapa/core/entries/edit-entry";
import type { Entry } from "@berapa/core/entries/entry";
import type { Money } from "@berapa/core/money/money";
import { EntryEditorSheet } from "@berapa/ui/entries/entry-editor-sheet";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { PriceSheet } from "../currencies/price-sheet";
import { EntryDatePicker } from "./entry-date-picker";
import { useDeleteEntry } from "./use-delete-entry";

type EntryEditorProps = { entry: Entry; onClose(): void };

/** Stays open when a save or a deletion is not completed. */
export function EntryEditor({ entry, onClose }: EntryEditorProps): ReactElement {
  const t = useTranslate();
  const stores = useAppStores();
  const today = useToday();
  const { showUsd } = useSettings();
  const context = useConversionContext();
  const unlockedRange = useUnlockedRange();
  const deleteEntry = useDeleteEntry();
  const [changes, setChanges] = useState<EntryChanges>({});
  const [activeField, setActiveField] = useState<"price" | "date" | null>(null);

  // `changes` is spread last because `applyEntryChanges` trims a note that is still being typed.
  const draftEntry = { ...applyEntryChanges(entry, changes, context), ...changes };
  const { localDate, sourceAmount, sourceCurrency } = draftEntry;
  // After a flight west, an entry's date can be later than today.
  const isFutureEntry = entry.localDate > today;

  function addChanges(nextChanges: EntryChanges): void {
    setChanges((currentChanges) => ({ ...currentChanges, ...nextChanges }));
    setActiveField(null);
  }

  function handlePriceSubmit({ amount, currencyCode }: Money): void {
    addChanges({ sourceAmount: amount, sourceCurrency: currencyCode });
  }

  function toggleDatePicker(): void {
    Keyboard.dismiss();
    setActiveField(activeField === "date" ? null : "date");
  }

  async function handleSave(): Promise<void> {
    if ((await updateEntry(stores, entry, changes)) !== null) {
      onClose();
    }
  }

  async function handleDelete(): Promise<void> {
    if (await deleteEntry(entry)) {
      onClose();
    }
  }

  return (
    <>
      <EntryEditorSheet
        entry={draftEntry}
        today={today}
        showUsd={showUsd}
        datePicker={
          activeField === "date" && (
            <EntryDatePicker
              date={localDate}
              maximumDate={isFutureEntry ? entry.localDate : today}
              onSelect={(date) => addChanges({ localDate: date })}
              onDismiss={() => setActiveField(null)}
            />
          )
        }
        isMovedToLockedDate={
          localDate !== entry.localDate && !isDateInRange(localDate, unlockedRange)
        }
        hasUnsavedInput={hasEntryChanges(entry, changes)}
        onChange={addChanges}
        onEditPrice={() => setActiveField("price")}
        onEditDate={toggleDatePicker}
        onSave={handleSave}
        onDelete={handleDelete}
        onClose={onClose}
      />
      {activeField === "price" && (
        <PriceSheet
          title={t("result.editPrice")}
          initialAmount={sourceAmount}
          initialCurrency={sourceCurrency}
          storedTerms={entry}
          onSubmit={handlePriceSubmit}
          onClose={() => setActiveField(null)}
        />
      )}
    </>
  );
}

import type { EntryChanges } from "@berapa/core/entries/edit-entry";
import {
  type Entry,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MIN_QUANTITY,
} from "@berapa/core/entries/entry";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { ButtonRow } from "../primitives/button-row";
import { DropdownChip } from "../primitives/dropdown-chip";
import { Stepper } from "../primitives/stepper";
import { TextField } from "../primitives/text-field";
import { ConversionCard } from "../result/conversion-card";
import { PriceHeader } from "../result/price-header";
import { Sheet } from "../shell/sheet";
import { Banner } from "../states/banner";
import { SPACE } from "../theme/tokens";
import { CategoryPicker } from "./category-picker";
import { useDateLabels } from "./use-date-labels";

type EntryEditorSheetProps = {
  /** The entry with the unsaved changes applied. */
  entry: Entry;
  today: string;
  showUsd: boolean;
  /** Shown under the title while the user chooses a date. */
  datePicker?: ReactNode;
  /** Warns that the new date is beyond the free history. */
  isMovedToLockedDate: boolean;
  hasUnsavedInput: boolean;
  onChange(changes: EntryChanges): void;
  onEditPrice(): void;
  onEditDate(): void;
  onSave(): void;
  onDelete(): void;
  onClose(): void;
};

export function EntryEditorSheet({
  entry,
  today,
  showUsd,
  datePicker,
  isMovedToLockedDate,
  onChange,
  onEditPrice,
  onEditDate,
  onSave,
  onDelete,
  ...sheetProps
}: EntryEditorSheetProps): ReactElement {
  const t = useTranslate();
  const dateLabel = useDateLabels(today).getShortLabel(entry.localDate);
  const { sourceAmount, sourceCurrency, quantity } = entry;

  return (
    <Sheet
      {...sheetProps}
      title={t("entry.editorTitle")}
      hasCloseButton
      footer={
        <ButtonRow
          secondaryAction={{
            label: t("common.delete"),
            variant: "destructiveText",
            onPress: onDelete,
          }}
          primaryAction={{ label: t("common.save"), onPress: onSave }}
        />
      }
    >
      {/* The note comes first, so that it stays above the keyboard on a short screen. */}
      <View style={styles.fields}>
        <View style={styles.noteField}>
          <TextField
            label={t("entry.note")}
            placeholder={t("entry.notePlaceholder")}
            value={entry.note ?? ""}
            maxLength={MAX_NOTE_LENGTH}
            onChangeText={(note) => onChange({ note })}
          />
        </View>
        <View style={styles.dateField}>
          <AppText variant="label" color="textSecondary">
            {t("entry.date")}
          </AppText>
          <View style={styles.dateControl}>
            <DropdownChip
              label={dateLabel}
              aria-label={t("entry.changeDate", { date: dateLabel })}
              onPress={onEditDate}
            />
          </View>
        </View>
      </View>
      {datePicker}
      {isMovedToLockedDate && (
        <Banner
          tone="warning"
          title={t("entry.lockedDate.title")}
          message={t("entry.lockedDate.message")}
        />
      )}
      <PriceHeader
        label={t("entry.price")}
        price={{ amount: sourceAmount, currencyCode: sourceCurrency }}
        onEdit={onEditPrice}
      />
      <ConversionCard
        sourceAmount={sourceAmount}
        quantity={quantity}
        terms={entry}
        showUsd={showUsd}
      />
      <Stepper
        label={t("common.quantity")}
        value={quantity}
        minValue={MIN_QUANTITY}
        maxValue={MAX_QUANTITY}
        onChange={(nextQuantity) => onChange({ quantity: nextQuantity })}
      />
      <CategoryPicker
        selectedCategory={entry.category}
        onSelect={(category) => onChange({ category })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  noteField: { flexGrow: 1, flexBasis: 160 },
  dateField: { gap: SPACE.xs },
  dateControl: { flexGrow: 1, flexDirection: "row" },
});

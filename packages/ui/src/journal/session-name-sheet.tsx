import { MAX_SESSION_NAME_LENGTH } from "@berapa/core/sessions/session";
import { type ReactElement, useState } from "react";
import { useTranslate } from "../i18n/use-translate";
import { Button } from "../primitives/button";
import { TextField } from "../primitives/text-field";
import { Sheet } from "../shell/sheet";

type SessionNameSheetProps = {
  title: string;
  subtitle?: string;
  fieldLabel: string;
  submitLabel: string;
  initialName?: string;
  /** The sheet ignores further submissions until the promise settles. */
  onSubmit(name: string): Promise<void>;
  onClose(): void;
};

export function SessionNameSheet({
  fieldLabel,
  submitLabel,
  initialName = "",
  onSubmit,
  ...sheetProps
}: SessionNameSheetProps): ReactElement {
  const t = useTranslate();
  const [name, setName] = useState(initialName);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function handleSubmit(): void {
    if (!isSubmitting) {
      setIsSubmitting(true);
      void onSubmit(name).finally(() => setIsSubmitting(false));
    }
  }

  return (
    <Sheet
      {...sheetProps}
      hasCloseButton
      hasUnsavedInput={name.trim() !== initialName}
      footer={<Button label={submitLabel} isBusy={isSubmitting} onPress={handleSubmit} />}
    >
      <TextField
        label={fieldLabel}
        placeholder={t("journal.session.namePlaceholder")}
        value={name}
        maxLength={MAX_SESSION_NAME_LENGTH}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
}

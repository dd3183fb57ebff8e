import type { ComponentProps, ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { AmountSheet } from "../money/amount-sheet";
import type { ButtonProps } from "../primitives/button";

export type OptionalAmountProps = {
  initialAmount: string | null;
  /** `amount` is null after Remove, and for an empty or zero input. */
  onSave(amount: string | null): void;
  onClose(): void;
};

type OptionalAmountSheetProps = OptionalAmountProps &
  Pick<
    ComponentProps<typeof AmountSheet>,
    "title" | "subtitle" | "unit" | "fractionDigitCount" | "maxAmount" | "getCaption"
  >;

/** Edits a setting that is either a positive amount or off. */
export function OptionalAmountSheet({
  onSave,
  ...sheetProps
}: OptionalAmountSheetProps): ReactElement {
  const t = useTranslate();
  const removeAction: ButtonProps = {
    label: t("common.remove"),
    variant: "destructiveText",
    onPress: () => onSave(null),
  };
  return (
    <AmountSheet
      submitLabel={t("common.save")}
      secondaryAction={sheetProps.initialAmount === null ? undefined : removeAction}
      onSubmit={onSave}
      onSubmitEmpty={removeAction.onPress}
      {...sheetProps}
    />
  );
}

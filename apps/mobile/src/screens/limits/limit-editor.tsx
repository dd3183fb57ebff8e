import { LIMIT_SETTING_KEYS } from "@berapa/core/limits/limits";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { LimitSheet } from "@berapa/ui/limits/limit-sheet";
import type { ComponentProps, ReactElement } from "react";
import { useAmountSetting } from "../settings/use-amount-setting";

type LimitEditorProps = Omit<ComponentProps<typeof LimitSheet>, "initialAmount" | "onSave">;

export function LimitEditor({ onClose, ...limitProps }: LimitEditorProps): ReactElement {
  const t = useTranslate();
  const sheetProps = useAmountSetting({
    settingKey: LIMIT_SETTING_KEYS[limitProps.period],
    removalMessage: t("limits.removed"),
    onClose,
  });
  return <LimitSheet {...limitProps} {...sheetProps} />;
}

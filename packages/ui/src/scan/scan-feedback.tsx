import type { Entry } from "@berapa/core/entries/entry";
import { getSourceTotalAmount } from "@berapa/core/entries/entry-totals";
import type { RejectionReason } from "@berapa/core/price-selection/price-reading";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import type { ReactElement } from "react";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { StatusPill } from "./status-pill";

export type ScanFeedback =
  { type: "rejected"; reason: RejectionReason } | { type: "added"; entry: Entry };

type ScanFeedbackPillProps = { feedback: ScanFeedback; onUndo(entry: Entry): void };

export function ScanFeedbackPill({ feedback, onUndo }: ScanFeedbackPillProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();

  if (feedback.type === "rejected") {
    const { reason } = feedback;
    const hasHint = reason === "multiplePrices" || reason === "cutOff" || reason === "blurred";
    return (
      <StatusPill
        tone="warning"
        icon={EyeSlashIcon}
        message={t("scan.rejected")}
        detail={hasHint ? t(`scan.rejectionHints.${reason}`) : undefined}
      />
    );
  }

  const { entry } = feedback;
  const amount =
    entry.homeAmount === null
      ? formatAmountWithCode(getSourceTotalAmount(entry), entry.sourceCurrency)
      : formatAmountWithCode(entry.homeAmount, entry.homeCurrency);
  return (
    <StatusPill
      tone="primary"
      icon={CheckCircleIcon}
      message={t("scan.added", { amount })}
      action={{ label: t("common.undo"), onPress: () => onUndo(entry) }}
    />
  );
}

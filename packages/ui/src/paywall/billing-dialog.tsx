import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { MessageDialog } from "../states/message-dialog";
import type { BillingNotice } from "./billing-banner";

type BillingDialogProps = { notice: BillingNotice; onClose(): void };

export function BillingDialog({ notice, onClose }: BillingDialogProps): ReactElement {
  const t = useTranslate();
  return (
    <MessageDialog
      title={t(`paywall.notices.${notice}.title`)}
      message={t(`paywall.notices.${notice}.message`)}
      closeLabel={t("common.close")}
      onClose={onClose}
    />
  );
}

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { Button } from "../primitives/button";
import { Dialog } from "../shell/dialog";
import { SPACE } from "../theme/tokens";
import type { BillingNotice } from "./billing-banner";

type BillingDialogProps = { notice: BillingNotice; onClose(): void };

export function BillingDialog({ notice, onClose }: BillingDialogProps): ReactElement {
  const t = useTranslate();
  return (
    <Dialog
      title={t(`paywall.notices.${notice}.title`)}
      message={t(`paywall.notices.${notice}.message`)}
      onClose={onClose}
    >
      <Button label={t("common.close")} onPress={onClose} style={styles.button} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACE.md } });

import { StorefrontIcon } from "phosphor-react-native/src/icons/Storefront";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Card } from "../primitives/card";
import { IconTile } from "../primitives/icon-tile";
import { LoadingState } from "../states/loading-state";
import { useAnnouncement } from "../states/use-announcement";
import { SPACE } from "../theme/tokens";
import type { BillingNotice } from "./billing-banner";

/** The height of two plan cards, so that the layout does not move when they replace this card. */
const PLAN_PICKER_HEIGHT = 160;

export function PlansLoadingCard(): ReactElement {
  const t = useTranslate();
  return (
    <Card style={[styles.card, styles.unpadded]}>
      <LoadingState message={t("paywall.plans.loading")} />
    </Card>
  );
}

export function PlansErrorCard({ notice }: { notice: BillingNotice }): ReactElement {
  const t = useTranslate();
  const title = t(`paywall.notices.${notice}.title`);
  useAnnouncement(title);
  return (
    <Card accessible role="alert" style={styles.card}>
      <IconTile
        icon={notice === "offline" ? WifiSlashIcon : StorefrontIcon}
        size="medium"
        tone="neutral"
      />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t(`paywall.notices.${notice}.message`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PLAN_PICKER_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
  },
  unpadded: { padding: 0 },
});

import type { SummaryPeriod } from "@berapa/core/summaries/period-summary";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Button } from "../primitives/button";
import { Card } from "../primitives/card";
import { IconTile } from "../primitives/icon-tile";
import { SPACE } from "../theme/tokens";
import { BlurredPreview } from "./blurred-preview";

type LockedSummaryProps = { period: SummaryPeriod; onUnlock(): void };

export function LockedSummary({ period, onUnlock }: LockedSummaryProps): ReactElement {
  const t = useTranslate();
  return (
    <View style={styles.container}>
      <BlurredPreview period={period} />
      <Card style={styles.card}>
        <IconTile icon={LockSimpleIcon} size="medium" />
        <AppText role="heading" variant="heading" align="center">
          {t(`summaries.${period}.locked`)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t("summaries.lockedMessage")}
        </AppText>
        <Button label={t("summaries.unlock")} onPress={onUnlock} style={styles.button} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACE.xl },
  card: { alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.xl },
  button: { alignSelf: "stretch" },
});

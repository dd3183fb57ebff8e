import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { Card } from "../primitives/card";
import { EmptyState } from "../states/empty-state";

export function DailyLimitPrompt({ onSetLimit }: { onSetLimit(): void }): ReactElement {
  const t = useTranslate();
  return (
    <Card style={styles.card}>
      <EmptyState
        icon={GaugeIcon}
        title={t("limits.empty.title")}
        message={t("limits.empty.message")}
        primaryAction={{ label: t("limits.empty.action"), onPress: onSetLimit }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });

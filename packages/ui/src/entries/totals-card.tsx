import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../primitives/app-text";
import { Card } from "../primitives/card";
import { LoadingState } from "../states/loading-state";
import { SPACE } from "../theme/tokens";
import { TotalsFigures } from "./totals-figures";

type TotalsCardProps = {
  label: string;
  /** Null shows a spinner. */
  totals: EntryTotals | null;
  showUsd: boolean;
  children?: ReactNode;
};

export function TotalsCard({ label, totals, showUsd, children }: TotalsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.figures}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {totals ? <TotalsFigures totals={totals} showUsd={showUsd} /> : <LoadingState />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.cardGap },
  figures: { gap: SPACE.xxs },
});

import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import type { FigureAppearance } from "../money/figure-text";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { listDisplayedTotals } from "./displayed-totals";

type CompactTotalProps = FigureAppearance & { totals: EntryTotals };

/** The sum at the end of a row or a section header. */
export function CompactTotal({ totals, ...appearance }: CompactTotalProps): ReactElement {
  const t = useTranslate();
  const [mainSum] = listDisplayedTotals(totals);
  return (
    <View style={styles.total}>
      {mainSum && <MoneyText {...mainSum} {...appearance} />}
      {totals.unconvertedCount > 0 && (
        <AppText variant="caption" weight="medium" color="warningText" align="right">
          {t("entry.unconverted.count", { count: totals.unconvertedCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { maxWidth: "100%", flexShrink: 1, marginLeft: "auto", alignItems: "flex-end" },
});

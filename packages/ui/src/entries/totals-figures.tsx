import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { SPACE } from "../theme/tokens";
import { listDisplayedTotals } from "./displayed-totals";

type TotalsFiguresProps = {
  totals: EntryTotals;
  showUsd?: boolean;
  /** False leaves out the sums in the source currency and USD. */
  hasOtherCurrencies?: boolean;
};

/** A screen's dominant figure, with the count of entries that it leaves out. */
export function TotalsFigures({
  totals,
  showUsd,
  hasOtherCurrencies = true,
}: TotalsFiguresProps): ReactElement {
  const t = useTranslate();
  const [mainSum, ...otherSums] = listDisplayedTotals(totals, showUsd);
  return (
    <View>
      {mainSum ? (
        <MoneyText {...mainSum} size="total" />
      ) : (
        <AppText variant="title">{t("common.entryRow.notConverted")}</AppText>
      )}
      {hasOtherCurrencies && (
        <View style={styles.otherSums}>
          {otherSums.map((sum, index) => (
            <Fragment key={sum.currencyCode}>
              {index > 0 && (
                <AppText aria-hidden variant="rowTitle" color="textSecondary">
                  ·
                </AppText>
              )}
              <MoneyText {...sum} weight="medium" color="textSecondary" />
            </Fragment>
          ))}
        </View>
      )}
      {totals.unconvertedCount > 0 && (
        <AppText variant="label" color="warningText" style={styles.notice}>
          {t("entry.unconverted.notice", { count: totals.unconvertedCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  otherSums: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.xs },
  notice: { marginVertical: SPACE.xs },
});

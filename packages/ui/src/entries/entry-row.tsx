import type { Entry } from "@berapa/core/entries/entry";
import type { ReactElement } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { RowLayout } from "../primitives/row-layout";
import { CategoryTile } from "./category-tile";

type EntryRowData = Pick<
  Entry,
  | "category"
  | "note"
  | "localTime"
  | "edited"
  | "quantity"
  | "sourceAmount"
  | "sourceCurrency"
  | "homeAmount"
  | "homeCurrency"
>;

type EntryRowProps = AccessibilityProps & {
  entry: EntryRowData;
  /** Precedes the time, in a list that is not grouped by day. */
  dateLabel?: string;
  onPress?(): void;
};

export function EntryRow({ entry, dateLabel, ...rowProps }: EntryRowProps): ReactElement {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  const categoryName = t(`common.categories.${entry.category}`);
  const details = [
    entry.note && categoryName,
    dateLabel,
    formatTime(entry.localTime),
    entry.edited && t("common.entryRow.edited"),
  ];
  return (
    <RowLayout
      title={entry.note || categoryName}
      subtitle={details.filter(Boolean).join(" · ")}
      maxTitleLineCount={2}
      leading={<CategoryTile category={entry.category} />}
      trailing={<EntryAmounts entry={entry} />}
      {...rowProps}
    />
  );
}

function EntryAmounts({ entry }: { entry: EntryRowData }): ReactElement {
  const t = useTranslate();
  const sourcePrice = {
    amount: entry.sourceAmount,
    currencyCode: entry.sourceCurrency,
    quantity: entry.quantity,
  };

  if (entry.homeAmount === null) {
    return (
      <View style={styles.amounts}>
        <MoneyText {...sourcePrice} />
        <AppText variant="caption" weight="medium" color="warningText" align="right">
          {t("common.entryRow.notConverted")}
        </AppText>
      </View>
    );
  }
  const isSourcePriceRedundant =
    entry.sourceCurrency === entry.homeCurrency && entry.quantity === 1;
  return (
    <View style={styles.amounts}>
      <MoneyText amount={entry.homeAmount} currencyCode={entry.homeCurrency} />
      {!isSourcePriceRedundant && (
        <MoneyText {...sourcePrice} size="caption" color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { maxWidth: "100%", marginLeft: "auto", alignItems: "flex-end", gap: 1 },
});

import type { CategorySpending } from "@berapa/core/summaries/period-summary";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CategoryTile } from "../entries/category-tile";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { ListGroup } from "../primitives/list-group";
import { ProgressBar } from "../primitives/progress-bar";
import { useTheme } from "../theme/theme";
import { SIZE, SPACE } from "../theme/tokens";

type CategoryBreakdownProps = { categories: CategorySpending[]; currencyCode: string };

export function CategoryBreakdown({ categories, currencyCode }: CategoryBreakdownProps): ReactNode {
  // A category whose entries are all unconverted has an unknown sum, not a sum of zero.
  const spentCategories = categories.filter(({ share }) => share > 0);
  if (spentCategories.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {spentCategories.map((spending) => (
        <CategoryRow key={spending.category} {...spending} currencyCode={currencyCode} />
      ))}
    </ListGroup>
  );
}

type CategoryRowProps = CategorySpending & { currencyCode: string };

function CategoryRow({ category, amount, share, currencyCode }: CategoryRowProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode, formatPercent } = useFormatters();
  const { categoryColors } = useTheme();
  const name = t(`common.categories.${category}`);
  const roundedPercent = Math.round(share * 100);
  const percent =
    roundedPercent === 0 ? `<${formatPercent("1")}` : formatPercent(String(roundedPercent));

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${percent}, ${formatAmountWithCode(amount, currencyCode)}`}
      style={styles.row}
    >
      <CategoryTile category={category} />
      <View aria-hidden style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption" weight="medium" color="textSecondary" style={styles.percent}>
            {percent}
          </AppText>
          <MoneyText amount={amount} currencyCode={currencyCode} codePosition="hidden" />
        </View>
        <ProgressBar
          label={name}
          progress={share}
          fillColor={categoryColors[category].foreground}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.rowPadding,
    paddingVertical: 10,
  },
  details: { flex: 1, gap: 6 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    columnGap: 6,
  },
  percent: { flexGrow: 1, paddingTop: SPACE.xxs },
});

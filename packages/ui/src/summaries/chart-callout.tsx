import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { createThemedStyles } from "../theme/create-themed-styles";
import { RADIUS, SPACE } from "../theme/tokens";
import { type ChartBar, clampNumber } from "./chart-layout";

type ChartCalloutProps = { bar: ChartBar; chartWidth: number; currencyCode: string };

/** The date and amount of `bar`, centred over it as far as the chart's edges allow. */
export function ChartCallout({ bar, chartWidth, currencyCode }: ChartCalloutProps): ReactElement {
  const styles = useStyles();
  const { formatShortDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const { date, amount, isOverLimitLine } = bar.day;
  const left = clampNumber(bar.centerX - width / 2, 0, chartWidth - width);

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.callout,
        isOverLimitLine && styles.overLimit,
        { transform: [{ translateX: Math.round(left) }] },
      ]}
    >
      <AppText variant="caption" color={isOverLimitLine ? "errorText" : "primaryText"}>
        {formatShortDate(date)}
      </AppText>
      <MoneyText
        amount={amount}
        currencyCode={currencyCode}
        codePosition="hidden"
        size="caption"
        weight="semibold"
        color={isOverLimitLine ? "errorText" : "primaryText"}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  callout: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primarySubtle,
  },
  overLimit: { backgroundColor: colors.errorSubtle },
}));

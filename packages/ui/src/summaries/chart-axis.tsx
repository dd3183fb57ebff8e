import type { SummaryPeriod } from "@berapa/core/summaries/period-summary";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { AppText } from "../primitives/app-text";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";
import type { ChartBar } from "./chart-layout";

const LABEL_WIDTH = 44;
const LABEL_INTERVAL_DAYS: Record<SummaryPeriod, number> = { week: 1, month: 7 };

type ChartAxisProps = { bars: ChartBar[]; period: SummaryPeriod; today: string };

/** Labels every weekday of a week, and every seventh day of a month. */
export function ChartAxis({ bars, period, today }: ChartAxisProps): ReactElement {
  const { formatWeekday } = useFormatters();
  return (
    <View style={styles.axis}>
      {bars.map(
        ({ day, centerX }, index) =>
          index % LABEL_INTERVAL_DAYS[period] === 0 && (
            <AppText
              key={day.date}
              variant="labelSmall"
              weight={day.date === today ? "bold" : "medium"}
              color={day.date === today ? "textPrimary" : "textSecondary"}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              style={[styles.label, { left: centerX - LABEL_WIDTH / 2 }]}
            >
              {period === "week" ? formatWeekday(day.date) : index + 1}
            </AppText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: SPACE.xl, marginBottom: SPACE.xxs },
  label: { position: "absolute", top: 6, width: LABEL_WIDTH },
});

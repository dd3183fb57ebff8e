import type { DaySpending, PeriodSummary } from "@berapa/core/summaries/period-summary";
import { type ReactElement, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line } from "react-native-svg";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { useTheme } from "../theme/theme";
import { ChartAxis } from "./chart-axis";
import { ChartCallout } from "./chart-callout";
import {
  type ChartBar,
  calculateChartLayout,
  clampNumber,
  findLargestDayIndex,
  findNearestBarIndex,
  PLOT_HEIGHT,
} from "./chart-layout";
import { ChartPlot } from "./chart-plot";

/** A shorter horizontal movement leaves the touch to the enclosing scroll view. */
const MIN_DRAG_DISTANCE = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type SpendingChartProps = { summary: PeriodSummary; today: string };

/**
 * A month's bars are too narrow to be touch targets, so the whole chart is one slider: a tap or a
 * drag selects the nearest day, and a screen reader steps through the days and reads each amount.
 */
export function SpendingChart({ summary, today }: SpendingChartProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode, formatDayHeading } = useFormatters();
  const [width, setWidth] = useState(0);
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);

  const { homeCurrency } = summary.totals;
  const layout = calculateChartLayout(summary, width);
  const lastIndex = layout.bars.length - 1;
  const selectedIndex = requestedIndex ?? findLargestDayIndex(summary.days);
  const selectedBar = layout.bars[selectedIndex];

  function describeDay({ date, amount, isOverLimitLine }: DaySpending): string {
    return t(isOverLimitLine ? "summaries.chart.dayOverLimit" : "summaries.chart.day", {
      date: formatDayHeading(date),
      amount: formatAmountWithCode(amount, homeCurrency),
    });
  }

  function selectNearestBar({ x }: { x: number }): void {
    setRequestedIndex(findNearestBarIndex(layout, x));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    setRequestedIndex(clampNumber(selectedIndex + step, 0, lastIndex));
  }

  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onStart(selectNearestBar),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
      .onUpdate(selectNearestBar),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, `role="slider"` does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t("summaries.chart.label")}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectedBar && describeDay(selectedBar.day)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {selectedBar && (
          <ChartCallout bar={selectedBar} chartWidth={width} currencyCode={homeCurrency} />
        )}
        <Svg width="100%" height={PLOT_HEIGHT}>
          {selectedBar && <CalloutConnector bar={selectedBar} />}
          <ChartPlot layout={layout} highlightedDate={selectedBar?.day.date} />
        </Svg>
        <ChartAxis bars={layout.bars} period={summary.period} today={today} />
      </View>
    </GestureDetector>
  );
}

function CalloutConnector({ bar: { centerX, topY } }: { bar: ChartBar }): ReactElement {
  const { colors } = useTheme();
  return <Line x1={centerX} x2={centerX} y1={0} y2={topY} stroke={colors.border} strokeWidth={2} />;
}

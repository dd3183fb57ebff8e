import type { CategorySpending, SummaryPeriod } from "@berapa/core/summaries/period-summary";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { Defs, FeGaussianBlur, Filter, G, Rect, Text } from "react-native-svg";
import { useTheme } from "../theme/theme";
import { RADIUS, SIZE, SPACE } from "../theme/tokens";
import { FONT_FAMILIES } from "../theme/typography";
import { calculateChartLayout } from "./chart-layout";
import { ChartPlot } from "./chart-plot";
import { createSampleChartData, SAMPLE_CATEGORIES } from "./sample-summary";

/** Android doubles the value into a radius in physical pixels, and caps that radius at 25. */
const BLUR_DEVIATION = Platform.OS === "android" ? 12.5 : 5;
const CHART_CARD_HEIGHT = 280;
const BREAKDOWN_TOP = CHART_CARD_HEIGHT + SPACE.cardGap;
const BREAKDOWN_HEIGHT = SAMPLE_CATEGORIES.length * SIZE.row;
/** The blur spreads this far beyond the cards. */
const BLUR_MARGIN = SPACE.cardGap;
const CANVAS_HEIGHT = BREAKDOWN_TOP + BREAKDOWN_HEIGHT + 2 * BLUR_MARGIN;

/**
 * Fills its parent with a sample summary. It is drawn in SVG because that blur filter is native on
 * both platforms, whereas the `filter` style of a View blurs only on Android 12 and later.
 */
export function BlurredPreview({ period }: { period: SummaryPeriod }): ReactElement {
  const { colors } = useTheme();
  const [canvasWidth, setCanvasWidth] = useState(0);
  const width = canvasWidth - 2 * BLUR_MARGIN;
  const cardProps = { width, rx: RADIUS.card, fill: colors.surface, stroke: colors.border };

  return (
    <View
      aria-hidden
      onLayout={(event) => setCanvasWidth(event.nativeEvent.layout.width)}
      style={styles.canvas}
    >
      {width > 0 && (
        <Svg width={canvasWidth} height={CANVAS_HEIGHT} style={styles.drawing}>
          <Defs>
            <Filter id="blur">
              {/* Two passes blur beyond the radius cap of Android. */}
              <FeGaussianBlur stdDeviation={BLUR_DEVIATION} />
              <FeGaussianBlur stdDeviation={BLUR_DEVIATION} />
            </Filter>
          </Defs>
          <G filter="url(#blur)">
            <G transform={`translate(${BLUR_MARGIN} ${BLUR_MARGIN})`}>
              <Rect {...cardProps} height={CHART_CARD_HEIGHT} />
              <SampleOverview period={period} width={width - 2 * SPACE.cardPadding} />
              <Rect {...cardProps} y={BREAKDOWN_TOP} height={BREAKDOWN_HEIGHT} />
              {SAMPLE_CATEGORIES.map((spending, index) => (
                <SampleCategoryRow
                  key={spending.category}
                  {...spending}
                  top={BREAKDOWN_TOP + index * SIZE.row}
                  width={width - 2 * SPACE.rowPadding}
                />
              ))}
            </G>
          </G>
        </Svg>
      )}
    </View>
  );
}

function SampleOverview({ period, width }: { period: SummaryPeriod; width: number }): ReactElement {
  const { colors } = useTheme();
  const chartData = createSampleChartData(period);
  const totalAmount = chartData.days.reduce((sum, day) => sum + Number(day.amount), 0);
  return (
    <G transform={`translate(${SPACE.cardPadding} ${SPACE.cardPadding})`}>
      <TextPlaceholder x={0} y={4} width={90} />
      <Text
        y={58}
        fontSize={38}
        fontFamily={FONT_FAMILIES.latin.semibold}
        fill={colors.textPrimary}
      >
        {totalAmount.toFixed(2)}
      </Text>
      <TextPlaceholder x={0} y={72} width={190} />
      <G transform="translate(0 100)">
        <ChartPlot layout={calculateChartLayout(chartData, width)} />
      </G>
    </G>
  );
}

type SampleCategoryRowProps = Omit<CategorySpending, "amount"> & { top: number; width: number };

function SampleCategoryRow({ category, share, top, width }: SampleCategoryRowProps): ReactElement {
  const { colors, categoryColors } = useTheme();
  const { foreground, background } = categoryColors[category];
  const track = { x: 46, y: 37, height: 8, rx: 4 };
  const trackWidth = width - track.x;
  return (
    <G transform={`translate(${SPACE.rowPadding} ${top})`}>
      <Rect y={11} width={34} height={34} rx={RADIUS.control} fill={background} />
      <Rect x={11} y={22} width={12} height={12} fill={foreground} fillOpacity={0.6} />
      <TextPlaceholder x={track.x} y={16} width={96} />
      <TextPlaceholder x={width - 40} y={16} width={40} />
      <Rect {...track} width={trackWidth} fill={colors.surfaceMuted} />
      <Rect {...track} width={trackWidth * share} fill={foreground} />
    </G>
  );
}

function TextPlaceholder(bounds: { x: number; y: number; width: number }): ReactElement {
  const { colors } = useTheme();
  return <Rect {...bounds} height={9} fill={colors.textSecondary} fillOpacity={0.45} />;
}

const styles = StyleSheet.create({
  // The native Svg applies an opacity in its own style twice.
  canvas: { position: "absolute", inset: -BLUR_MARGIN, overflow: "hidden", opacity: 0.75 },
  drawing: { position: "absolute" },
});

import type { ReactElement } from "react";
import { G, Line, Rect } from "react-native-svg";
import { useTheme } from "../theme/theme";
import { type ChartBar, type ChartLayout, PLOT_HEIGHT } from "./chart-layout";

const MAX_BAR_RADIUS = 5;
/** Keeps a contrast of 3:1 against the card in both themes. */
const MUTED_BAR_OPACITY = 0.68;

type ChartPlotProps = { layout: ChartLayout; highlightedDate?: string };

/** The bars and the limit line, for use inside an Svg. */
export function ChartPlot({ layout, highlightedDate }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const { bars, barWidth, width, limitLineY } = layout;

  function getBarPaint({ day, isEmpty }: ChartBar): { fill: string; fillOpacity: number } {
    if (isEmpty) {
      return { fill: colors.border, fillOpacity: 1 };
    }
    if (day.isOverLimitLine) {
      return { fill: colors.error, fillOpacity: 1 };
    }
    const fillOpacity = day.date === highlightedDate ? 1 : MUTED_BAR_OPACITY;
    return { fill: colors.primaryText, fillOpacity };
  }

  return (
    <G>
      {bars.map((bar) => (
        <Rect
          key={bar.day.date}
          testID="chart-bar"
          x={bar.centerX - barWidth / 2}
          y={bar.topY}
          width={barWidth}
          height={PLOT_HEIGHT - bar.topY}
          rx={Math.min(MAX_BAR_RADIUS, barWidth / 3, (PLOT_HEIGHT - bar.topY) / 2)}
          {...getBarPaint(bar)}
        />
      ))}
      {limitLineY !== null && <LimitLine testID="chart-limit-line" y={limitLineY} width={width} />}
    </G>
  );
}

type LimitLineProps = { y: number; width: number; testID?: string };

export function LimitLine({ y, width, testID }: LimitLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Line
      testID={testID}
      x1={0}
      x2={width}
      y1={y}
      y2={y}
      stroke={colors.textPrimary}
      strokeWidth={1.25}
      strokeDasharray="4 4"
    />
  );
}

import type { Rectangle, Size } from "@berapa/core/recognition/geometry";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/theme";
import { RADIUS } from "../theme/tokens";
import { FrameCorners } from "./frame-corners";

const SCRIM_OPACITY = 0.45;

type FramingOverlayProps = { previewSize: Size; framingBox: Rectangle; cornerColor: ColorName };

function createRectanglePath({ x, y, width, height }: Rectangle, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius} ${arc} ${radius} ${radius}`,
    `V${y + height - radius} ${arc} ${-radius} ${radius}`,
    `H${x + radius} ${arc} ${-radius} ${-radius}`,
    `V${y + radius} ${arc} ${radius} ${-radius} Z`,
  ].join(" ");
}

/** Dims the preview outside `framingBox` and marks the box's corners. */
export function FramingOverlay({
  previewSize,
  framingBox,
  cornerColor,
}: FramingOverlayProps): ReactElement {
  const { colors } = useTheme();
  const previewPath = `M0 0 H${previewSize.width} V${previewSize.height} H0 Z`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path
          d={`${previewPath} ${createRectanglePath(framingBox, RADIUS.card)}`}
          fillRule="evenodd"
          fill={colors.cameraBackground}
          fillOpacity={SCRIM_OPACITY}
        />
        <FrameCorners box={framingBox} color={colors[cornerColor]} />
      </Svg>
    </View>
  );
}

import type { Rectangle } from "@berapa/core/recognition/geometry";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import { RADIUS } from "../theme/tokens";

/** The straight part on each side of a corner's arc. */
const LINE_LENGTH = 15;

/** Draws the four corners of `box`. Requires an Svg ancestor. */
export function FrameCorners({ box, color }: { box: Rectangle; color: string }): ReactElement {
  const radius = RADIUS.card;
  const cornerSize = radius + LINE_LENGTH;
  const arc = `a${radius} ${radius} 0 0 1`;
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  const cornerPaths = [
    `M${box.x} ${box.y + cornerSize} v${-LINE_LENGTH} ${arc} ${radius} ${-radius} h${LINE_LENGTH}`,
    `M${right - cornerSize} ${box.y} h${LINE_LENGTH} ${arc} ${radius} ${radius} v${LINE_LENGTH}`,
    `M${right} ${bottom - cornerSize} v${LINE_LENGTH} ${arc} ${-radius} ${radius} h${-LINE_LENGTH}`,
    `M${box.x + cornerSize} ${bottom} h${-LINE_LENGTH} ${arc} ${-radius} ${-radius} v${-LINE_LENGTH}`,
  ];
  return (
    <Path
      d={cornerPaths.join(" ")}
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
    />
  );
}

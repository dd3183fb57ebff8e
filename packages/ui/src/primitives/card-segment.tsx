import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../theme/create-themed-styles";
import { RADIUS } from "../theme/tokens";

export type SegmentPosition = "only" | "first" | "middle" | "last";

export function getSegmentPosition(rowIndex: number, rowCount: number): SegmentPosition {
  if (rowCount === 1) {
    return "only";
  }
  if (rowIndex === 0) {
    return "first";
  }
  return rowIndex === rowCount - 1 ? "last" : "middle";
}

type CardSegmentProps = ViewProps & { position: SegmentPosition };

/** One row of a card, for virtualised lists whose rows cannot share a parent view. */
export function CardSegment({ position, style, ...viewProps }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  const isFirst = position === "first" || position === "only";
  const isLast = position === "last" || position === "only";
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    overflow: "hidden",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));

import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../theme/create-themed-styles";
import { RADIUS, SPACE } from "../theme/tokens";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACE.cardPadding,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

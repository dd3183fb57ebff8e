import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../primitives/app-text";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";

type DetailRowProps = { label: string; caption?: string; value: string | ReactElement };

/** A read-only label and value. The value moves to its own line when both do not fit. */
export function DetailRow({ label, caption, value }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="bodySmall">{label}</AppText>
        {caption ? (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {caption}
          </AppText>
        ) : null}
      </View>
      {typeof value === "string" ? <AppText variant="rowTitle">{value}</AppText> : value}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.cardPadding,
    paddingVertical: SPACE.rowPadding,
  },
  labels: { maxWidth: "100%" },
});

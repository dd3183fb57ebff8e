import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { convertToUppercase } from "../i18n/convert-to-uppercase";
import { useLocale } from "../i18n/locale";
import { SPACE } from "../theme/tokens";
import { AppText } from "./app-text";

type SectionHeaderProps = { title: string; trailing?: ReactNode; style?: StyleProp<ViewStyle> };

export function SectionHeader({ title, trailing, style }: SectionHeaderProps): ReactElement {
  const { languageCode } = useLocale();
  // Thai has no capitals, so it takes a larger size and no letter spacing instead.
  const hasCapitals = languageCode !== "th";
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        aria-label={title}
        variant={hasCapitals ? "sectionHeader" : "label"}
        weight="bold"
        color="textSecondary"
        style={[styles.title, hasCapitals && styles.capitals]}
      >
        {convertToUppercase(title, languageCode)}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingTop: SPACE.cardGap,
    paddingBottom: SPACE.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  capitals: { letterSpacing: 0.9 },
});

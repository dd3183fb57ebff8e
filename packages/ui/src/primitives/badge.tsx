import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { IconComponent } from "../theme/icon";
import { type Tone, useTheme } from "../theme/theme";
import { MAX_FONT_SCALE, RADIUS, SPACE } from "../theme/tokens";
import { AppText } from "./app-text";

type BadgeProps = { label: string; tone?: Tone | "filled"; icon?: IconComponent };

export function Badge({ label, tone = "primary", icon: Icon }: BadgeProps): ReactElement {
  const { colors, toneColors } = useTheme();
  const filledColors = { foreground: colors.textOnFill, background: colors.primary };
  const { foreground, background } = tone === "filled" ? filledColors : toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={13} color={foreground} />}
      <AppText
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={{ color: foreground }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorPair } from "../theme/colors";
import type { IconComponent } from "../theme/icon";
import { type Tone, useTheme } from "../theme/theme";
import { RADIUS } from "../theme/tokens";
import { AppText } from "./app-text";

const ICON_SIZES = { small: 19, medium: 26, large: 44 };

type IconTileProps = {
  icon?: IconComponent;
  /** Up to three characters shown instead of an icon, such as a currency symbol. */
  text?: string;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
  /** Overrides `tone`. */
  colorPair?: ColorPair;
};

export function IconTile({
  icon: Icon,
  text,
  size = "small",
  tone = "primary",
  colorPair,
}: IconTileProps): ReactElement {
  const { toneColors } = useTheme();
  const { foreground, background } = colorPair ?? toneColors[tone];
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor: background }]}>
      {Icon ? (
        <Icon size={ICON_SIZES[size]} weight="duotone" color={foreground} />
      ) : (
        <AppText
          variant="label"
          weight="semibold"
          allowFontScaling={false}
          style={{ color: foreground }}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  small: { width: 34, height: 34, borderRadius: RADIUS.control },
  medium: { width: 48, height: 48, borderRadius: RADIUS.card },
  large: { width: 88, height: 88, borderRadius: RADIUS.sheet },
});

import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { IconButton } from "../primitives/icon-button";
import type { IconComponent } from "../theme/icon";
import { useTheme } from "../theme/theme";
import { RADIUS, SPACE } from "../theme/tokens";
import { useAnnouncement } from "./use-announcement";

const BANNER_TONES = {
  info: { ToneIcon: InfoIcon, textColor: "primaryText", backgroundColor: "primarySubtle" },
  warning: { ToneIcon: WarningIcon, textColor: "warningText", backgroundColor: "warningSubtle" },
  error: { ToneIcon: WarningCircleIcon, textColor: "errorText", backgroundColor: "errorSubtle" },
} as const;

export type BannerTone = keyof typeof BANNER_TONES;

type BannerProps = {
  tone: BannerTone;
  title: string;
  message?: string;
  /** Replaces the tone's icon. */
  icon?: IconComponent;
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  tone,
  title,
  message,
  icon,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const t = useTranslate();
  const { ToneIcon, textColor, backgroundColor } = BANNER_TONES[tone];
  const Icon = icon ?? ToneIcon;
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View style={[styles.banner, { backgroundColor: colors[backgroundColor] }, style]}>
      <Icon size={22} weight={icon ? "duotone" : "fill"} color={colors[textColor]} />
      <View accessible role="alert" style={styles.body}>
        <AppText variant="bodySmall" weight="semibold" color={textColor}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="label" weight="regular" color={textColor}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          iconSize={18}
          color={textColor}
          label={t("common.dismiss")}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACE.rowPadding,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  dismissButton: { margin: -10 },
});

import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { IconButton } from "../primitives/icon-button";
import { ScalePressable } from "../primitives/scale-pressable";
import type { IconComponent } from "../theme/icon";
import { useTheme } from "../theme/theme";
import { RADIUS, SIZE, SPACE } from "../theme/tokens";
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
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  tone,
  title,
  message,
  icon,
  action,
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
      <Icon
        size={22}
        weight={icon ? "duotone" : "fill"}
        color={colors[textColor]}
        style={styles.icon}
      />
      <View style={styles.body}>
        <View accessible role="alert">
          <AppText variant="bodySmall" weight="semibold" color={textColor}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="label" weight="regular" color={textColor}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <ScalePressable onPress={() => action.onPress()} style={styles.actionButton}>
            <AppText
              variant="bodySmall"
              weight="semibold"
              color={textColor}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </ScalePressable>
        )}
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
  icon: { flexShrink: 0 },
  body: { flexGrow: 1, flexShrink: 1 },
  actionButton: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
  actionLabel: { textDecorationLine: "underline" },
  dismissButton: { margin: -10 },
});

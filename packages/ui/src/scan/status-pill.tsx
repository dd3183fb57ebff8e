import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ScalePressable } from "../primitives/scale-pressable";
import { useAnnouncement } from "../states/use-announcement";
import { DARK_COLORS } from "../theme/colors";
import type { IconComponent } from "../theme/icon";
import { useTheme } from "../theme/theme";
import { RADIUS, SIZE, SPACE } from "../theme/tokens";
import { OVERLAY_SURFACE_STYLE } from "./overlay-surface";
import { OverlayText } from "./overlay-text";

type StatusPillProps = {
  /** "primary" and "warning" report an outcome, and are announced to screen readers. */
  tone?: "hint" | "primary" | "warning";
  icon?: IconComponent;
  message: string;
  detail?: string;
  /** With `icon`, `label` is read by screen readers and not displayed. */
  action?: { label: string; icon?: IconComponent; onPress(): void };
};

export function StatusPill({
  tone = "hint",
  icon: Icon,
  message,
  detail,
  action,
}: StatusPillProps): ReactElement {
  const { toneColors } = useTheme();
  const isHint = tone === "hint";
  const surfaceStyle = isHint
    ? OVERLAY_SURFACE_STYLE
    : { backgroundColor: toneColors[tone].background };
  const foreground = isHint ? DARK_COLORS.textOnFill : toneColors[tone].foreground;
  const actionStyle = { color: isHint ? DARK_COLORS.primaryText : foreground };
  const textStyle = { color: foreground };
  const fullText = detail ? `${message}. ${detail}` : message;
  useAnnouncement(isHint ? null : fullText);

  return (
    <View style={[styles.pill, surfaceStyle]}>
      <View
        accessible
        role={isHint ? undefined : "alert"}
        style={[styles.body, isHint && styles.hintBody]}
      >
        {Icon && <Icon size={20} weight="duotone" color={foreground} />}
        <View style={styles.text}>
          <OverlayText style={textStyle}>{message}</OverlayText>
          {detail ? (
            <OverlayText variant="caption" style={textStyle}>
              {detail}
            </OverlayText>
          ) : null}
        </View>
      </View>
      {action && (
        <>
          <View style={[styles.separator, { backgroundColor: foreground }]} />
          <ScalePressable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            {action.icon ? (
              <action.icon size={20} color={foreground} />
            ) : (
              <OverlayText weight="semibold" style={actionStyle}>
                {action.label}
              </OverlayText>
            )}
          </ScalePressable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignSelf: "center",
    maxWidth: "100%",
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.card,
  },
  body: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.rowPadding,
    paddingVertical: SPACE.sm,
  },
  hintBody: { paddingVertical: SPACE.xs },
  text: { flexShrink: 1 },
  separator: { width: 1, marginVertical: SPACE.md, opacity: 0.25 },
  action: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACE.rowPadding,
  },
});

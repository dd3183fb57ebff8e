import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, Pressable, View } from "react-native";
import { createThemedStyles } from "../theme/create-themed-styles";
import type { IconComponent } from "../theme/icon";
import type { Tone } from "../theme/theme";
import { OPACITY, SIZE, SPACE } from "../theme/tokens";
import { useFontScale } from "../theme/use-font-scale";
import { AppText } from "./app-text";
import { IconTile } from "./icon-tile";

const MIN_TEXT_WIDTH = 90;

export type RowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  maxTitleLineCount?: number;
  icon?: IconComponent;
  /** Colours the icon tile; "error" also colours the title. */
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Moves below the text when it would leave the text less than MIN_TEXT_WIDTH. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?(): void;
};

type RowLayoutProps = RowProps & { indicator?: ReactNode };

/** The layout and press feedback that ListRow, SwitchRow, RadioRow and EntryRow share. */
export function RowLayout({
  title,
  subtitle,
  maxTitleLineCount,
  icon,
  tone,
  leading,
  trailing,
  indicator,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: RowLayoutProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const rowStyle = [styles.row, isDisabled && styles.disabled];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.textColumn, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText
            variant="rowTitle"
            color={tone === "error" ? "errorText" : "textPrimary"}
            numberOfLines={maxTitleLineCount}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {indicator}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.rowPadding,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: OPACITY.disabled },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  // With `flexShrink`, Yoga would replace the flex basis with 0, and `body` would never wrap.
  textColumn: { flexGrow: 1, maxWidth: "100%", gap: 1 },
}));

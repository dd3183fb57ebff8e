import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../theme/create-themed-styles";
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from "../theme/tokens";
import { AppText } from "./app-text";
import { ScalePressable } from "./scale-pressable";

type SegmentedControlProps<Value extends string> = {
  /** Names the group for screen readers; not displayed. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="bodySmall"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "textPrimary" : "textSecondary"}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              >
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: "row", borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
  touchTarget: { flex: 1, minHeight: SIZE.touchTarget, padding: SPACE.xs },
  segment: { flexGrow: 1, justifyContent: "center", borderRadius: RADIUS.control },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
}));

import { AppText } from "@berapa/ui/primitives/app-text";
import { ScalePressable } from "@berapa/ui/primitives/scale-pressable";
import { createThemedStyles } from "@berapa/ui/theme/create-themed-styles";
import { RADIUS, SIZE, SPACE } from "@berapa/ui/theme/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";

export type ChoiceOption<Value> = readonly [value: Value, label: string];

type ChoiceRowProps<Value> = {
  title: string;
  subtitle?: string;
  options: readonly ChoiceOption<Value>[];
  /** Without it, the options are buttons instead of a radio group. */
  selectedValue?: Value;
  onSelect(value: Value): void;
};

export function ChoiceRow<Value>({
  title,
  subtitle,
  options,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactNode {
  const styles = useStyles();
  const isRadioGroup = selectedValue !== undefined;

  return (
    <View style={styles.row}>
      <AppText variant="rowTitle">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
      <View role={isRadioGroup ? "radiogroup" : "group"} aria-label={title} style={styles.options}>
        {options.map(([value, label]) => {
          const isSelected = value === selectedValue;
          return (
            <ScalePressable
              key={label}
              role={isRadioGroup ? "radio" : "button"}
              aria-checked={isRadioGroup ? isSelected : undefined}
              onPress={() => onSelect(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText variant="label" color={isSelected ? "primaryText" : "textPrimary"}>
                {label}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: SPACE.sm, padding: SPACE.rowPadding },
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  option: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.primaryText, backgroundColor: colors.primarySubtle },
}));

import { CATEGORIES, type Category } from "@berapa/core/entries/category";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { ScalePressable } from "../primitives/scale-pressable";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { RADIUS, SPACE } from "../theme/tokens";
import { CATEGORY_ICONS } from "./category-tile";

type CategoryPickerProps = {
  selectedCategory: Category | null;
  onSelect(category: Category): void;
};

export function CategoryPicker({ selectedCategory, onSelect }: CategoryPickerProps): ReactElement {
  const styles = useStyles();
  const { categoryColors } = useTheme();
  const t = useTranslate();
  return (
    <View role="radiogroup" aria-label={t("common.category")} style={styles.picker}>
      {CATEGORIES.map((category) => {
        const Icon = CATEGORY_ICONS[category];
        const { foreground, background } = categoryColors[category];
        const isSelected = category === selectedCategory;
        return (
          <ScalePressable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(category)}
            style={styles.option}
          >
            {isSelected && (
              <View
                style={[styles.selection, { borderColor: foreground, backgroundColor: background }]}
              />
            )}
            <Icon size={22} weight="duotone" color={foreground} />
            <AppText
              variant="labelSmall"
              color="textSecondary"
              style={isSelected && { color: foreground }}
            >
              {t(`common.categories.${category}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  // Equal widths while every label fits; a longer label widens its option, and then the row wraps.
  option: {
    flexGrow: 1,
    minWidth: "16%",
    minHeight: 62,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.xxs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selection: { position: "absolute", inset: -1, borderRadius: RADIUS.control, borderWidth: 2 },
}));

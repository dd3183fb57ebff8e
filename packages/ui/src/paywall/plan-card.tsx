import type { PlanId } from "@berapa/core/entitlement/entitlement";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Badge } from "../primitives/badge";
import { ScalePressable } from "../primitives/scale-pressable";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE, RADIUS, SPACE } from "../theme/tokens";

/** The prices are text that the store has localised. */
export type PlanOffer = { id: PlanId; localizedPrice: string; localizedPricePerMonth: string };

type PlanCardProps = {
  plan: PlanOffer;
  savingsPercent: string | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
};

export function PlanCard({
  plan,
  savingsPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useTranslate();
  const { formatPercent } = useFormatters();
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {isSelected ? (
        <CheckCircleIcon size={24} weight="fill" color={colors.primaryText} />
      ) : (
        <CircleIcon size={24} color={colors.controlBorder} />
      )}
      <View style={styles.columns}>
        <View style={styles.description}>
          <View style={styles.nameRow}>
            <AppText variant="rowTitle">{t(`paywall.plans.${plan.id}.name`)}</AppText>
            {savingsPercent !== null && (
              <Badge
                tone="filled"
                label={t("paywall.plans.savings", { percent: formatPercent(savingsPercent) })}
              />
            )}
          </View>
          <AppText variant="caption" color="textSecondary">
            {t(`paywall.plans.${plan.id}.description`, {
              pricePerMonth: plan.localizedPricePerMonth,
            })}
          </AppText>
        </View>
        <View style={styles.price}>
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {plan.localizedPrice}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`paywall.plans.${plan.id}.period`)}
          </AppText>
        </View>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.lg - 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  // The padding offsets the wider border, so that selecting a card moves nothing.
  selectedCard: {
    padding: SPACE.lg - 2,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  columns: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
  description: { maxWidth: "100%", gap: 1 },
  nameRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
  price: { flexGrow: 1, alignItems: "flex-end" },
}));

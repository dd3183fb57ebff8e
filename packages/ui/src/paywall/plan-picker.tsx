import type { PlanId } from "@berapa/core/entitlement/entitlement";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { SPACE } from "../theme/tokens";
import { PlanCard, type PlanOffer } from "./plan-card";

const PLAN_ORDER: PlanId[] = ["yearly", "monthly"];

type PlanPickerProps = {
  plans: PlanOffer[];
  selectedPlanId: PlanId;
  yearlySavingsPercent: string | null;
  /** Disables the plans that are not selected. */
  isSelectionLocked: boolean;
  onSelect(planId: PlanId): void;
};

export function PlanPicker({
  plans,
  selectedPlanId,
  yearlySavingsPercent,
  isSelectionLocked,
  onSelect,
}: PlanPickerProps): ReactElement {
  const t = useTranslate();
  const orderedPlans = PLAN_ORDER.flatMap((planId) => plans.filter((plan) => plan.id === planId));
  return (
    <View role="radiogroup" aria-label={t("paywall.plans.label")} style={styles.list}>
      {orderedPlans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingsPercent={plan.id === "yearly" ? yearlySavingsPercent : null}
          isSelected={plan.id === selectedPlanId}
          isDisabled={isSelectionLocked && plan.id !== selectedPlanId}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.cardGap } });

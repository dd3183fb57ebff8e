import { useIsPro } from "@berapa/client/billing/entitlement-status";
import { calculateYearlySavingsPercent } from "@berapa/client/billing/yearly-savings";
import type { PlanId } from "@berapa/core/entitlement/entitlement";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { BillingBanner } from "@berapa/ui/paywall/billing-banner";
import { PAYWALL_REASONS, PaywallLayout } from "@berapa/ui/paywall/paywall-layout";
import { PlanPicker } from "@berapa/ui/paywall/plan-picker";
import { PlansErrorCard, PlansLoadingCard } from "@berapa/ui/paywall/plan-states";
import { ProUnlockedView } from "@berapa/ui/paywall/pro-unlocked-view";
import { SubscriptionTerms } from "@berapa/ui/paywall/subscription-terms";
import { Button, type ButtonProps } from "@berapa/ui/primitives/button";
import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useBillingRequests } from "./use-billing-requests";
import { usePlans } from "./use-plans";

export function PaywallScreen(): ReactElement {
  const router = useRouter();
  return useIsPro() ? <ProUnlockedView onContinue={router.back} /> : <SubscriptionOffer />;
}

function SubscriptionOffer(): ReactElement {
  const router = useRouter();
  const t = useTranslate();
  const searchParams = useLocalSearchParams<{ reason?: string }>();
  const { plansState, reloadPlans } = usePlans();
  const billing = useBillingRequests();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>("yearly");

  const { status } = plansState;
  const plans = status === "succeeded" ? plansState.value : [];
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];

  function getMainAction(): ButtonProps {
    if (selectedPlan !== undefined) {
      const { id, localizedPrice } = selectedPlan;
      return {
        label: t(`paywall.plans.${id}.subscribe`, { price: localizedPrice }),
        isBusy: billing.pendingRequest === "purchase",
        isDisabled: billing.pendingRequest === "restore",
        onPress: () => billing.requestPurchase(id),
      };
    }
    if (status === "offline" || status === "failed" || status === "timeout") {
      return { label: t("common.retry"), onPress: reloadPlans };
    }
    return { label: t("paywall.continueFree"), variant: "secondary", onPress: router.back };
  }

  function renderPlans(): ReactElement {
    if (status === "loading") {
      return <PlansLoadingCard />;
    }
    if (selectedPlan === undefined) {
      // A store answers with no plans in a country where they are not on sale.
      return <PlansErrorCard notice={status === "succeeded" ? "unavailable" : status} />;
    }
    return (
      <PlanPicker
        plans={plans}
        selectedPlanId={selectedPlan.id}
        yearlySavingsPercent={calculateYearlySavingsPercent(plans)}
        isSelectionLocked={billing.pendingRequest === "purchase"}
        onSelect={setSelectedPlanId}
      />
    );
  }

  return (
    <PaywallLayout
      reason={PAYWALL_REASONS.find((reason) => reason === searchParams.reason) ?? "general"}
      banner={
        billing.notice && (
          <BillingBanner notice={billing.notice} onDismiss={billing.dismissNotice} />
        )
      }
      // No button while loading: one that turned into Subscribe under a finger would mislead.
      action={status !== "loading" && <Button {...getMainAction()} />}
      terms={
        <SubscriptionTerms
          hasPlans={selectedPlan !== undefined}
          isRestoring={billing.pendingRequest === "restore"}
          onRestore={billing.requestRestore}
          onOpenTerms={() => router.navigate("/terms")}
          onOpenPrivacy={() => router.navigate("/privacy")}
        />
      }
      onClose={router.back}
    >
      {renderPlans()}
    </PaywallLayout>
  );
}

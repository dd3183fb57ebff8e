import { useAppStores } from "@berapa/client/app/app-stores";
import {
  manageSubscription,
  purchasePlan,
  restorePurchases,
} from "@berapa/client/billing/billing-actions";
import type { PlanId } from "@berapa/core/entitlement/entitlement";
import type { BillingNotice } from "@berapa/ui/paywall/billing-banner";
import { useState } from "react";

type RequestName = "purchase" | "restore" | "manage";

type BillingRequests = {
  pendingRequest: RequestName | null;
  notice: BillingNotice | null;
  requestPurchase(planId: PlanId): void;
  requestRestore(): void;
  requestManagement(): void;
  dismissNotice(): void;
};

/** Runs one store request at a time, and keeps the outcome of the last one as `notice`. */
export function useBillingRequests(): BillingRequests {
  const stores = useAppStores();
  const [pendingRequest, setPendingRequest] = useState<RequestName | null>(null);
  const [notice, setNotice] = useState<BillingNotice | null>(null);

  async function runRequest(
    requestName: RequestName,
    sendRequest: () => Promise<BillingNotice | null>,
  ): Promise<void> {
    if (pendingRequest !== null) {
      return;
    }
    setPendingRequest(requestName);
    setNotice(null);
    setNotice(await sendRequest());
    setPendingRequest(null);
  }

  async function sendPurchase(planId: PlanId): Promise<BillingNotice | null> {
    const result = await purchasePlan(stores, planId);
    if (result.status !== "succeeded") {
      return result.status;
    }
    return result.value.isPro ? null : "awaitingApproval";
  }

  async function sendRestore(): Promise<BillingNotice | null> {
    const result = await restorePurchases(stores);
    if (result.status === "succeeded") {
      return result.value.isPro ? "restored" : "nothingToRestore";
    }
    return result.status === "cancelled" ? null : result.status;
  }

  async function sendManagement(): Promise<BillingNotice | null> {
    const { status } = await manageSubscription(stores);
    return status === "succeeded" || status === "cancelled" ? null : status;
  }

  return {
    pendingRequest,
    notice,
    requestPurchase: (planId) => runRequest("purchase", () => sendPurchase(planId)),
    requestRestore: () => runRequest("restore", sendRestore),
    requestManagement: () => runRequest("manage", sendManagement),
    dismissNotice: () => setNotice(null),
  };
}

import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type Plan,
} from "@berapa/client/billing/billing";
import type { Clock } from "@berapa/client/device/device-services";
import type { Entitlement, PlanId } from "@berapa/core/entitlement/entitlement";
import { waitForever } from "./wait";

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DURATION_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

const PLANS: Plan[] = [
  { id: "monthly", localizedPrice: "$2.99", localizedPricePerMonth: "$2.99", priceAmount: "2.99" },
  { id: "yearly", localizedPrice: "$19.99", localizedPricePerMonth: "$1.67", priceAmount: "19.99" },
];

/**
 * `cancelled` affects only `purchase`. `failed` and `timeout` affect every method but `getPlans`,
 * so that the Paywall loads. `offline`, `unavailable` and `pending` affect every method.
 */
export type BillingBehavior = "succeeds" | "pending" | BillingErrorCode;

export type Subscription = { planId: PlanId; expiresAt: string };

export type FakeBilling = Billing & {
  setBehavior(behavior: BillingBehavior): void;
  /** Replaces the store's record. The app sees it at its next check, or on restore. */
  setSubscription(subscription: Subscription | null): void;
  getManageCount(): number;
};

/** Returns a subscription that lasts one period from `startTime` and does not renew. */
export function createSubscription(planId: PlanId, startTime: Date): Subscription {
  const expiresAt = new Date(startTime.getTime() + PLAN_DURATION_MS[planId]).toISOString();
  return { planId, expiresAt };
}

function isMethodAffected(errorCode: BillingErrorCode, methodName: keyof Billing): boolean {
  switch (errorCode) {
    case "cancelled":
      return methodName === "purchase";
    case "failed":
    case "timeout":
      return methodName !== "getPlans";
    case "offline":
    case "unavailable":
      return true;
  }
}

export function createFakeBilling(
  clock: Clock,
  onPurchase?: (subscription: Subscription) => void,
): FakeBilling {
  let currentBehavior: BillingBehavior = "succeeds";
  let currentSubscription: Subscription | null = null;
  let manageCount = 0;

  async function simulateRequest(methodName: keyof Billing): Promise<void> {
    if (currentBehavior === "pending") {
      return waitForever();
    }
    if (currentBehavior !== "succeeds" && isMethodAffected(currentBehavior, methodName)) {
      throw new BillingError(currentBehavior);
    }
  }

  function getCurrentEntitlement(): Entitlement {
    const currentTime = clock.getCurrentTime();
    const checkedAt = currentTime.toISOString();
    if (currentSubscription === null || new Date(currentSubscription.expiresAt) <= currentTime) {
      return { isPro: false, plan: null, expiresAt: null, checkedAt };
    }
    const { planId, expiresAt } = currentSubscription;
    return { isPro: true, plan: planId, expiresAt, checkedAt };
  }

  return {
    async getPlans() {
      await simulateRequest("getPlans");
      return PLANS;
    },
    async purchase(planId) {
      await simulateRequest("purchase");
      currentSubscription = createSubscription(planId, clock.getCurrentTime());
      onPurchase?.(currentSubscription);
      return getCurrentEntitlement();
    },
    async restore() {
      await simulateRequest("restore");
      return getCurrentEntitlement();
    },
    async getEntitlement() {
      await simulateRequest("getEntitlement");
      return getCurrentEntitlement();
    },
    async manage() {
      await simulateRequest("manage");
      manageCount += 1;
    },
    setBehavior(behavior) {
      currentBehavior = behavior;
    },
    setSubscription(subscription) {
      currentSubscription = subscription;
    },
    getManageCount: () => manageCount,
  };
}

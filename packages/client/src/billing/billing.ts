import type { Entitlement, PlanId } from "@berapa/core/entitlement/entitlement";

export type Plan = {
  id: PlanId;
  /** The full price per period, as the store localises it. */
  localizedPrice: string;
  localizedPricePerMonth: string;
  /** The full price as a decimal string, for comparing plans. */
  priceAmount: string;
};

export type BillingErrorCode = "cancelled" | "failed" | "timeout" | "offline" | "unavailable";

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
    this.name = "BillingError";
    this.code = code;
  }
}

/** Every method rejects with a `BillingError`. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's subscription management page. */
  manage(): Promise<void>;
};

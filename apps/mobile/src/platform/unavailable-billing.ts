import { type Billing, BillingError } from "@berapa/client/billing/billing";

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError("unavailable"));
}

/** The app includes no store SDK. docs/releasing.md describes how to connect one. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  manage: rejectAsUnavailable,
};

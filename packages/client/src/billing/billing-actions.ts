import type { Entitlement, PlanId } from "@berapa/core/entitlement/entitlement";
import type { AppStores } from "../app/app-stores";
import { logError } from "../diagnostics/log-error";
import { applyTimeout, TimeoutError } from "../time/timeout";
import { BillingError, type BillingErrorCode, type Plan } from "./billing";

/** For requests that need no user input. A purchase takes as long as the user does. */
const REQUEST_TIMEOUT_MS = 20_000;

export type BillingResult<Value> =
  { status: "succeeded"; value: Value } | { status: BillingErrorCode };

function getErrorCode(error: unknown): BillingErrorCode {
  if (error instanceof BillingError) {
    return error.code;
  }
  return error instanceof TimeoutError ? "timeout" : "failed";
}

async function runBillingRequest<Value>(request: Promise<Value>): Promise<BillingResult<Value>> {
  try {
    return { status: "succeeded", value: await request };
  } catch (error) {
    const status = getErrorCode(error);
    if (status === "failed" || status === "timeout") {
      logError("Billing request failed", error);
    }
    return { status };
  }
}

async function updateEntitlement(
  stores: AppStores,
  request: Promise<Entitlement>,
): Promise<BillingResult<Entitlement>> {
  const result = await runBillingRequest(request);
  if (result.status === "succeeded") {
    stores.entitlement.setState({ value: result.value });
  }
  return result;
}

export function loadPlans({ services }: AppStores): Promise<BillingResult<Plan[]>> {
  return runBillingRequest(applyTimeout(services.billing.getPlans(), REQUEST_TIMEOUT_MS));
}

export function purchasePlan(
  stores: AppStores,
  planId: PlanId,
): Promise<BillingResult<Entitlement>> {
  return updateEntitlement(stores, stores.services.billing.purchase(planId));
}

/** Succeeds with `isPro` false when there is nothing to restore. */
export function restorePurchases(stores: AppStores): Promise<BillingResult<Entitlement>> {
  return updateEntitlement(stores, stores.services.billing.restore());
}

export function manageSubscription({ services }: AppStores): Promise<BillingResult<void>> {
  return runBillingRequest(services.billing.manage());
}

/** A failed check leaves the cached entitlement in place. */
export async function refreshEntitlement({ entitlement, services }: AppStores): Promise<void> {
  const stateBeforeRequest = entitlement.getState();
  const result = await runBillingRequest(
    applyTimeout(services.billing.getEntitlement(), REQUEST_TIMEOUT_MS),
  );
  // A purchase that completed during the request is newer than this result.
  if (result.status === "succeeded" && entitlement.getState() === stateBeforeRequest) {
    entitlement.setState({ value: result.value });
  }
}

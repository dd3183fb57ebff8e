import { useAppStores } from "@berapa/client/app/app-stores";
import type { Plan } from "@berapa/client/billing/billing";
import { type BillingResult, loadPlans } from "@berapa/client/billing/billing-actions";
import { useEffect, useState } from "react";

type PlansState = BillingResult<Plan[]> | { status: "loading" };

/** Loads the plans on mount, on `reloadPlans`, and when an offline phone reconnects. */
export function usePlans(): { plansState: PlansState; reloadPlans(): void } {
  const stores = useAppStores();
  const [plansState, setPlansState] = useState<PlansState>({ status: "loading" });
  const { status } = plansState;

  useEffect(() => {
    if (status === "loading") {
      void loadPlans(stores).then(setPlansState);
    }
  }, [stores, status]);

  useEffect(
    () =>
      stores.services.connectivity.subscribe((isOnline) => {
        if (isOnline && status === "offline") {
          setPlansState({ status: "loading" });
        }
      }),
    [stores, status],
  );

  return { plansState, reloadPlans: () => setPlansState({ status: "loading" }) };
}

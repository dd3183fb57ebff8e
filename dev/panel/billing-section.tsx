import { ListGroup } from "@berapa/ui/primitives/list-group";
import { SectionHeader } from "@berapa/ui/primitives/section-header";
import { SwitchRow } from "@berapa/ui/primitives/switch-row";
import type { ReactNode } from "react";
import { createSubscription } from "../fakes/fake-billing";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { SettingRow } from "./setting-row";

export function BillingSection(): ReactNode {
  const { subscription, clockOffsetMs } = useDevSettings();

  function handleProChange(isPro: boolean): void {
    const startTime = new Date(Date.now() + clockOffsetMs);
    void updateDevSettings({
      subscription: isPro ? createSubscription("monthly", startTime) : null,
    });
  }

  return (
    <>
      <SectionHeader title="Billing" />
      <ListGroup>
        <SwitchRow
          title="Pro subscription"
          subtitle={
            subscription ? `Expires on ${subscription.expiresAt.slice(0, 10)}` : "Lasts 30 days"
          }
          isOn={subscription !== null}
          onChange={handleProChange}
        />
        <SettingRow
          title="Store request"
          settingKey="billingBehavior"
          options={[
            ["succeeds", "Succeeds"],
            ["cancelled", "Cancelled"],
            ["failed", "Fails"],
            ["timeout", "Times out"],
            ["offline", "Offline"],
            ["unavailable", "Unavailable"],
            ["pending", "Never answers"],
          ]}
        />
      </ListGroup>
    </>
  );
}

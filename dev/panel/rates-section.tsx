import { ListGroup } from "@berapa/ui/primitives/list-group";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { SectionHeader } from "@berapa/ui/primitives/section-header";
import { SwitchRow } from "@berapa/ui/primitives/switch-row";
import type { ReactNode } from "react";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { restartWithoutRates } from "./data-actions";
import { SettingRow } from "./setting-row";

export function RatesSection(): ReactNode {
  const { isOnline, usesBundledRates } = useDevSettings();

  return (
    <>
      <SectionHeader title="Network and rates" />
      <ListGroup>
        <SwitchRow
          title="Offline"
          subtitle="Affects rates and billing"
          isOn={!isOnline}
          onChange={(isOffline) => updateDevSettings({ isOnline: !isOffline })}
        />
        <SwitchRow
          title="Use the bundled rates"
          subtitle="As a release build without a rates URL does"
          isOn={usesBundledRates}
          onChange={(isOn) => restartWithoutRates({ usesBundledRates: isOn })}
        />
        {!usesBundledRates && (
          <SettingRow
            title="Rate request"
            settingKey="rateSourceBehavior"
            options={[
              ["fixed", "Fixed rates"],
              ["slow", "Slow"],
              ["failing", "Fails"],
              ["refusing", "Refused"],
              ["pending", "Never answers"],
            ]}
          />
        )}
        <ListRow
          title="Remove the rates"
          subtitle="Restarts offline with no cached rates"
          onPress={() => restartWithoutRates({ isOnline: false, usesBundledRates: false })}
        />
      </ListGroup>
    </>
  );
}

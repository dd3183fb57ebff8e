import type { ReactNode } from "react";
import type { DevSettings } from "../settings/dev-settings";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { type ChoiceOption, ChoiceRow } from "./choice-row";

type SettingRowProps<Key extends keyof DevSettings> = {
  title: string;
  settingKey: Key;
  options: readonly ChoiceOption<DevSettings[Key]>[];
};

export function SettingRow<Key extends keyof DevSettings>({
  settingKey,
  ...rowProps
}: SettingRowProps<Key>): ReactNode {
  const selectedValue = useDevSettings((settings) => settings[settingKey]);

  function handleSelect(value: DevSettings[Key]): void {
    void updateDevSettings({ [settingKey]: value });
  }

  return <ChoiceRow {...rowProps} selectedValue={selectedValue} onSelect={handleSelect} />;
}

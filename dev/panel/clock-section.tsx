import { ListGroup } from "@berapa/ui/primitives/list-group";
import { SectionHeader } from "@berapa/ui/primitives/section-header";
import type { ReactNode } from "react";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { ChoiceRow } from "./choice-row";
import { SettingRow } from "./setting-row";

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

export function ClockSection(): ReactNode {
  const { clockOffsetMs, timeZone } = useDevSettings();
  const formattedTime = new Intl.DateTimeFormat("en-GB", {
    dateStyle: "full",
    timeStyle: "short",
    timeZone: timeZone ?? undefined,
  }).format(Date.now() + clockOffsetMs);

  return (
    <>
      <SectionHeader title="Clock" />
      <ListGroup>
        <ChoiceRow
          title={formattedTime}
          options={[
            [clockOffsetMs - DAY_MS, "−1 day"],
            [clockOffsetMs + HOUR_MS, "+1 hour"],
            [clockOffsetMs + DAY_MS, "+1 day"],
            [clockOffsetMs + 7 * DAY_MS, "+1 week"],
            [0, "Real time"],
          ]}
          onSelect={(offsetMs) => updateDevSettings({ clockOffsetMs: offsetMs })}
        />
        <SettingRow
          title="Time zone"
          settingKey="timeZone"
          options={[
            [null, "Device"],
            ["Asia/Makassar", "Bali"],
            ["Asia/Bangkok", "Bangkok"],
            ["Europe/Istanbul", "Istanbul"],
          ]}
        />
      </ListGroup>
    </>
  );
}

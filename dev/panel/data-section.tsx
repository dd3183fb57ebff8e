import { ListGroup } from "@berapa/ui/primitives/list-group";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { SectionHeader } from "@berapa/ui/primitives/section-header";
import type { ReactNode } from "react";
import { resetApp, restartWithSampleJournal } from "./data-actions";
import { SettingRow } from "./setting-row";

export function DataSection(): ReactNode {
  return (
    <>
      <SectionHeader title="Data" />
      <ListGroup>
        <ListRow
          title="Seed six weeks of entries"
          subtitle="Replaces the journal with a sample trip"
          onPress={restartWithSampleJournal}
        />
        <SettingRow
          title="Storage"
          settingKey="storageBehavior"
          options={[
            ["succeeds", "Succeeds"],
            ["readFails", "Reads fail"],
            ["writeFails", "Writes fail"],
          ]}
        />
        <ListRow
          title="Reset to first launch"
          subtitle="Erases the app’s data and these settings"
          tone="error"
          onPress={resetApp}
        />
      </ListGroup>
    </>
  );
}

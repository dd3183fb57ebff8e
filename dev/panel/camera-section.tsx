import { ListGroup } from "@berapa/ui/primitives/list-group";
import { SectionHeader } from "@berapa/ui/primitives/section-header";
import type { ReactNode } from "react";
import { selectSampleTag } from "../camera/select-still-image";
import { SAMPLE_TAGS } from "../sample-tags/sample-tags";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { ChoiceRow } from "./choice-row";
import { PhotoControls, type PhotoPickerProps } from "./photo-controls";
import { SettingRow } from "./setting-row";

export function CameraSection({ pickPhoto }: PhotoPickerProps): ReactNode {
  const cameraSource = useDevSettings((settings) => settings.cameraSource);
  const selectedTag = useDevSettings(selectSampleTag);

  return (
    <>
      <SectionHeader title="Camera" />
      <ListGroup>
        <SettingRow
          title="Source"
          settingKey="cameraSource"
          options={[
            ["sampleTag", "Sample tag"],
            ["photo", "Photo"],
            ["device", "Real camera"],
          ]}
        />
        {cameraSource === "sampleTag" && (
          <ChoiceRow
            title="Sample tag"
            subtitle={`Meant to be scanned with ${selectedTag.sourceCurrency} as the source currency`}
            options={SAMPLE_TAGS.map(({ id, label }) => [id, label] as const)}
            selectedValue={selectedTag.id}
            onSelect={(sampleTagId) => updateDevSettings({ sampleTagId })}
          />
        )}
        {cameraSource === "photo" && <PhotoControls pickPhoto={pickPhoto} />}
        <SettingRow
          title="Permission"
          settingKey="cameraPermission"
          options={[
            ["granted", "Granted"],
            ["denied", "Denied"],
            ["undetermined", "Not asked"],
          ]}
        />
        <SettingRow
          title="Answer to the permission prompt"
          settingKey="cameraPromptResponse"
          options={[
            ["granted", "Allow"],
            ["denied", "Don’t allow"],
          ]}
        />
        <SettingRow
          title="Camera start"
          settingKey="cameraBehavior"
          options={[
            ["ready", "Succeeds"],
            ["starting", "Never finishes"],
            ["unavailable", "Fails"],
            ["throwing", "Render error"],
          ]}
        />
        <SettingRow
          title="Recognition"
          settingKey="recognizerBehavior"
          options={[
            ["succeeds", "Succeeds"],
            ["failing", "Fails"],
            ["pending", "Times out"],
            ["unavailable", "Unavailable"],
          ]}
        />
      </ListGroup>
    </>
  );
}

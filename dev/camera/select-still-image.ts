import { Asset } from "expo-asset";
import { SAMPLE_TAGS, type SampleTag } from "../sample-tags/sample-tags";
import type { DevSettings } from "../settings/dev-settings";
import { FRAMING_BOX_CENTER, type StillImage } from "./still-image";

const SAMPLE_TAG_SIZE = { width: 780, height: 1688 };

export function selectSampleTag({ sampleTagId }: DevSettings): SampleTag {
  return SAMPLE_TAGS.find((sampleTag) => sampleTag.id === sampleTagId) ?? SAMPLE_TAGS[0];
}

/** Returns the sample tag until a photo is chosen. */
export function selectStillImage(settings: DevSettings): StillImage {
  if (settings.cameraSource === "photo" && settings.photo !== null) {
    return settings.photo;
  }
  const { uri } = Asset.fromModule(selectSampleTag(settings).image);
  return { ...SAMPLE_TAG_SIZE, uri, focusPoint: FRAMING_BOX_CENTER, scale: 1 };
}

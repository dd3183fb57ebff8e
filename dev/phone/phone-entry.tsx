import { cropPicture } from "@berapa/mobile/platform/camera/crop-picture";
import { createDeviceServices } from "@berapa/mobile/platform/device-services";
import { registerApp } from "@berapa/mobile/register-app";
import { registerDevMenuItems } from "expo-dev-client";
import { File } from "expo-file-system";
import { DevShell } from "../panel/dev-shell";
import { createDevServices } from "../services/create-dev-services";
import { updateDevSettings } from "../settings/dev-settings-store";
import { pickPhoto } from "./pick-photo";

/** A sample tag is a URL of the dev server; a chosen photo is a local file. */
async function readImageBytes(imageUri: string): Promise<Uint8Array> {
  const source = imageUri.startsWith("file:") ? new File(imageUri) : await fetch(imageUri);
  return new Uint8Array(await source.arrayBuffer());
}

const services = createDevServices({
  ...createDeviceServices(),
  async cropImage(imageUri, getCrop) {
    return cropPicture(await readImageBytes(imageUri), getCrop);
  },
});

void registerDevMenuItems([
  {
    name: "Developer panel",
    callback: () => updateDevSettings({ isPanelOpen: true }),
    shouldCollapse: true,
  },
]);

registerApp(services, ({ children }) => <DevShell pickPhoto={pickPhoto}>{children}</DevShell>);

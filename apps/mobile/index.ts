import { createDeviceServices } from "./src/platform/device-services";
import { registerApp } from "./src/register-app";

registerApp(createDeviceServices());

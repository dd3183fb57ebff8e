import { useEffect, useState } from "react";
import { useAppServices } from "../app/app-services";
import type { DeviceLocale } from "./device-services";

/** Read again on foreground, because Android changes the locale without restarting the app. */
export function useDeviceLocale(): DeviceLocale {
  const { deviceInfo, lifecycle } = useAppServices();
  const [locale, setLocale] = useState(deviceInfo.getLocale);
  useEffect(
    () => lifecycle.subscribe(() => setLocale(deviceInfo.getLocale())),
    [deviceInfo, lifecycle],
  );
  return locale;
}

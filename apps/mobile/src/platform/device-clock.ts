import type { Clock } from "@berapa/client/device/device-services";
import { getCalendars } from "expo-localization";

export const deviceClock: Clock = {
  getCurrentTime: () => new Date(),
  // Asked of the system on every call, because the time zone changes while the app runs.
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};

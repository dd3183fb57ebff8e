import { createLocalTimestamp, type LocalTimestamp } from "@berapa/core/calendar/local-timestamp";
import { useStore } from "zustand";
import { type AppStores, useAppStores } from "../app/app-stores";
import type { Clock } from "../device/device-services";

export type CurrentTime = LocalTimestamp & { timeZone: string };

export function readCurrentTime(clock: Clock): CurrentTime {
  const timeZone = clock.getTimeZone();
  return { ...createLocalTimestamp(clock.getCurrentTime(), timeZone), timeZone };
}

/** Reads the clock and publishes the result, so that an action and the screens agree on today. */
export function syncCurrentTime(stores: AppStores): CurrentTime {
  const currentTime = readCurrentTime(stores.services.clock);
  stores.time.setState(currentTime);
  return currentTime;
}

/** Today's local date, `YYYY-MM-DD`. */
export function useToday(): string {
  return useStore(useAppStores().time, (time) => time.localDate);
}

/** The current instant, updated every minute. */
export function useCurrentInstant(): string {
  return useStore(useAppStores().time, (time) => time.instant);
}

import { STORAGE_KEYS } from "@berapa/client/storage/storage-keys";
import { deviceClock } from "@berapa/mobile/platform/device-clock";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { createFakeClock } from "../fakes/fake-clock";
import { createTripEntries } from "../seed/trip-entries";
import { eraseAppState, writeAppState } from "../seed/write-app-state";
import { DEFAULT_DEV_SETTINGS, type DevSettings } from "../settings/dev-settings";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";

const SAMPLE_LIMITS = { dailyLimit: "50", weeklyLimit: "300", monthlyLimit: "1200" };

// The app reads its storage only at launch, so each of these actions ends with a restart.

export async function restartWithoutRates(changes: Partial<DevSettings> = {}): Promise<void> {
  await updateDevSettings(changes);
  await AsyncStorage.removeItem(STORAGE_KEYS.rateSet);
  await reloadAppAsync();
}

export async function restartWithSampleJournal(): Promise<void> {
  const { clockOffsetMs, timeZone } = useDevSettings.getState();
  const clock = createFakeClock(deviceClock);
  clock.setOffset(clockOffsetMs);
  clock.setTimeZone(timeZone);
  await writeAppState(
    { storage: AsyncStorage, clock },
    { settings: SAMPLE_LIMITS, entries: createTripEntries() },
  );
  // The seed's rates cover six currencies. Without them, the app fetches the full set.
  await restartWithoutRates();
}

export async function resetApp(): Promise<void> {
  await updateDevSettings(DEFAULT_DEV_SETTINGS);
  await eraseAppState(AsyncStorage);
  await reloadAppAsync();
}

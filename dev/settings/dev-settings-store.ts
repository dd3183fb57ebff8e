import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { DEFAULT_DEV_SETTINGS, DEV_SETTINGS_KEY, type DevSettings } from "./dev-settings";

export const useDevSettings = create<DevSettings>()(
  persist(() => DEFAULT_DEV_SETTINGS, {
    name: DEV_SETTINGS_KEY,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export async function loadDevSettings(): Promise<void> {
  await useDevSettings.persist.rehydrate();
}

/** Resolves when `changes` are stored. */
export async function updateDevSettings(changes: Partial<DevSettings>): Promise<void> {
  await useDevSettings.setState(changes);
}

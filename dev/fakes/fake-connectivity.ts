import type { Connectivity } from "@berapa/client/device/device-services";
import { createStore } from "zustand/vanilla";

export type FakeConnectivity = Connectivity & { setOnline(isOnline: boolean): void };

/** Starts online. */
export function createFakeConnectivity(): FakeConnectivity {
  const isOnlineStore = createStore<boolean>(() => true);

  return {
    checkIsOnline: async () => isOnlineStore.getState(),
    subscribe: (listener) => isOnlineStore.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => isOnlineStore.setState(isOnline),
  };
}

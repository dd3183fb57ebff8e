import type { AppLifecycle } from "@berapa/client/device/device-services";
import { createStore } from "zustand/vanilla";

export type FakeLifecycle = AppLifecycle & {
  setForeground(isInForeground: boolean): void;
  /** Moves to the background and back at once: the app rereads the clock and the entitlement. */
  resumeApp(): void;
};

/** Starts in the foreground. */
export function createFakeLifecycle(): FakeLifecycle {
  const foregroundStore = createStore<boolean>(() => true);

  return {
    isInForeground: foregroundStore.getState,
    subscribe: (listener) =>
      foregroundStore.subscribe((isInForeground) => listener(isInForeground)),
    setForeground: (isInForeground) => foregroundStore.setState(isInForeground),
    resumeApp() {
      foregroundStore.setState(false);
      foregroundStore.setState(true);
    },
  };
}

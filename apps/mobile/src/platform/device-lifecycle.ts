import type { AppLifecycle } from "@berapa/client/device/device-services";
import { AppState } from "react-native";

/** iOS is "inactive", and still visible, under a system prompt or Control Center. */
export const deviceLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== "background",
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "inactive") {
        listener(status === "active");
      }
    });
    return () => subscription.remove();
  },
};

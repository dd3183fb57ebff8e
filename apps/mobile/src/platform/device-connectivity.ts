import type { Connectivity } from "@berapa/client/device/device-services";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

/** An unknown state counts as online, so that the request itself decides. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createDeviceConnectivity(): Connectivity {
  // By default, netinfo polls a Google host to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    checkIsOnline: async () => isOnline(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}

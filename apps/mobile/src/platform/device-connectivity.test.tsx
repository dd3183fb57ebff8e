import NetInfo from "@react-native-community/netinfo";
import { createDeviceConnectivity } from "./device-connectivity";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

it("disables reachability polling", () => {
  createDeviceConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])("maps isConnected %s to isOnline %s", async (isConnected, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValueOnce({ isConnected, isInternetReachable: false });

  expect(await createDeviceConnectivity().checkIsOnline()).toBe(expected);
});

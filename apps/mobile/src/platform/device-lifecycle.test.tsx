import { AppState } from "react-native";
import { deviceLifecycle } from "./device-lifecycle";

it.each([
  ["active", [[true]]],
  ["background", [[false]]],
  ["inactive", []],
])("maps the app state %s to the listener calls %j", (status, expectedCalls) => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleChange(status);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

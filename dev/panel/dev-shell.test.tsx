import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import { updateDevSettings, useDevSettings } from "../settings/dev-settings-store";
import { DevShell } from "./dev-shell";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

async function renderShell(isPanelOpen) {
  await updateDevSettings({ isPanelOpen });
  render(
    <DevShell pickPhoto={jest.fn()}>
      <Text>App content</Text>
    </DevShell>,
  );
  await screen.findByText("App content");
}

it("shows only the app while the panel is closed", async () => {
  await renderShell(false);

  expect(screen.queryByText("Developer panel")).toBeNull();
});

it("moves the clock from the open panel", async () => {
  await renderShell(true);

  await userEvent.press(await screen.findByRole("radio", { name: "Data" }));
  await userEvent.press(screen.getByRole("button", { name: "+1 hour" }));

  expect(useDevSettings.getState().clockOffsetMs).toBe(3_600_000);
});

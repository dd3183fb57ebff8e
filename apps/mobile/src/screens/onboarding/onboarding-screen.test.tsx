import { renderApp } from "@berapa/test/support/render-app";
import { pressButtons } from "@berapa/test/support/screen-actions";
import { expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";

function renderFirstLaunch({ promptResponse = "granted", regionCode = "US", timeZone } = {}) {
  return renderApp({
    isFirstLaunch: true,
    timeZone,
    beforeLaunch({ camera, deviceInfo }) {
      camera.setPermission("undetermined");
      camera.setPromptResponse(promptResponse);
      deviceInfo.setLocale({ regionCode });
    },
  });
}

it("defaults both currencies to that of the device region", async () => {
  await renderFirstLaunch({ regionCode: "DE" });

  expect(screen.getAllByRole("button", { name: "Euro · EUR" })).toHaveLength(2);
});

it("offers the currency of the time zone as the source currency", async () => {
  const { user } = await renderFirstLaunch({ timeZone: "Europe/Istanbul" });

  await pressButtons(user, "Use TRY", "Continue", "Continue");

  expect(await screen.findByRole("button", { name: /^TRY to USD/ })).toBeOnTheScreen();
});

it("saves the selected home currency", async () => {
  const { user } = await renderFirstLaunch();

  await pressButtons(user, "Your home currency");
  await user.press(screen.getAllByRole("radio", { name: "Euro" })[0]);
  await pressButtons(user, "Continue", "Continue");

  expect(await screen.findByRole("button", { name: /^USD to EUR/ })).toBeOnTheScreen();
});

it("explains on-device reading before it asks for the camera", async () => {
  const { user, services } = await renderFirstLaunch();

  await pressButtons(user, "Continue");

  expect(screen.getByText("Photos are never sent anywhere")).toBeOnTheScreen();
  expect(await services.camera.getPermission()).toBe("undetermined");
});

it("keeps the selected currencies after going back", async () => {
  const { user } = await renderFirstLaunch({ timeZone: "Asia/Bangkok" });

  await pressButtons(user, "Use THB", "Continue", "Back");

  expect(screen.getByRole("button", { name: "Thai baht · THB" })).toBeOnTheScreen();
});

it("leads to Scan when the camera is refused", async () => {
  const { user } = await renderFirstLaunch({ promptResponse: "denied" });

  await pressButtons(user, "Continue", "Continue");

  expect(await screen.findByRole("heading", { name: "Camera access is off" })).toBeOnTheScreen();
});

it("is not shown again after a restart", async () => {
  const { user, restartApp } = await renderFirstLaunch();
  await pressButtons(user, "Continue", "Continue");

  await restartApp("/onboarding");

  expect(await screen.findByRole("button", { name: "Scan price" })).toBeOnTheScreen();
});

import { waitForDuration } from "@berapa/dev/fakes/wait";
import { advanceTimers, renderApp } from "@berapa/test/support/render-app";
import { pressButtons, scanPrice } from "@berapa/test/support/screen-actions";
import { describe, expect, it, jest } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

describe("the camera", () => {
  it("stops on another tab", async () => {
    const { user, services } = await renderApp();
    expect(services.camera.getPreviewProps()).not.toBeNull();

    await user.press(screen.getByRole("tab", { name: "Total" }));

    expect(services.camera.getPreviewProps()).toBeNull();
  });

  it("stops in the background", async () => {
    const { services } = await renderApp();
    await act(async () => services.lifecycle.setForeground(false));
    expect(services.camera.getPreviewProps()).toBeNull();
  });

  it("starts again in the foreground", async () => {
    const { services } = await renderApp();
    await act(async () => services.lifecycle.setForeground(false));

    await act(async () => services.lifecycle.setForeground(true));
    expect(screen.getByRole("button", { name: "Scan price" })).toBeEnabled();
  });

  it("disables the shutter while it starts", async () => {
    await renderApp({ beforeLaunch: ({ camera }) => camera.setBehavior("starting") });

    expect(screen.getByRole("button", { name: "Scan price" })).toBeDisabled();
  });

  it("loads the models while it starts", async () => {
    const { services } = await renderApp({
      beforeLaunch({ camera, textRecognizer }) {
        camera.setBehavior("starting");
        jest.spyOn(textRecognizer, "loadModels");
      },
    });

    expect(services.textRecognizer.loadModels).toHaveBeenCalledTimes(1);
  });

  it("switches the torch on", async () => {
    const { user, services } = await renderApp();

    await user.press(screen.getByRole("switch", { name: "Torch" }));

    expect(services.camera.getPreviewProps().isTorchOn).toBe(true);
  });

  it("returns from the background with the torch off", async () => {
    const { user, services } = await renderApp();
    await user.press(screen.getByRole("switch", { name: "Torch" }));

    await act(async () => services.lifecycle.setForeground(false));
    await act(async () => services.lifecycle.setForeground(true));

    expect(screen.getByRole("switch", { name: "Torch" })).not.toBeChecked();
  });

  it.each([
    [["Zoom in"], 0.5],
    [["Zoom in", "Zoom in", "Reset zoom"], 0],
  ])("zooms with the buttons %j to %d", async (buttonNames, expected) => {
    const { user, services } = await renderApp();

    await pressButtons(user, ...buttonNames);

    expect(services.camera.getPreviewProps().zoom).toBe(expected);
  });

  it("zooms with a pinch", async () => {
    const { services } = await renderApp();

    await act(async () =>
      fireGestureHandler(getByGestureTestId("zoom-pinch"), [{ scale: 1 }, { scale: 2 }]),
    );

    expect(services.camera.getPreviewProps().zoom).toBe(0.5);
  });

  it("starts once the user allows it", async () => {
    const { user } = await renderApp({
      beforeLaunch: ({ camera }) => camera.setPermission("undetermined"),
    });

    await pressButtons(user, "Allow camera");

    expect(await screen.findByText("Fit one price in the frame")).toBeOnTheScreen();
  });

  it("starts after the permission is granted in the system settings", async () => {
    const { services } = await renderApp({
      beforeLaunch: ({ camera }) => camera.setPermission("denied"),
    });

    await act(async () => services.lifecycle.setForeground(false));
    services.camera.setPermission("granted");
    await act(async () => services.lifecycle.setForeground(true));

    expect(await screen.findByText("Fit one price in the frame")).toBeOnTheScreen();
  });

  it.each([
    ["camera", "The camera didn’t start", "ready"],
    ["textRecognizer", "The price reader didn’t start", "succeeds"],
  ])("starts on retry after %s was unavailable", async (serviceName, title, workingBehavior) => {
    const { user, services } = await renderApp({
      beforeLaunch: (fakes) => fakes[serviceName].setBehavior("unavailable"),
    });
    await screen.findByRole("heading", { name: title });

    services[serviceName].setBehavior(workingBehavior);
    await pressButtons(user, "Try again");

    expect(await screen.findByText("Fit one price in the frame")).toBeOnTheScreen();
  });
});

describe("a rejected scan", () => {
  it.each([
    ["There are several prices in the frame.", ["Rp 15.000", "Rp 25.000"]],
    ["Part of the price is outside the frame.", [{ text: "Rp 15.000", defect: "cutOff" }]],
    ["The picture is blurred. Hold still.", [{ text: "Rp 15.000", defect: "blurred" }]],
  ])("names its cause: %s", async (expected, lines) => {
    const { user } = await renderApp({ lines });

    await pressButtons(user, "Scan price");

    expect(await screen.findByRole("alert", { name: expected })).toBeOnTheScreen();
  });

  it("is reported after 5 s without a result", async () => {
    const { user, services } = await renderApp();
    services.textRecognizer.setBehavior("pending");
    await pressButtons(user, "Scan price");
    expect(screen.getByRole("button", { name: "Scan price" })).toBeBusy();

    await advanceTimers(5000);

    expect(screen.getByText("Couldn't read a price clearly — try closer")).toBeOnTheScreen();
  });

  it("is replaced by the hint after 6 s", async () => {
    const { user } = await renderApp({ lines: ["Promo"] });
    await pressButtons(user, "Scan price");
    await screen.findByRole("alert");

    await advanceTimers(6000);

    expect(screen.getByText("Fit one price in the frame")).toBeOnTheScreen();
  });
});

describe("the quota", () => {
  it("does not count a scan that finishes after the user left", async () => {
    const { user, services } = await renderApp();
    const { captureFrame } = services.camera;
    services.camera.captureFrame = () => waitForDuration(2000).then(captureFrame);
    await pressButtons(user, "Scan price");

    await user.press(screen.getByRole("tab", { name: "Total" }));
    await advanceTimers(2000);
    await user.press(screen.getByRole("tab", { name: "Scan" }));

    expect(screen.getByText("5 of 5 scans left")).toBeOnTheScreen();
  });

  it("survives a restart", async () => {
    const { user, restartApp } = await renderApp();
    await scanPrice(user);

    await restartApp();

    expect(screen.getByText("4 of 5 scans left")).toBeOnTheScreen();
  });

  it("does not apply to Pro", async () => {
    const { user } = await renderApp({ isPro: true, usedScanCount: 5 });

    await pressButtons(user, "Scan price", "Discard");

    expect(screen.getByText("Unlimited scans")).toBeOnTheScreen();
  });
});

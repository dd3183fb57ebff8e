import { createFixedRateSet } from "@berapa/dev/fakes/fake-rate-source";
import { expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { pressButtons, scanPrice } from "../support/screen-actions";

it("check 1: a first scan of Rp 15.000 is converted and leaves 4 scans", async () => {
  const { user } = await renderApp({
    isFirstLaunch: true,
    timeZone: "Asia/Jakarta",
    lines: ["Rp 15.000"],
  });
  await pressButtons(user, "Use IDR", "Continue", "Continue");

  const result = await scanPrice(user);

  expect(result.getByText("IDR 15,000")).toBeOnTheScreen();
  expect(result.getByText("0.94 USD")).toBeOnTheScreen();
  await pressButtons(user, "Discard");
  expect(screen.getByText("4 of 5 scans left")).toBeOnTheScreen();
});

it("check 2: 15rb is read as 15,000 IDR", async () => {
  const { user } = await renderApp({ lines: ["15rb"] });

  const result = await scanPrice(user);

  expect(result.getByText("IDR 15,000")).toBeOnTheScreen();
});

it("check 3: 1.299,90 TL is read as 1,299.90 TRY", async () => {
  const { user } = await renderApp({ settings: { sourceCurrency: "TRY" }, lines: ["1.299,90 TL"] });

  const result = await scanPrice(user);

  expect(result.getByText("TRY 1,299.90")).toBeOnTheScreen();
});

it("check 4: a blurred tag is rejected and not counted", async () => {
  const { user } = await renderApp({ lines: [{ text: "Rp 15.000", defect: "blurred" }] });

  await pressButtons(user, "Scan price");

  expect(await screen.findByText("Couldn't read a price clearly — try closer")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Result")).toBeNull();
  expect(screen.getByText("5 of 5 scans left")).toBeOnTheScreen();
});

it("check 5: the shutter opens the Paywall after 5 scans, until the next local day", async () => {
  const { user, services } = await renderApp({ usedScanCount: 5, timeZone: "Asia/Jakarta" });

  await pressButtons(user, "Scan price");
  expect(await screen.findByRole("heading", { name: "Berapa Pro" })).toBeOnTheScreen();

  await pressButtons(user, "Close");
  services.clock.setTime("2027-01-10T00:00:00+07:00");
  await act(async () => services.lifecycle.resumeApp());
  expect(await screen.findByText("5 of 5 scans left")).toBeOnTheScreen();
});

it("check 6: 120.- in THB is converted offline with the cached rates and their date", async () => {
  const { user } = await renderApp({
    settings: { sourceCurrency: "THB" },
    rateSet: createFixedRateSet("2027-01-08T06:00:00.000Z"),
    lines: ["120.-"],
    beforeLaunch: ({ connectivity }) => connectivity.setOnline(false),
  });

  const result = await scanPrice(user);

  expect(result.getByText("3.75 USD")).toBeOnTheScreen();
  expect(result.getByText("1 USD = 32.00 THB · 8 Jan 2027")).toBeOnTheScreen();
});

it("check 7: adding 10.00 to 45.00 shows 55.00 and a red banner for a limit of 50.00", async () => {
  const { user } = await renderApp({
    settings: { sourceCurrency: "USD", dailyLimit: "50" },
    entries: [{ sourceAmount: "45" }],
    lines: ["$10.00"],
  });

  await pressButtons(user, "Scan price", "Add to total");

  expect(await screen.findByText("55.00 USD")).toBeOnTheScreen();
  expect(screen.getByText("Daily limit exceeded")).toHaveStyle({ color: "#b3261e" });
});

it("check 10: a denied camera permission offers the system settings", async () => {
  const { user, services } = await renderApp({
    beforeLaunch: ({ camera }) => camera.setPermission("denied"),
  });

  await pressButtons(user, "Open settings");

  expect(screen.getByRole("heading", { name: "Camera access is off" })).toBeOnTheScreen();
  expect(services.camera.getOpenSettingsCount()).toBe(1);
});

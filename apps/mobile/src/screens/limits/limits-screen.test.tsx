import { renderApp } from "@berapa/test/support/render-app";
import { cancelFailedSave, pressButtons } from "@berapa/test/support/screen-actions";
import { screen } from "@testing-library/react-native";

const url = "/limits";
const settings = { dailyLimit: "50" };

it("keeps a typed daily limit after a restart", async () => {
  const { user, restartApp } = await renderApp({ url });

  await pressButtons(user, "Set a daily limit", "7", "Decimal separator", "5", "Save");
  await restartApp("/settings");

  expect(await screen.findByText("7.50 USD a day")).toBeOnTheScreen();
});

it("shows today’s spending against the daily limit", async () => {
  await renderApp({ url, settings, entries: [{ sourceAmount: "672000" }] });

  expect(await screen.findByText("42.00 of 50.00")).toBeOnTheScreen();
});

it("shows the limit in the source currency", async () => {
  await renderApp({ url, settings });

  expect(await screen.findByText("About 800,000 IDR")).toBeOnTheScreen();
});

it("treats an empty value as no limit", async () => {
  const { user } = await renderApp({ url, settings });

  await pressButtons(user, "Change daily limit", "Delete last digit", "Delete last digit", "Save");

  expect(await screen.findByRole("button", { name: "Set a daily limit" })).toBeOnTheScreen();
});

it("restores a removed limit with Undo", async () => {
  const { user } = await renderApp({ url, settings });

  await pressButtons(user, "Change daily limit", "Remove", "Undo");

  expect(await screen.findByText("0.00 of 50.00")).toBeOnTheScreen();
});

it("keeps the typed limit in its sheet when the write fails", async () => {
  const { user, services } = await renderApp({ url });
  services.storage.setWriteFailure(true);

  await pressButtons(user, "Set a daily limit", "7", "Save");
  await cancelFailedSave(user);

  expect(screen.getByText("7 USD")).toBeOnTheScreen();
});

it("opens the Paywall from the weekly limit of a free user", async () => {
  const { user } = await renderApp({ url });

  await pressButtons(user, "Weekly limit");

  expect(await screen.findByText("Set limits for the week and the month")).toBeOnTheScreen();
});

it("lets a Pro user set a monthly limit", async () => {
  const { user } = await renderApp({ url, isPro: true });

  await pressButtons(user, "Monthly limit", "9", "Save");

  expect(await screen.findByText("0.00 of 9.00")).toBeOnTheScreen();
});

it("shows a weekly limit as kept but off without Pro", async () => {
  await renderApp({ url, settings: { weeklyLimit: "300" } });

  expect(await screen.findByText("Kept, but off without Pro")).toBeOnTheScreen();
});

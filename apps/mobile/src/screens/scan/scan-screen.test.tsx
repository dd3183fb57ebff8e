import { renderApp } from "@berapa/test/support/render-app";
import { pressButtons } from "@berapa/test/support/screen-actions";
import { describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";

describe("a typed price", () => {
  const ADD_PRICE_BUTTON_NAMES = ["3", "2", "000", "Continue", "Add to total"];

  it("is converted while typing", async () => {
    const { user } = await renderApp({ settings: { homeCurrency: "EUR" } });

    await pressButtons(user, "Type a price", "4", "0", "000");

    expect(screen.getByText("2.00 EUR · 2.50 USD")).toBeOnTheScreen();
  });

  it("does not use a scan", async () => {
    const { user } = await renderApp();

    await pressButtons(user, "Type a price", ...ADD_PRICE_BUTTON_NAMES);

    expect(await screen.findByText("5 of 5 scans left")).toBeOnTheScreen();
  });

  it("can be added with no scans left", async () => {
    const { user } = await renderApp({ usedScanCount: 5 });

    await pressButtons(user, "Type a price", ...ADD_PRICE_BUTTON_NAMES);

    expect(await screen.findByText("Added 2.00 USD")).toBeOnTheScreen();
  });

  it("can be added without the camera", async () => {
    const { user } = await renderApp({
      beforeLaunch: ({ camera }) => camera.setPermission("denied"),
    });

    await pressButtons(user, "Type a price instead", ...ADD_PRICE_BUTTON_NAMES);

    expect(await screen.findByText("Today 2.00 USD · 5 of 5 scans left")).toBeOnTheScreen();
  });

  it("can be in another currency than the source currency", async () => {
    const { user } = await renderApp({ settings: { recentCurrencies: ["THB"] } });
    await pressButtons(user, "Type a price", "6", "4", "Change currency, IDR");

    await user.press(screen.getAllByRole("radio", { name: "Thai baht" })[0]);
    await pressButtons(user, "Continue", "Add to total");

    expect(await screen.findByText("Added 2.00 USD")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^IDR to USD/ })).toBeOnTheScreen();
  });
});

describe("today's total", () => {
  it("survives a restart", async () => {
    const { user, restartApp } = await renderApp();
    await pressButtons(user, "Scan price", "Add to total");

    await restartApp();

    expect(screen.getByText("0.94 USD")).toBeOnTheScreen();
  });

  it("drops when an added entry is undone", async () => {
    const { user } = await renderApp();

    await pressButtons(user, "Scan price", "Add to total", "Undo");

    expect(await screen.findByText("0.00 USD")).toBeOnTheScreen();
  });

  it("is in the source currency, not zero, while nothing is converted", async () => {
    await renderApp({
      rateSet: null,
      entries: [{ sourceAmount: "15000" }],
      beforeLaunch: ({ connectivity }) => connectivity.setOnline(false),
    });

    expect(screen.getByText("15,000 IDR")).toBeOnTheScreen();
  });

  it("shows a warning from 80% of the daily limit", async () => {
    await renderApp({ settings: { dailyLimit: "50" }, entries: [{ sourceAmount: "640000" }] });

    expect(screen.getByRole("alert", { name: "Close to your daily limit" })).toBeOnTheScreen();
    expect(screen.getByText("10.00 left of 50.00")).toBeOnTheScreen();
  });
});

describe("the currency picker", () => {
  async function searchCurrencies(user, query) {
    await pressButtons(user, /^IDR to USD/);
    await user.paste(screen.getByRole("searchbox"), query);
  }

  it("changes the source currency to one found by its country", async () => {
    const { user } = await renderApp();
    await searchCurrencies(user, " turkiye ");

    await user.press(screen.getByRole("radio", { name: "Turkish lira" }));

    expect(await screen.findByRole("button", { name: /^TRY to USD/ })).toBeOnTheScreen();
  });

  it.each([
    ["THB", "THB · 32.00 per USD"],
    ["EUR", "EUR · worth 1.25 USD"],
  ])("shows the rate of %s as %j", async (query, expected) => {
    const { user } = await renderApp();

    await searchCurrencies(user, query);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("says when nothing matches", async () => {
    const { user } = await renderApp();

    await searchCurrencies(user, "doubloon");

    expect(screen.getByRole("heading", { name: "No currency found" })).toBeOnTheScreen();
  });
});

describe("after a change of time zone", () => {
  const TIME_ZONE_CHANGE_STATE = { lastTimeZone: "Asia/Makassar", timeZone: "Asia/Bangkok" };

  it("switches the source currency only when the offer is accepted", async () => {
    const { user } = await renderApp(TIME_ZONE_CHANGE_STATE);
    expect(screen.getByRole("button", { name: /^IDR to USD/ })).toBeOnTheScreen();

    await pressButtons(user, "Use THB");

    expect(await screen.findByRole("button", { name: /^THB to USD/ })).toBeOnTheScreen();
  });

  it("does not repeat a dismissed offer", async () => {
    const { user, restartApp } = await renderApp(TIME_ZONE_CHANGE_STATE);

    await pressButtons(user, "Dismiss");
    await restartApp();

    expect(screen.queryByText("In Thailand?")).toBeNull();
  });
});

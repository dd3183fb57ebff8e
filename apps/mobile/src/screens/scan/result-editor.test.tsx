import { advanceTimers, renderApp } from "@berapa/test/support/render-app";
import { findResult, pressButtons, scanPrice } from "@berapa/test/support/screen-actions";
import { STALE_RATE_SET } from "@berapa/test/support/seed-values";
import { loadEntries, loadTestStores } from "@berapa/test/support/test-stores";
import { describe, expect, it } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

const CUSTOM_RATES = { IDR: { paidCurrency: "USD", paidAmount: "100", receivedAmount: "1750000" } };

function setOffline({ connectivity }) {
  connectivity.setOnline(false);
}

async function renderResult(options) {
  const app = await renderApp(options);
  return { ...app, result: await scanPrice(app.user) };
}

async function loadStoredEntries(services) {
  return loadEntries(await loadTestStores(services));
}

describe("the conversion", () => {
  it.each([
    [{ homeCurrency: "EUR" }, ["0.75 EUR", "0.94 USD"]],
    [{ homeCurrency: "EUR", showUsd: false }, ["0.75 EUR"]],
    [{ homeCurrency: "USD" }, ["0.94 USD"]],
  ])("with the settings %j shows only %j", async (settings, expectedTexts) => {
    const { result } = await renderResult({ settings });

    expect(result.getAllByText(/^[\d.]+ [A-Z]{3}$/)).toHaveLength(expectedTexts.length);
    for (const text of expectedTexts) {
      expect(result.getByText(text)).toBeOnTheScreen();
    }
  });

  it("is announced to screen readers", async () => {
    await renderResult();
    await advanceTimers(250);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      "15,000\u00a0IDR = 0.94\u00a0USD",
      { queue: true },
    );
  });

  it("has no rate line in the home currency", async () => {
    const { result } = await renderResult({ settings: { homeCurrency: "IDR" } });

    expect(result.queryByText(/=/)).toBeNull();
  });

  it("marks a stale rate with its age", async () => {
    const { result } = await renderResult({ rateSet: STALE_RATE_SET, beforeLaunch: setOffline });

    expect(result.getByText("5 days old")).toBeOnTheScreen();
  });

  it("marks a custom rate as the user's", async () => {
    const { result } = await renderResult({
      settings: { customRates: CUSTOM_RATES },
      lines: ["Rp 35.000"],
    });

    expect(result.getByText("2.00 USD")).toBeOnTheScreen();
    expect(result.getByText("Your rate")).toBeOnTheScreen();
  });

  it("does not mark a custom rate as stale", async () => {
    const { result } = await renderResult({
      settings: { customRates: CUSTOM_RATES },
      rateSet: STALE_RATE_SET,
      beforeLaunch: setOffline,
    });

    expect(result.queryByText("5 days old")).toBeNull();
  });

  it("includes and names the card fee", async () => {
    const { result } = await renderResult({ settings: { cardFeePercent: "2.5" }, lines: ["฿120"] });

    expect(result.getByText("3.84 USD")).toBeOnTheScreen();
    expect(result.getByText("Includes 2.5% card fee")).toBeOnTheScreen();
  });

  it("shows only the source amount without rates", async () => {
    const { result } = await renderResult({ rateSet: null, beforeLaunch: setOffline });

    expect(result.getByText("Rates unavailable — connect once")).toBeOnTheScreen();
    expect(result.queryByText(/USD/)).toBeNull();
  });

  it.each([
    ["5", "Leaves 4.06 USD of today’s limit"],
    ["0.5", "Puts you 0.44 USD over today’s limit"],
  ])("is compared with a daily limit of %s", async (dailyLimit, expected) => {
    const { result } = await renderResult({ settings: { dailyLimit } });

    expect(result.getByText(expected)).toBeOnTheScreen();
  });
});

describe("adding", () => {
  it("saves the quantity and the category", async () => {
    const { user, services, result } = await renderResult();

    await user.press(result.getByRole("radio", { name: "Food" }));
    await pressButtons(user, "Increase Quantity", "Add to total");

    expect(await loadStoredEntries(services)).toMatchObject([
      { quantity: 2, category: "food", homeAmount: "1.88" },
    ]);
  });

  it("marks an edited amount", async () => {
    const { user, services } = await renderResult();

    await pressButtons(user, "Edit price", "0", "Done", "Add to total");

    expect(await loadStoredEntries(services)).toMatchObject([
      { sourceAmount: "150000", rawText: "Rp 15.000", edited: true },
    ]);
  });

  it.each([
    [["Add to total"], "85"],
    [["Use 85,000", "Add to total"], "85000"],
  ])("saves a bare 85 IDR after %j as %s", async (buttonNames, expected) => {
    const { user, services } = await renderResult({ lines: ["85"] });

    await pressButtons(user, ...buttonNames);

    expect(await loadStoredEntries(services)).toMatchObject([{ sourceAmount: expected }]);
  });

  it("saves one entry for a double tap", async () => {
    const { services, result } = await renderResult();
    const addButton = result.getByRole("button", { name: "Add to total" });

    await act(async () => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });

    expect(await loadStoredEntries(services)).toHaveLength(1);
  });

  it("saves nothing on Discard", async () => {
    const { user, services } = await renderResult();

    await pressButtons(user, "Discard");

    expect(await loadStoredEntries(services)).toEqual([]);
  });

  it("converts an entry saved without rates when they arrive", async () => {
    const { user, services } = await renderResult({ rateSet: null, beforeLaunch: setOffline });
    await pressButtons(user, "Add to total");
    await screen.findByText("1 entry not converted");

    await act(async () => services.connectivity.setOnline(true));

    expect(await screen.findByText("0.94 USD")).toBeOnTheScreen();
  });

  it("keeps the Result open when a failed save is cancelled", async () => {
    const { user, services } = await renderResult();
    services.storage.setWriteFailure(true);

    await pressButtons(user, "Add to total", "Cancel");

    expect((await findResult()).getByText("Not added. Try again.")).toBeOnTheScreen();
  });

  it("adds the entry when a failed save is retried", async () => {
    const { user, services } = await renderResult();
    services.storage.setWriteFailure(true);
    await pressButtons(user, "Add to total");

    services.storage.setWriteFailure(false);
    await pressButtons(user, "Try again");

    expect(await screen.findByText("Added 0.94 USD")).toBeOnTheScreen();
  });

  it.each([
    ["50", "entryAdded"],
    ["0.5", "limitCrossed"],
  ])("with a daily limit of %s plays %s", async (dailyLimit, expected) => {
    const { user, services } = await renderResult({ settings: { dailyLimit } });

    await pressButtons(user, "Add to total");

    expect(services.haptics.playedEvents).toEqual(["shutter", expected]);
  });
});

import { renderApp } from "@berapa/test/support/render-app";
import { cancelFailedSave, pressButtons, scanPrice } from "@berapa/test/support/screen-actions";
import { screen, waitFor } from "@testing-library/react-native";

const url = "/rates";

describe("Refresh rates", () => {
  it("shows the new market rate", async () => {
    const { user, services } = await renderApp({ url });
    services.rateSource.setRates({ IDR: 21_000, USD: 1.25 });

    await pressButtons(user, "Refresh rates");

    expect(await screen.findByText("1 USD = 16,800 IDR")).toBeOnTheScreen();
  });

  it.each([
    ["Rates updated", ({ rateSource }) => rateSource.setRates({ IDR: 21_000, USD: 1.25 })],
    ["You have the newest rates", () => {}],
    ["You are offline", ({ connectivity }) => connectivity.setOnline(false)],
    ["Couldn’t refresh the rates", ({ rateSource }) => rateSource.setBehavior("failing")],
    [
      "New rates arrive with app updates",
      ({ rateSource }) => Object.assign(rateSource, { isRemote: false }),
    ],
  ])("reports: %s", async (expectedTitle, beforeLaunch) => {
    const { user } = await renderApp({ url, beforeLaunch });

    await pressButtons(user, "Refresh rates");

    expect(await screen.findByRole("alert", { name: expectedTitle })).toBeOnTheScreen();
  });

  it("is busy while the request is pending", async () => {
    const { user, services } = await renderApp({ url });
    services.rateSource.setBehavior("pending");

    await pressButtons(user, "Refresh rates");

    await waitFor(() => expect(screen.getByRole("button", { name: "Refresh rates" })).toBeBusy());
  });
});

describe("custom rate", () => {
  const settings = {
    customRates: { IDR: { paidCurrency: "USD", paidAmount: "100", receivedAmount: "1750000" } },
  };

  it("converts a scanned price at the typed rate", async () => {
    const { user } = await renderApp({ url, lines: ["Rp 35.000"] });

    await pressButtons(
      user,
      "Add your own rate",
      ..."100",
      "Next",
      ..."1750",
      "000",
      "Save",
      "Back",
    );
    const result = await scanPrice(user);

    expect(result.getByText("2.00 USD")).toBeOnTheScreen();
  });

  it("compares a stored rate with the market", async () => {
    await renderApp({ url, settings });

    expect(await screen.findByText("9.4% better than the market")).toBeOnTheScreen();
  });

  it("warns about a missed digit", async () => {
    const { user } = await renderApp({ url, settings });

    await pressButtons(user, "1 USD = 17,500 IDR", "Delete last digit");

    expect(screen.getByText("Far from the market rate. Check both amounts.")).toBeOnTheScreen();
  });

  it("changes the currency paid", async () => {
    const { user } = await renderApp({ url, settings });
    await pressButtons(user, "1 USD = 17,500 IDR", "Currency you paid, USD");

    await user.press(await screen.findByRole("radio", { name: /^Euro/ }));
    await pressButtons(user, "Save");

    expect(await screen.findByRole("button", { name: "1 EUR = 17,500 IDR" })).toBeOnTheScreen();
  });

  it("refuses a rate for the home currency", async () => {
    const { user } = await renderApp({ url, settings: { sourceCurrency: "USD" } });

    await pressButtons(user, "Add your own rate", "1", "Next", "2");

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("returns to the market rate after Remove", async () => {
    const { user } = await renderApp({ url, settings, lines: ["Rp 32.000"] });

    await pressButtons(user, "1 USD = 17,500 IDR", "Remove", "Back");
    const result = await scanPrice(user);

    expect(result.getByText("2.00 USD")).toBeOnTheScreen();
  });

  it("restores a removed rate with Undo", async () => {
    const { user } = await renderApp({ url, settings });

    await pressButtons(user, "1 USD = 17,500 IDR", "Remove", "Undo");

    expect(await screen.findByRole("button", { name: "1 USD = 17,500 IDR" })).toBeOnTheScreen();
  });

  it("keeps the typed amounts when the write fails", async () => {
    const { user, services } = await renderApp({ url, settings });
    services.storage.setWriteFailure(true);

    await pressButtons(user, "1 USD = 17,500 IDR", "Delete last digit", "5", "Save");
    await cancelFailedSave(user);

    expect(screen.getByRole("radio", { name: "I paid 105 USD" })).toBeOnTheScreen();
  });
});

it("adds the card fee to a scanned price", async () => {
  const { user } = await renderApp({ url, lines: ["120 THB"] });

  await pressButtons(user, "Card fee", "2", "Decimal separator", "5", "Save", "Back");
  const result = await scanPrice(user);

  expect(result.getByText("3.84 USD")).toBeOnTheScreen();
});

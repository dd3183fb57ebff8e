import { createSubscription } from "@berapa/dev/fakes/fake-billing";
import { waitForever } from "@berapa/dev/fakes/wait";
import { renderApp } from "@berapa/test/support/render-app";
import { cancelFailedSave, pressButtons } from "@berapa/test/support/screen-actions";
import { STALE_RATE_SET } from "@berapa/test/support/seed-values";
import { screen } from "@testing-library/react-native";

const url = "/settings";

describe("home currency", () => {
  async function selectHomeCurrency(currencyName) {
    const app = await renderApp({
      url,
      settings: { dailyLimit: "100", recentCurrencies: ["THB", "VND"] },
      entries: [{ sourceAmount: "160000" }],
    });
    await pressButtons(app.user, "Home currency");
    await app.user.press(await screen.findByRole("radio", { name: currencyName }));
    return app;
  }

  it("shows what a limit becomes before the change", async () => {
    await selectHomeCurrency(/Thai baht/);

    expect(await screen.findByText("3,200.00 THB")).toBeOnTheScreen();
  });

  it("warns that a limit is removed when there is no rate", async () => {
    await selectHomeCurrency(/Vietnamese dong/);

    expect(await screen.findByText("Will be removed")).toBeOnTheScreen();
  });

  it("converts entries and limits once confirmed", async () => {
    const { user } = await selectHomeCurrency(/Thai baht/);

    await pressButtons(user, "Change currency", "Limits");

    expect(await screen.findByText("320.00 of 3,200.00")).toBeOnTheScreen();
  });

  it("changes nothing when cancelled", async () => {
    const { user } = await selectHomeCurrency(/Thai baht/);

    await pressButtons(user, "Cancel");

    expect(await screen.findByText("100.00 USD a day")).toBeOnTheScreen();
  });

  it("shows progress until the change is stored", async () => {
    const { user, services } = await selectHomeCurrency(/Thai baht/);
    services.storage.setItem = waitForever;

    await pressButtons(user, "Change currency");

    expect(
      await screen.findByRole("progressbar", { name: "Recalculating your entries" }),
    ).toBeOnTheScreen();
  });

  it("returns to the confirmation when the write fails", async () => {
    const { user, services } = await selectHomeCurrency(/Thai baht/);
    services.storage.setWriteFailure(true);

    await pressButtons(user, "Change currency");
    await cancelFailedSave(user);

    expect(screen.getByRole("heading", { name: "Change to THB?" })).toBeOnTheScreen();
  });
});

describe("subscription", () => {
  it("reports a restored subscription", async () => {
    const { user, services } = await renderApp({ url });
    services.billing.setSubscription(createSubscription("yearly", services.clock.getCurrentTime()));

    await pressButtons(user, "Restore purchases");

    expect(await screen.findByText("Pro is restored")).toBeOnTheScreen();
  });

  it.each([
    ["Restore purchases", "succeeds", "No subscription found"],
    ["Restore purchases", "offline", "You are offline"],
    ["Manage subscription", "unavailable", "The store isn’t available"],
  ])("answers %s with store behavior %s", async (rowName, behavior, expectedTitle) => {
    const { user, services } = await renderApp({ url });
    services.billing.setBehavior(behavior);

    await pressButtons(user, rowName);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it("opens the store’s subscription page", async () => {
    const { user, services } = await renderApp({ url, isPro: true });

    await pressButtons(user, "Manage subscription");

    expect(services.billing.getManageCount()).toBe(1);
  });

  it("asks for a connection during the grace period", async () => {
    const expiresAt = "2027-01-08T00:00:00.000Z";
    await renderApp({
      url,
      entitlement: { isPro: true, plan: "monthly", expiresAt, checkedAt: expiresAt },
      beforeLaunch: ({ billing }) => billing.setBehavior("offline"),
    });

    expect(await screen.findByText("Monthly · connect to confirm the renewal")).toBeOnTheScreen();
  });
});

describe("diagnostics", () => {
  async function recordBillingError() {
    const app = await renderApp({ url });
    app.services.billing.setBehavior("failed");
    await pressButtons(app.user, "Restore purchases", "Close");
    await screen.findByText("1 error recorded");
    return app;
  }

  it("shares the recorded errors", async () => {
    const { user, services } = await recordBillingError();

    await pressButtons(user, "Share the error log");

    expect(services.files.sharedFiles[0].text).toContain("Billing request failed");
  });

  it("erases the log on opt-out", async () => {
    const { user } = await recordBillingError();

    await user.press(screen.getByRole("switch", { name: "Diagnostics", checked: true }));
    await user.press(screen.getByRole("switch", { name: "Diagnostics", checked: false }));

    expect(await screen.findByText("No errors recorded")).toBeOnTheScreen();
  });
});

it("keeps Show US dollars off after a restart", async () => {
  const { user, restartApp } = await renderApp({ url });

  await user.press(await screen.findByRole("switch", { name: "Show US dollars" }));
  await restartApp(url);

  expect(await screen.findByRole("switch", { name: "Show US dollars" })).not.toBeChecked();
});

it("marks stale rates with their age", async () => {
  await renderApp({
    url,
    rateSet: STALE_RATE_SET,
    beforeLaunch: ({ connectivity }) => connectivity.setOnline(false),
  });

  expect(await screen.findByText("5 days old")).toBeOnTheScreen();
});

it("applies a language at once", async () => {
  const { user } = await renderApp({ url });
  await pressButtons(user, "Language and appearance");

  await user.press(await screen.findByRole("radio", { name: "Türkçe" }));

  expect(await screen.findByRole("heading", { name: "Dil ve görünüm" })).toBeOnTheScreen();
});

it("applies the dark appearance at once", async () => {
  const { user } = await renderApp({ url: "/language" });

  await user.press(await screen.findByRole("radio", { name: "Dark" }));

  expect(screen.getByText("Dark")).toHaveStyle({ color: "#f1ede4" });
});

it("shows the licence text of an open-source notice", async () => {
  const { user } = await renderApp({ url });

  await pressButtons(user, "Open-source notices", "IBM Plex");

  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
});

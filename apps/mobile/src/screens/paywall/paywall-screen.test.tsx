import { createSubscription } from "@berapa/dev/fakes/fake-billing";
import { advanceTimers, renderApp } from "@berapa/test/support/render-app";
import { pressButtons } from "@berapa/test/support/screen-actions";
import { act, screen } from "@testing-library/react-native";

const SUBSCRIBE_YEARLY = "Subscribe for $19.99 a year";

function renderPaywall(behavior = "succeeds") {
  return renderApp({
    url: "/paywall",
    beforeLaunch: ({ billing }) => billing.setBehavior(behavior),
  });
}

it.each([
  ["quota", "You have used today’s 5 free scans"],
  ["history", "Open the days older than a week"],
  ["unknown", "Every scan, every day, every total"],
])("explains the reason %s", async (reason, expectedText) => {
  await renderApp({ url: `/paywall?reason=${reason}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("preselects the yearly plan, with its saving", async () => {
  await renderPaywall();

  expect(await screen.findByRole("radio", { name: "Save 44%" })).toBeChecked();
});

it("buys the selected plan", async () => {
  const { user } = await renderApp({ url: "/settings" });
  await pressButtons(user, "Berapa Pro");

  await user.press(await screen.findByRole("radio", { name: "Monthly" }));
  await pressButtons(user, "Subscribe for $2.99 a month", "Continue");

  expect(await screen.findByText("Monthly · paid until 8 Feb 2027")).toBeOnTheScreen();
});

it("starts one purchase for two presses", async () => {
  const { user, services } = await renderPaywall();
  const purchase = jest.spyOn(services.billing, "purchase");
  services.billing.setBehavior("pending");

  await pressButtons(user, SUBSCRIBE_YEARLY, SUBSCRIBE_YEARLY);

  expect(purchase).toHaveBeenCalledTimes(1);
});

it.each([
  ["cancelled", "Purchase cancelled"],
  ["failed", "The store reported a problem"],
  ["timeout", "The store didn’t answer in time"],
  ["offline", "You are offline"],
])("stays on the offer with a message after a %s purchase", async (behavior, expectedTitle) => {
  const { user, services } = await renderPaywall();
  services.billing.setBehavior(behavior);

  await pressButtons(user, SUBSCRIBE_YEARLY);

  expect(await screen.findByRole("alert", { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: SUBSCRIBE_YEARLY })).not.toBeBusy();
});

it("reports a purchase that grants no entitlement yet as waiting", async () => {
  const { user, services } = await renderPaywall();
  services.billing.purchase = services.billing.getEntitlement;

  await pressButtons(user, SUBSCRIBE_YEARLY);

  expect(await screen.findByText("Waiting for the payment")).toBeOnTheScreen();
});

it("unlocks Pro from Restore purchases", async () => {
  const { user, services } = await renderPaywall();
  services.billing.setSubscription(createSubscription("yearly", services.clock.getCurrentTime()));

  await pressButtons(user, "Restore purchases");

  expect(await screen.findByRole("heading", { name: "You have Berapa Pro" })).toBeOnTheScreen();
});

it("leads back to the app when the store is unavailable", async () => {
  const { user, getPathname } = await renderPaywall("unavailable");

  await pressButtons(user, "Continue without Pro");

  expect(getPathname()).toBe("/");
});

it("offers a retry when the plans time out", async () => {
  const { user, services } = await renderPaywall("pending");
  await advanceTimers(20_000);
  services.billing.setBehavior("succeeds");

  await pressButtons(user, "Try again");

  expect(await screen.findByRole("button", { name: SUBSCRIBE_YEARLY })).toBeOnTheScreen();
});

it("loads the plans when an offline phone reconnects", async () => {
  const { services } = await renderPaywall("offline");
  await act(async () => services.connectivity.setOnline(false));
  services.billing.setBehavior("succeeds");

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByRole("button", { name: SUBSCRIBE_YEARLY })).toBeOnTheScreen();
});

it.each([
  ["Terms", "Cancelling and refunds"],
  ["Privacy", "Photos"],
])("opens %s", async (linkName, expectedHeading) => {
  const { user } = await renderPaywall();

  await pressButtons(user, linkName);

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

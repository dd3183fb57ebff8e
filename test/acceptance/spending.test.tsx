import { expect, it } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { pressButtons } from "../support/screen-actions";
import { THREE_ENTRIES } from "../support/seed-values";

it("check 8: swipe-deleting one of 3 entries lowers the count and totals, also in the Journal", async () => {
  const { user } = await renderApp({ url: "/total", entries: THREE_ENTRIES });

  // jest has no layout to drag across; test/browser/spending.spec.ts performs the gesture.
  fireEvent(screen.getByRole("button", { name: "Sarong" }), "swipeableOpenStartDrag");
  await pressButtons(user, "Delete");

  expect(await screen.findByText("Started 9:05 AM · 2 entries")).toBeOnTheScreen();
  expect(screen.getByText("8.00 USD")).toBeOnTheScreen();
  expect(screen.getByText("128,000 IDR")).toBeOnTheScreen();
  await user.press(screen.getByRole("tab", { name: "Journal" }));
  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(screen.getByText("8.00 USD")).toBeOnTheScreen();
  expect(screen.queryByText("Sarong")).not.toBeOnTheScreen();
});

it("check 9: a day 10 days old is locked until Pro is purchased", async () => {
  const entries = THREE_ENTRIES.map((entry) => ({ ...entry, daysAgo: 10 }));
  const { user } = await renderApp({ url: "/journal", entries });
  const lockedRow = await screen.findByRole("button", { name: "3 entries, kept on this phone" });
  expect(screen.queryByText("Sarong")).not.toBeOnTheScreen();

  await user.press(lockedRow);
  await pressButtons(user, /^Subscribe/, "Continue");

  expect(await screen.findByRole("button", { name: "Sarong" })).toBeOnTheScreen();
  expect(screen.getByText("18.00 USD")).toBeOnTheScreen();
});

it("check 11: a weekly limit appears as a line over the week's daily bars", async () => {
  const { user } = await renderApp({ url: "/limits", isPro: true, entries: THREE_ENTRIES });

  await pressButtons(user, "Weekly limit", "3", "5", "0", "Save", "Back");
  await user.press(await screen.findByRole("tab", { name: "Summaries" }));

  expect(await screen.findByText("Limit · 50.00 a day")).toBeOnTheScreen();
  expect(screen.getAllByTestId("chart-bar")).toHaveLength(7);
  expect(screen.getByTestId("chart-limit-line")).toBeOnTheScreen();
});

import { renderApp } from "@berapa/test/support/render-app";
import { performAccessibilityAction, pressButtons } from "@berapa/test/support/screen-actions";
import { THREE_ENTRIES } from "@berapa/test/support/seed-values";
import { describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";

// 5.00 USD on Saturday 2 January, 6.00 USD on Friday 8 January and 18.00 USD today.
const entries = [
  { sourceAmount: "80000", daysAgo: 7 },
  { sourceAmount: "96000", daysAgo: 1, category: "food" },
  ...THREE_ENTRIES,
];

function renderSummaries(options = {}) {
  return renderApp({ url: "/summaries", isPro: true, entries, ...options });
}

function getChart() {
  return screen.getByRole("adjustable", { name: "Daily spending" });
}

describe("periods", () => {
  it("opens on the current week", async () => {
    await renderSummaries();

    expect(screen.getByRole("heading", { name: "4 – 10 January" })).toBeOnTheScreen();
    expect(screen.getByText("24.00 USD")).toBeOnTheScreen();
  });

  it("switches to the current month", async () => {
    const { user } = await renderSummaries();

    await user.press(screen.getByRole("radio", { name: "Month" }));

    expect(screen.getByRole("heading", { name: "January 2027" })).toBeOnTheScreen();
    expect(screen.getByText("29.00 USD")).toBeOnTheScreen();
  });

  it("goes to the previous week", async () => {
    const { user } = await renderSummaries();

    await pressButtons(user, "Previous week");

    expect(screen.getByRole("heading", { name: "28 Dec – 3 Jan" })).toBeOnTheScreen();
    expect(screen.getByText("5.00 USD")).toBeOnTheScreen();
  });

  it("has no week after the current one", async () => {
    const { user } = await renderSummaries();

    await pressButtons(user, "Previous week", "Next week");

    expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
  });

  it("has no week before the oldest month with entries", async () => {
    const { user } = await renderSummaries();

    await pressButtons(user, "Previous week");

    expect(screen.getByRole("button", { name: "Previous week" })).toBeDisabled();
  });

  it("says when a period has no entries", async () => {
    await renderSummaries({ entries: [] });

    expect(screen.getByText("No entries in this week")).toBeOnTheScreen();
  });
});

describe("figures", () => {
  it.each([
    [null, "4.00 a day"],
    ["70", "46.00 left of 70.00 · 4.00 a day"],
    ["21", "3.00 over the limit of 21.00 · 4.00 a day"],
  ])("with a weekly limit of %s, reads %j", async (weeklyLimit, expectedCaption) => {
    await renderSummaries({ settings: { weeklyLimit } });

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  it("gives each category its share and sum", async () => {
    await renderSummaries();

    expect(screen.getByLabelText("Food, 46%, 11.00 USD")).toBeOnTheScreen();
  });

  it("shows no sum of zero when no entry is converted", async () => {
    await renderSummaries({ entries: [{ sourceAmount: "60000", sourceCurrency: "VND" }] });

    expect(screen.getByText(/^1 entry is not converted yet/)).toBeOnTheScreen();
    expect(screen.queryByText(/0\.00/)).not.toBeOnTheScreen();
  });
});

describe("chart", () => {
  it("describes the largest day, and that it is over the limit line", async () => {
    await renderSummaries({ settings: { weeklyLimit: "70" } });

    expect(getChart()).toHaveAccessibilityValue({
      text: "Sat 9 January: 18.00\u00a0USD, over the limit",
    });
  });

  it("steps to the previous day with a screen reader", async () => {
    await renderSummaries();

    await performAccessibilityAction(getChart(), "decrement");

    expect(getChart()).toHaveAccessibilityValue({ text: "Fri 8 January: 6.00\u00a0USD" });
  });

  it("draws the daily limit when the week has none", async () => {
    await renderSummaries({ settings: { dailyLimit: "30" } });

    expect(screen.getByText("Limit · 30.00 a day")).toBeOnTheScreen();
  });

  it("draws no line without a limit", async () => {
    await renderSummaries();

    expect(screen.queryByTestId("chart-limit-line")).not.toBeOnTheScreen();
  });
});

describe("free tier", () => {
  it("previews a sample total in place of the user's", async () => {
    await renderSummaries({ isPro: false });

    // SVG text is a prop of its host element, which no text query reads.
    expect(screen.UNSAFE_queryAllByProps({ content: "239.00" })).not.toHaveLength(0);
    expect(screen.queryByText(/24\.00/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it("leads to the Paywall", async () => {
    const { user, getPathname } = await renderSummaries({ isPro: false });

    await pressButtons(user, "Unlock with Pro");

    expect(getPathname()).toBe("/paywall");
  });
});

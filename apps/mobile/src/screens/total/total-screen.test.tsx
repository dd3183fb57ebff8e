import { renderApp } from "@berapa/test/support/render-app";
import {
  cancelFailedSave,
  deleteEntryRow,
  pressButtons,
} from "@berapa/test/support/screen-actions";
import { THREE_ENTRIES } from "@berapa/test/support/seed-values";
import { describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";

// The fixed rates have no VND.
const UNCONVERTED_ENTRY = { sourceAmount: "60000", sourceCurrency: "VND" };

function renderTotal(options = {}) {
  return renderApp({ url: "/total", entries: THREE_ENTRIES, ...options });
}

describe("sums", () => {
  it("leads from the empty state to Scan", async () => {
    const { user, getPathname } = await renderTotal({ entries: [] });

    await pressButtons(user, "Scan a price");

    expect(getPathname()).toBe("/");
  });

  it("shows the sum in the home currency, the source currency and USD", async () => {
    await renderTotal({ settings: { homeCurrency: "EUR" } });

    expect(screen.getByText("14.40 EUR")).toBeOnTheScreen();
    expect(screen.getByText("288,000 IDR")).toBeOnTheScreen();
    expect(screen.getByText("18.00 USD")).toBeOnTheScreen();
  });

  it("says how many entries are not converted", async () => {
    await renderTotal({ entries: [...THREE_ENTRIES, UNCONVERTED_ENTRY] });

    expect(screen.getByText(/^1 entry is not converted yet/)).toBeOnTheScreen();
  });

  it("shows a free user the open session's entries from locked days", async () => {
    await renderTotal({ entries: [{ sourceAmount: "16000", note: "Ferry", daysAgo: 40 }] });

    expect(await screen.findByRole("button", { name: "Ferry" })).toHaveTextContent(/1\.00 USD/);
  });
});

describe("limits", () => {
  it.each([
    ["22.50", "Close to your daily limit"],
    ["17.99", "Daily limit exceeded"],
  ])("with 18.00 spent of %s, shows the banner %j", async (dailyLimit, expectedTitle) => {
    await renderTotal({ settings: { dailyLimit } });

    expect(screen.getByRole("alert", { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each([
    [true, 3],
    [false, 1],
  ])("with three stored limits and isPro %s, shows %i bars", async (isPro, expectedCount) => {
    const settings = { dailyLimit: "50", weeklyLimit: "300", monthlyLimit: "1000" };
    await renderTotal({ isPro, settings });

    expect(screen.getAllByRole("progressbar")).toHaveLength(expectedCount);
  });
});

describe("deleting an entry", () => {
  it("is an accessibility action of its row", async () => {
    await renderTotal();

    await deleteEntryRow("Sarong");

    expect(screen.getByText("8.00 USD")).toBeOnTheScreen();
  });

  it("is reverted by Undo", async () => {
    const { user } = await renderTotal();
    await deleteEntryRow("Sarong");

    await pressButtons(user, "Undo");

    expect(await screen.findByText("18.00 USD")).toBeOnTheScreen();
  });
});

describe("Clear", () => {
  it("names the entry count in its confirmation", async () => {
    const { user } = await renderTotal();

    await pressButtons(user, "Clear");

    expect(screen.getByText("Clear 3 entries?")).toBeOnTheScreen();
  });

  it("empties the session once confirmed", async () => {
    const { user } = await renderTotal();

    await pressButtons(user, "Clear", "Clear entries");

    expect(await screen.findByText("Scan a price to start a total.")).toBeOnTheScreen();
  });

  it("is reverted by Undo", async () => {
    const { user } = await renderTotal();

    await pressButtons(user, "Clear", "Clear entries", "Undo");

    expect(await screen.findByText("18.00 USD")).toBeOnTheScreen();
  });
});

describe("New session", () => {
  const NAME_LABEL = "Name the session you are closing (optional)";

  async function typeSessionName(name) {
    const app = await renderTotal();
    await pressButtons(app.user, "New session");
    await app.user.paste(screen.getByLabelText(NAME_LABEL), name);
    return app;
  }

  it("starts an empty total with no name given", async () => {
    const { user } = await renderTotal();

    await pressButtons(user, "New session", "Start new session");

    expect(await screen.findByText("Scan a price to start a total.")).toBeOnTheScreen();
  });

  it("keeps the closed session in the Journal under its name", async () => {
    const { user } = await typeSessionName("Ubud");

    await pressButtons(user, "Start new session");
    await user.press(await screen.findByRole("tab", { name: "Journal" }));
    await user.press(screen.getByRole("radio", { name: "Sessions" }));

    expect(await screen.findByRole("button", { name: "Ubud" })).toHaveTextContent(/18\.00 USD/);
  });

  it("asks before discarding a typed name", async () => {
    const { user } = await typeSessionName("Ubud");

    await pressButtons(user, "Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("keeps the typed name when the save fails", async () => {
    const app = await typeSessionName("Ubud");

    app.services.storage.setWriteFailure(true);
    await pressButtons(app.user, "Start new session");
    await cancelFailedSave(app.user);

    expect(await screen.findByLabelText(NAME_LABEL)).toHaveDisplayValue("Ubud");
  });
});

describe("restaurant bill", () => {
  it.each([
    ["Add service charge", "Service 10%"],
    ["Add tax", "Tax 10%"],
  ])("%s saves a percentage of the total as the entry %j", async (action, expectedNote) => {
    const { user } = await renderTotal();

    await pressButtons(user, "More actions", action, "1", "0", "Add to total");

    expect(await screen.findByRole("button", { name: expectedNote })).toHaveTextContent(
      /28,800 IDR/,
    );
  });

  it("says when a percentage rounds to zero", async () => {
    const { user } = await renderTotal({ entries: [{ sourceAmount: "10" }] });

    await pressButtons(user, "More actions", "Add tax", "1", "Add to total");

    expect(screen.getByText(/^Too small to add/)).toBeOnTheScreen();
  });

  it("shows an equal share in the source and home currency", async () => {
    const { user } = await renderTotal();

    await pressButtons(user, "More actions", "Split the bill", "Increase People");

    expect(screen.getByText("96,000 IDR")).toBeOnTheScreen();
    expect(screen.getByText("6.00 USD")).toBeOnTheScreen();
  });

  it("gives the remainder of an uneven split to one person", async () => {
    const { user } = await renderTotal({
      entries: [{ sourceAmount: "10", sourceCurrency: "USD" }],
    });

    await pressButtons(user, "More actions", "Split the bill", "Increase People");

    expect(screen.getByLabelText("Split the bill")).toHaveTextContent(
      /1 person pays3\.34 USD2 people each pay3\.33 USD/,
    );
  });

  it("cannot be split while no currency has a complete total", async () => {
    const { user } = await renderTotal({ entries: [...THREE_ENTRIES, UNCONVERTED_ENTRY] });

    await pressButtons(user, "More actions");

    expect(screen.getByRole("button", { name: "Split the bill" })).toBeDisabled();
  });
});

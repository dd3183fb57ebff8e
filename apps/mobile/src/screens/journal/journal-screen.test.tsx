import { renderApp } from "@berapa/test/support/render-app";
import { deleteEntryRow, pressButtons } from "@berapa/test/support/screen-actions";
import { THREE_ENTRIES } from "@berapa/test/support/seed-values";
import { describe, expect, it } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

const LOCKED_ENTRY = { sourceAmount: "112000", note: "Ferry", daysAgo: 7, sessionName: "Lombok" };

function renderJournal(entries, options = {}) {
  return renderApp({ url: "/journal", entries, ...options });
}

function queryAmounts() {
  return screen.queryAllByText(/USD|IDR/, { includeHiddenElements: true });
}

describe("days", () => {
  it("says what to do when there are no entries", async () => {
    await renderJournal([]);

    expect(screen.getByRole("button", { name: "Scan a price" })).toBeOnTheScreen();
  });

  it("lists days newest first, with the year of those in another year", async () => {
    await renderJournal([10, 3, 1, 0].map((daysAgo) => ({ sourceAmount: "16000", daysAgo })));
    await screen.findByRole("heading", { name: "30 Dec 2026" });

    const [_title, ...dayHeadings] = screen.getAllByRole("heading");

    expect(dayHeadings.map((heading) => heading.props.children)).toEqual([
      "TODAY",
      "YESTERDAY",
      "WED 6 JANUARY",
      "30 DEC 2026",
    ]);
  });

  it("counts a day's unconverted entries beside its sum", async () => {
    await renderJournal([...THREE_ENTRIES, { sourceAmount: "60000", sourceCurrency: "VND" }]);

    expect(screen.getByText("18.00 USD")).toBeOnTheScreen();
    expect(screen.getByText("1 not converted")).toBeOnTheScreen();
  });

  it("renders no amount of a locked day", async () => {
    await renderJournal([LOCKED_ENTRY]);

    expect(screen.getByText("1 entry, kept on this phone")).toBeOnTheScreen();
    expect(queryAmounts()).toHaveLength(0);
  });

  it("locks the seventh day when the date changes", async () => {
    const { services } = await renderJournal([{ ...LOCKED_ENTRY, daysAgo: 6 }]);
    expect(screen.getByText("Ferry")).toBeOnTheScreen();

    services.clock.setTime("2027-01-10T00:00:00.000Z");
    await act(async () => services.lifecycle.resumeApp());

    expect(screen.queryByText("Ferry")).not.toBeOnTheScreen();
  });

  it("reads an older month when the list reaches its end", async () => {
    const fullBatch = Array.from({ length: 50 }, () => LOCKED_ENTRY);
    await renderJournal([{ ...LOCKED_ENTRY, daysAgo: 100 }, ...fullBatch]);

    fireEvent(screen.getByText("50 entries, kept on this phone"), "endReached");

    expect(await screen.findByRole("heading", { name: "1 Oct 2026" })).toBeOnTheScreen();
  });
});

describe("sessions", () => {
  async function renderSessions(entries) {
    const app = await renderJournal(entries);
    await app.user.press(screen.getByRole("radio", { name: "Sessions" }));
    return app;
  }

  it("leaves out the open session", async () => {
    await renderSessions(THREE_ENTRIES);

    expect(await screen.findByText("No closed sessions yet")).toBeOnTheScreen();
  });

  it("is still selected after returning from a session", async () => {
    const { user } = await renderSessions([{ ...LOCKED_ENTRY, daysAgo: 1 }]);

    await pressButtons(user, "Lombok", "Back");

    expect(await screen.findByRole("radio", { name: "Sessions" })).toBeChecked();
  });

  it("renders no total of a session that has one locked day", async () => {
    await renderSessions([LOCKED_ENTRY, { ...LOCKED_ENTRY, daysAgo: 1 }]);

    expect(await screen.findByText("2 – 8 January · 2 entries")).toBeOnTheScreen();
    expect(queryAmounts()).toHaveLength(0);
  });

  it.each([
    [[10], "30 Dec 2026 · 1 entry"],
    [[12, 10], "28 – 30 Dec 2026 · 2 entries"],
    [[40, 10], "30 Nov – 30 Dec 2026 · 2 entries"],
  ])("labels a session with entries %j days ago as %j", async (dayCounts, expectedLabel) => {
    await renderSessions(dayCounts.map((daysAgo) => ({ ...LOCKED_ENTRY, daysAgo })));

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it("leads from a locked session to the Paywall", async () => {
    const { user, getPathname } = await renderSessions([LOCKED_ENTRY]);

    await pressButtons(user, "Lombok");

    expect(getPathname()).toBe("/paywall");
  });
});

describe("search", () => {
  const entries = [
    LOCKED_ENTRY,
    { sourceAmount: "32000", category: "shopping", note: "İznik çini", daysAgo: 1 },
    ...THREE_ENTRIES,
  ];

  async function searchJournal(query, options = {}) {
    const app = await renderJournal(entries, options);
    await pressButtons(app.user, "Search the Journal");
    await app.user.paste(screen.getByRole("searchbox"), query);
    return app;
  }

  it("shows only the matching entries, whatever their case and accents", async () => {
    await searchJournal("iznik CINI");

    expect(await screen.findByText("İznik çini")).toBeOnTheScreen();
    expect(screen.queryByText("Sarong")).not.toBeOnTheScreen();
  });

  it("sums the matches across days", async () => {
    await searchJournal("shopping");

    expect(await screen.findByText("2 matches")).toBeOnTheScreen();
    expect(screen.getByText("12.00 USD")).toBeOnTheScreen();
  });

  it("updates the matches after a deletion", async () => {
    await searchJournal("shopping");
    await screen.findByText("2 matches");

    await deleteEntryRow("Sarong");

    expect(await screen.findByText("1 match")).toBeOnTheScreen();
  });

  it("tells a free user that a locked amount was not searched", async () => {
    await searchJournal("112000");

    expect(await screen.findByText("No entries match")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Older days are not searched" })).toBeOnTheScreen();
  });

  it("searches older days with Pro", async () => {
    await searchJournal("112000", { isPro: true });

    expect(await screen.findByText("1 match")).toBeOnTheScreen();
    expect(screen.queryByText("Older days are not searched")).not.toBeOnTheScreen();
  });

  it("shows every day again once closed", async () => {
    const { user } = await searchJournal("umbrella");

    await pressButtons(user, "Close search");

    expect(screen.getByText("Sarong")).toBeOnTheScreen();
  });
});

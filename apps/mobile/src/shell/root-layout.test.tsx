import { renderApp } from "@berapa/test/support/render-app";
import { screen } from "@testing-library/react-native";

const entries = [{ sourceAmount: "16000", note: "Kopi Bali" }];

describe("a storage read failure at launch", () => {
  function renderWithReadFailure() {
    return renderApp({
      url: "/total",
      entries,
      beforeLaunch: ({ storage }) => storage.setReadFailure(true),
    });
  }

  it("shows the retry screen", async () => {
    await renderWithReadFailure();
    expect(screen.getByRole("heading", { name: "Couldn’t open your journal" })).toBeOnTheScreen();
  });

  it("shows the stored entries after a successful retry", async () => {
    const { user, services } = await renderWithReadFailure();
    services.storage.setReadFailure(false);
    await user.press(screen.getByRole("button", { name: "Try again" }));
    expect(await screen.findByText("Kopi Bali")).toBeOnTheScreen();
  });
});

describe("a storage read failure after launch", () => {
  it("covers the screen with the retry screen", async () => {
    const { user, services } = await renderApp({
      entries: [{ sourceAmount: "16000", daysAgo: 90 }],
    });
    services.storage.setReadFailure(true);
    await user.press(screen.getByRole("tab", { name: "Journal" }));
    expect(
      await screen.findByRole("heading", { name: "Couldn’t open your journal" }),
    ).toBeOnTheScreen();
  });
});

describe("a storage write failure", () => {
  async function hideUsdWithWriteFailure() {
    const { user, services } = await renderApp({
      url: "/settings",
      settings: { homeCurrency: "EUR" },
    });
    services.storage.setWriteFailure(true);
    await user.press(screen.getByRole("switch", { name: /Show US dollars/ }));
    await screen.findByRole("heading", { name: "Couldn’t save" });
    services.storage.setWriteFailure(false);
    return user;
  }

  it("applies the change on retry", async () => {
    const user = await hideUsdWithWriteFailure();
    await user.press(screen.getByRole("button", { name: "Try again" }));
    expect(await screen.findByRole("switch", { name: /Show US dollars/ })).not.toBeChecked();
  });

  it("keeps the stored value on cancel", async () => {
    const user = await hideUsdWithWriteFailure();
    await user.press(screen.getByRole("button", { name: "Cancel" }));
    expect(await screen.findByRole("switch", { name: /Show US dollars/ })).toBeChecked();
  });
});

describe("stored data", () => {
  it("asks for an update when its format version is newer", async () => {
    await renderApp({
      beforeLaunch: ({ storage }) => storage.values.set("berapa/format-version", "2"),
    });
    expect(screen.getByRole("heading", { name: "Update Berapa to continue" })).toBeOnTheScreen();
  });

  it("is reported when a month is corrupt", async () => {
    await renderApp({
      beforeLaunch: ({ storage }) => storage.values.set("berapa/entries/2027-01/0", "[{"),
    });
    expect(
      screen.getByRole("heading", { name: "Some saved data couldn’t be read" }),
    ).toBeOnTheScreen();
  });
});

describe("a render error", () => {
  async function renderWithFailingPreview() {
    // React reports the caught error through console.error.
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    const { user, services } = await renderApp({ url: "/total" });
    services.camera.setBehavior("throwing");
    await user.press(screen.getByRole("tab", { name: "Scan" }));
    return { user, services };
  }

  afterEach(() => console.error.mockRestore());

  it("shows the recovery screen", async () => {
    await renderWithFailingPreview();
    expect(await screen.findByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  });

  it("returns to the app on retry", async () => {
    const { user, services } = await renderWithFailingPreview();
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    services.camera.setBehavior("ready");
    await user.press(retryButton);
    expect(await screen.findByRole("tab", { name: "Scan" })).toBeOnTheScreen();
  });
});

describe("an unknown route", () => {
  it("leads to Scan", async () => {
    const { user, getPathname } = await renderApp({ url: "/missing" });
    await user.press(screen.getByRole("button", { name: "Go to Scan" }));
    expect(getPathname()).toBe("/");
  });
});

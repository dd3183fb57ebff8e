import { renderApp } from "@berapa/test/support/render-app";
import { cancelFailedSave, pressButtons } from "@berapa/test/support/screen-actions";
import { THREE_ENTRIES } from "@berapa/test/support/seed-values";
import { expect, it } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";

/** Opens the entry "Sarong": 160,000 IDR, which is 10.00 USD. */
async function openEditor() {
  const app = await renderApp({ url: "/journal", entries: THREE_ENTRIES });
  await pressButtons(app.user, "Sarong");
  return app;
}

async function selectDate({ user, services }, date) {
  await pressButtons(user, "Change date: Today");
  await act(async () => services.getDatePickerProps().onSelect(date));
}

function findRow(name = "Sarong") {
  return screen.findByRole("button", { name });
}

it("saves a new quantity", async () => {
  const { user } = await openEditor();

  await pressButtons(user, "Increase Quantity", "Save");

  expect(await findRow()).toHaveTextContent(/20\.00 USD2 × 160,000 IDR/);
});

it("saves a new category", async () => {
  const { user } = await openEditor();

  await user.press(screen.getByRole("radio", { name: "Transport" }));
  await pressButtons(user, "Save");

  expect(await findRow()).toHaveTextContent(/Transport/);
});

it("saves a note of several words as the row's title", async () => {
  const { user } = await openEditor();

  await user.type(screen.getByLabelText("Note"), " for Ayu");
  await pressButtons(user, "Save");

  expect(await findRow("Sarong for Ayu")).toBeOnTheScreen();
});

it("saves a new amount and marks the entry as edited", async () => {
  const { user } = await openEditor();

  await pressButtons(user, "Edit price", "Delete last digit", "Done", "Save");

  expect(await findRow()).toHaveTextContent(/edited1\.00 USD16,000 IDR/);
});

it("converts the entry again in a new currency", async () => {
  const { user } = await openEditor();

  await pressButtons(user, "Edit price", "Change currency, IDR");
  await user.paste(screen.getByRole("searchbox"), "THB");
  await user.press(screen.getByText(/Thai baht/i));
  await pressButtons(user, "Done", "Save");

  expect(await findRow()).toHaveTextContent(/5,000\.00 USD160,000\.00 THB/);
});

it("moves the entry to the selected date", async () => {
  const app = await openEditor();

  await selectDate(app, "2027-01-08");
  await pressButtons(app.user, "Save");

  expect(await screen.findByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});

it("offers no date after today", async () => {
  const { user, services } = await openEditor();

  await pressButtons(user, "Change date: Today");

  expect(services.getDatePickerProps().maximumDate).toBe("2027-01-09");
});

it("warns a free user who selects a locked date", async () => {
  const app = await openEditor();

  await selectDate(app, "2027-01-02");

  expect(screen.getByRole("alert", { name: "That day is older than a week" })).toBeOnTheScreen();
});

it("deletes the entry", async () => {
  const { user } = await openEditor();

  await pressButtons(user, "Delete");

  expect(await screen.findByText("8.00 USD")).toBeOnTheScreen();
});

it("offers Undo after a deletion", async () => {
  const { user } = await openEditor();
  await pressButtons(user, "Delete");
  expect(await screen.findByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

it("asks before discarding a change", async () => {
  const { user } = await openEditor();

  await pressButtons(user, "Increase Quantity", "Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("closes with no question when a change was reverted", async () => {
  const { user } = await openEditor();

  await pressButtons(user, "Increase Quantity", "Decrease Quantity", "Close");

  expect(await findRow()).toBeOnTheScreen();
});

it("keeps the typed note when the save fails", async () => {
  const app = await openEditor();
  await app.user.paste(screen.getByLabelText("Note"), "Gift");

  app.services.storage.setWriteFailure(true);
  await pressButtons(app.user, "Save");
  await cancelFailedSave(app.user);

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Gift");
});

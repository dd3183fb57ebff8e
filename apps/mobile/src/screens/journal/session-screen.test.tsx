import { getSeedSessionId } from "@berapa/dev/seed/seed-records";
import { renderApp } from "@berapa/test/support/render-app";
import { pressButtons } from "@berapa/test/support/screen-actions";
import { THREE_ENTRIES } from "@berapa/test/support/seed-values";
import { expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";

function renderSession(daysAgo = 1) {
  const entries = THREE_ENTRIES.map((entry) => ({ ...entry, daysAgo, sessionName: "Ubud" }));
  return renderApp({ url: `/session/${getSeedSessionId(1)}`, entries });
}

it("shows the session's total", async () => {
  await renderSession();

  expect(await screen.findByText("18.00 USD")).toBeOnTheScreen();
});

it.each([
  ["Kadıköy ตลาด", "Kadıköy ตลาด"],
  ["  ", "Unnamed session"],
])("renaming the session to %j gives the title %j", async (name, expectedTitle) => {
  const { user } = await renderSession();

  await pressButtons(user, "More actions", "Rename session");
  await user.paste(screen.getByLabelText("Session name"), name);
  await pressButtons(user, "Save");

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

it("names the entry count before deleting the session", async () => {
  const { user } = await renderSession();

  await pressButtons(user, "More actions", "Delete session");

  expect(screen.getByText("Its 3 entries will be removed from your Journal.")).toBeOnTheScreen();
});

it("returns to a Journal without the deleted session's entries", async () => {
  const { user } = await renderSession();

  await pressButtons(user, "More actions", "Delete session", "Delete session");

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});

it("restores a deleted session on Undo", async () => {
  const { user } = await renderSession();

  await pressButtons(user, "More actions", "Delete session", "Delete session", "Undo");
  await user.press(screen.getByRole("radio", { name: "Sessions" }));

  expect(await screen.findByRole("button", { name: "Ubud" })).toHaveTextContent(/18\.00 USD/);
});

it("renders no amount for a deep link to a locked session", async () => {
  await renderSession(7);

  expect(await screen.findByText("This session is older than a week")).toBeOnTheScreen();
  expect(screen.queryAllByText(/USD|IDR/)).toHaveLength(0);
});

it("explains a deep link to an unknown session", async () => {
  await renderApp({ url: "/session/unknown" });

  expect(await screen.findByText("Nothing in this session")).toBeOnTheScreen();
});

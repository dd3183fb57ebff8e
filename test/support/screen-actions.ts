import { fireEvent, screen, within } from "@testing-library/react-native";
import { advanceTimers, type RenderedApp } from "./render-app";

const OVERLAY_EXIT_DURATION_MS = 1_000;

type User = RenderedApp["user"];

export async function pressButtons(user: User, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await user.press(await screen.findByRole("button", { name }));
  }
}

export async function findResult(): Promise<ReturnType<typeof within>> {
  return within(await screen.findByLabelText("Result"));
}

/** Presses the shutter and returns the queries of the Result sheet. */
export async function scanPrice(user: User): Promise<ReturnType<typeof within>> {
  await pressButtons(user, "Scan price");
  return findResult();
}

export async function performAccessibilityAction(
  element: ReturnType<typeof screen.getByRole>,
  actionName: string,
): Promise<void> {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTimers(0);
}

export function deleteEntryRow(note: string): Promise<void> {
  return performAccessibilityAction(screen.getByRole("button", { name: note }), "delete");
}

/** Answers the save failure dialog with Cancel. */
export async function cancelFailedSave(user: User): Promise<void> {
  const dialog = within(await screen.findByLabelText("Couldn’t save"));
  await user.press(dialog.getByRole("button", { name: "Cancel" }));
  await advanceTimers(OVERLAY_EXIT_DURATION_MS);
}

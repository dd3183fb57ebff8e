import { screen, within } from "@testing-library/react-native";
import { advanceTimers, type RenderedApp } from "./render-app";

const OVERLAY_EXIT_DURATION_MS = 1_000;

export function waitForOverlayExit(): Promise<void> {
  return advanceTimers(OVERLAY_EXIT_DURATION_MS);
}

/** Answers the save failure dialog with Cancel. */
export async function cancelFailedSave(user: RenderedApp["user"]): Promise<void> {
  const dialog = within(await screen.findByLabelText("Couldn’t save"));
  await user.press(dialog.getByRole("button", { name: "Cancel" }));
  await waitForOverlayExit();
}

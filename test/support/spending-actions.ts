import type { SeedEntry } from "@berapa/dev/seed/seed-records";
import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTimers, type RenderedApp } from "./render-app";

/** 288,000 IDR, which is 18.00 USD or 14.40 EUR. */
export const THREE_ENTRIES: SeedEntry[] = [
  { sourceAmount: "48000", category: "groceries", note: "Kopi Bali", localTime: "09:05" },
  { sourceAmount: "80000", category: "food", note: "Nasi campur", localTime: "10:20" },
  { sourceAmount: "160000", category: "shopping", note: "Sarong", localTime: "11:30" },
];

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

/** Presses `buttonName` while writes fail, and cancels the retry dialog. */
export async function cancelFailedSave(
  { user, services }: RenderedApp,
  buttonName: string,
): Promise<void> {
  services.storage.setWriteFailure(true);
  await user.press(screen.getByRole("button", { name: buttonName }));
  await screen.findByText("Couldn’t save");
  await user.press(screen.getByRole("button", { name: "Cancel" }));
  await advanceTimers(0);
}

import { screen, within } from "@testing-library/react-native";
import type { RenderedApp } from "./render-app";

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

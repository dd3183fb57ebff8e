import { renderApp } from "@berapa/test/support/render-app";
import { pressButtons } from "@berapa/test/support/screen-actions";
import { expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

it("announces a crossed limit once while Total is mounted behind Scan", async () => {
  const { user } = await renderApp({ url: "/total", settings: { dailyLimit: "0.5" } });
  await user.press(screen.getByRole("tab", { name: "Scan" }));

  await pressButtons(user, "Scan price", "Add to total");
  await screen.findByText("Daily limit exceeded");

  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  expect(calls.filter(([message]) => message.startsWith("Daily limit exceeded"))).toHaveLength(1);
});

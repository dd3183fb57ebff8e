import { createFixedRateSet } from "@berapa/dev/fakes/fake-rate-source";
import type { Page } from "@playwright/test";

export const STALE_RATE_SET = createFixedRateSet("2027-01-04T08:00:00.000Z");

export const LARGEST_LIMITS = {
  dailyLimit: "999999999999.99",
  weeklyLimit: "1000000000000",
  monthlyLimit: "1000000000000",
};

/** Presses the button whose name contains `buttonName`, and waits for `expectedText`. */
export async function pressAndWait(
  page: Page,
  buttonName: string,
  expectedText: string,
): Promise<void> {
  await page.getByRole("button", { name: buttonName }).last().click();
  await page.getByText(expectedText).last().waitFor();
}

export async function typeDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await page.getByRole("button", { name: digit, exact: true }).click();
  }
}

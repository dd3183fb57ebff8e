import type { Locator, Page } from "@playwright/test";
import type { ScenarioContext } from "./scenario";

/** Presses the button whose name contains `buttonName`, and waits for `expectedText`. */
export async function pressButtonAndWait(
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

export async function pressShutter({ page, t }: ScenarioContext): Promise<void> {
  await page.getByRole("button", { name: t("scan.shutter") }).click();
}

export async function openResult(context: ScenarioContext): Promise<void> {
  await pressShutter(context);
  await context.page.getByRole("dialog", { name: context.t("result.title") }).waitFor();
}

const SWIPE_DISTANCE = 120;

export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error("row has no bounding box");
  }
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}

/** Leaves every later storage read pending. */
export async function suspendStorageReads(page: Page): Promise<void> {
  await page.evaluate("Storage.prototype.getItem = () => new Promise(() => {}); undefined");
}

import { expect, test } from "@playwright/test";
import { openApp } from "./support/open-app";

test("moves the journal to another phone in a backup file", async ({ page, browser }) => {
  await openApp(page, {
    url: "/backup",
    entries: [{ sourceAmount: "48000", note: "Kadıköy ตลาด" }],
  });
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Create a backup" }).click();
  const backupPath = await (await download).path();

  const secondPage = await browser.newPage();
  await openApp(secondPage, { url: "/backup" });
  const fileChooser = secondPage.waitForEvent("filechooser");
  await secondPage.getByRole("button", { name: "Restore from a backup" }).click();
  await (await fileChooser).setFiles(backupPath);
  await secondPage.getByRole("button", { name: "Restore", exact: true }).click();
  await expect(secondPage.getByText("1 entry restored")).toBeVisible();
  await secondPage.getByRole("button", { name: "Back", exact: true }).click();
  await secondPage.getByRole("tab", { name: "Journal" }).click();

  await expect(secondPage.getByRole("button", { name: "Kadıköy ตลาด" })).toContainText("3.00 USD");
  await secondPage.close();
});

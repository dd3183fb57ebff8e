import { QUARANTINE_KEY_PREFIX } from "@berapa/client/storage/storage-keys";
import { createTripEntries } from "@berapa/dev/seed/trip-entries";
import { pressButtonAndWait } from "../browser/support/page-actions";
import type { Scenario, ScenarioContext } from "../browser/support/scenario";
import { createBackupText } from "../support/create-backup-text";

const options = { url: "/backup" };
const entries = createTripEntries();

async function pickFile({ page, t }: ScenarioContext, fileText: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("backup.restore.title") }).click();
  const buffer = Buffer.from(fileText);
  await (await fileChooser).setFiles({ name: "backup.json", mimeType: "application/json", buffer });
}

async function openPreview(context: ScenarioContext): Promise<void> {
  await pickFile(context, await createBackupText({ entries }));
  await context.page.getByText(context.t("backup.preview.title")).waitFor();
}

export const scenarios: Scenario[] = [
  { state: "free", options },
  {
    state: "corrupt-data",
    options: { ...options, storageValues: { [`${QUARANTINE_KEY_PREFIX}0`]: '[{"id":' } },
  },
  {
    state: "exported",
    options: { ...options, entries, isPro: true },
    runSteps: ({ page, t }) =>
      pressButtonAndWait(page, t("backup.create.title"), t("backup.exported.message")),
  },
  {
    state: "restore-preview",
    options: { ...options, entries: entries.slice(0, 12), settings: { homeCurrency: "EUR" } },
    runSteps: openPreview,
  },
  {
    state: "restored",
    options: { ...options, entries: entries.slice(0, 12) },
    async runSteps(context) {
      const { page, t } = context;
      await openPreview(context);
      await pressButtonAndWait(page, t("backup.preview.confirm"), t("backup.restored.message"));
    },
  },
  {
    state: "refused",
    options,
    async runSteps(context) {
      await pickFile(context, "date,time,session");
      await context.page.getByText(context.t("backup.refusals.notBackup")).waitFor();
    },
  },
];

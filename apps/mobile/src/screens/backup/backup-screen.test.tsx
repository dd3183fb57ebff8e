import { QUARANTINE_KEY_PREFIX, SESSIONS_KEY_PREFIX } from "@berapa/client/storage/storage-keys";
import { waitForever } from "@berapa/dev/fakes/wait";
import { createBackupText } from "@berapa/test/support/create-backup-text";
import { renderApp } from "@berapa/test/support/render-app";
import { cancelFailedSave, pressButtons } from "@berapa/test/support/screen-actions";
import { screen } from "@testing-library/react-native";

const url = "/backup";
const entries = [
  { sourceAmount: "32000", note: "Ferry", daysAgo: 10, sessionName: "Bali" },
  { sourceAmount: "48000", note: "Kopi" },
];

let backupText = "";

beforeAll(async () => {
  backupText = await createBackupText({ entries });
});

async function pickFile(fileText, launchState = {}) {
  const app = await renderApp({ url, ...launchState });
  app.services.files.setPickedFile(fileText);
  await pressButtons(app.user, "Restore from a backup");
  return app;
}

describe("export", () => {
  it("shares a backup that includes locked days", async () => {
    const { user, services } = await renderApp({ url, entries });

    await pressButtons(user, "Create a backup");

    expect(JSON.parse(services.files.sharedFiles[0].text).entries).toHaveLength(2);
  });

  it("does not claim that the shared file was saved", async () => {
    const { user } = await renderApp({ url, entries });

    await pressButtons(user, "Create a backup");

    expect(
      await screen.findByText("You have a copy only if you saved or sent it."),
    ).toBeOnTheScreen();
  });

  it.each([
    [false, "File prepared with 1 entry"],
    [true, "File prepared with 2 entries"],
  ])("exports the unlocked days as CSV when isPro is %s", async (isPro, expectedTitle) => {
    const { user } = await renderApp({ url, entries, isPro });

    await pressButtons(user, "Export as CSV");

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it("shares no CSV without entries", async () => {
    const { user, services } = await renderApp({ url });

    await pressButtons(user, "Export as CSV");

    expect(await screen.findByText("No entries to export")).toBeOnTheScreen();
    expect(services.files.sharedFiles).toEqual([]);
  });

  it("reports a file that could not be written", async () => {
    const { user, services } = await renderApp({ url, entries });
    services.files.shareFile = () => Promise.reject(new Error("No space left on device"));

    await pressButtons(user, "Create a backup");

    expect(await screen.findByText("Couldn’t share the file")).toBeOnTheScreen();
  });

  it("shares quarantined data", async () => {
    const { user, services } = await renderApp({
      url,
      beforeLaunch: ({ storage }) => storage.setItem(`${QUARANTINE_KEY_PREFIX}0`, '[{"id":'),
    });

    await pressButtons(user, "Share the unreadable data");

    expect(services.files.sharedFiles[0].text).toContain('[{"id":');
  });
});

describe("restore", () => {
  it("previews only the entries that the phone lacks", async () => {
    await pickFile(backupText, { entries: entries.slice(0, 1) });

    expect(await screen.findByLabelText("Restore this backup?")).toHaveTextContent(
      /Entries to add1/,
    );
  });

  it("says that entries are recalculated into another home currency", async () => {
    await pickFile(backupText, { entries: entries.slice(0, 1), settings: { homeCurrency: "EUR" } });

    expect(await screen.findByText(/recalculated in EUR/)).toBeOnTheScreen();
  });

  it("writes nothing when the preview is cancelled", async () => {
    const { user, services } = await pickFile(backupText);

    await pressButtons(user, "Cancel");

    expect([...services.storage.values.values()].join()).not.toContain("Kopi");
  });

  it("adds the entries to the Journal", async () => {
    const { user, restartApp } = await pickFile(backupText);

    await pressButtons(user, "Restore");
    await screen.findByText("2 entries restored");
    await restartApp("/journal");

    expect(await screen.findByText("Kopi")).toBeOnTheScreen();
  });

  it("shows progress until the entries are stored", async () => {
    const { user, services } = await pickFile(backupText);
    services.storage.setItem = waitForever;

    await pressButtons(user, "Restore");

    expect(
      await screen.findByRole("progressbar", { name: "Restoring your entries" }),
    ).toBeOnTheScreen();
  });

  it("finds nothing to add in a backup of this phone", async () => {
    await pickFile(backupText, { entries });

    expect(await screen.findByText("Nothing to add")).toBeOnTheScreen();
  });

  it("restores a lost session whose entries the phone still has", async () => {
    const { user } = await pickFile(backupText, {
      entries,
      beforeLaunch: ({ storage }) => storage.removeItem(`${SESSIONS_KEY_PREFIX}0`),
    });

    await pressButtons(user, "Restore");

    expect(await screen.findByText("Sessions restored")).toBeOnTheScreen();
  });

  it("reports a cancelled write as unfinished", async () => {
    const { user, services } = await pickFile(backupText);
    services.storage.setWriteFailure(true);

    await pressButtons(user, "Restore");
    await cancelFailedSave(user);

    expect(screen.getByText("The restore didn’t finish")).toBeOnTheScreen();
  });

  it.each([
    ["", /This file is empty/],
    ["date,time,session", /isn’t a Berapa backup/],
    ['{"format": "berapa-backup", "vers', /cut off or damaged/],
    ['{"format": "berapa-backup", "version": 2}', /newer version of Berapa/],
    ['{"format": "berapa-backup", "version": 1}', /invalid value at createdAt/],
  ])("names the cause of refusing %p", async (fileText, expectedMessage) => {
    await pickFile(fileText);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    [50_000_001, /over 50 MB/],
    [1, /couldn’t be opened/],
  ])(
    "names the cause of refusing an unreadable file of %i bytes",
    async (sizeInBytes, expectedMessage) => {
      const { user, services } = await renderApp({ url });
      const readText = () => Promise.reject(new Error("Permission denied"));
      services.files.pickFile = async () => ({ sizeInBytes, readText });

      await pressButtons(user, "Restore from a backup");

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

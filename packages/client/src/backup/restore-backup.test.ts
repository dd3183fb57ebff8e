import { createTestDraft } from "@berapa/test/support/create-test-entry";
import { createTestServices } from "@berapa/test/support/create-test-services";
import {
  createTestStores,
  loadEntries,
  loadTestStores,
  prepareRestoreFromText,
  restartStores,
  restoreFromText,
} from "@berapa/test/support/test-stores";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { addEntry, deleteEntry, updateEntry } from "../journal/entry-actions";
import { loadSessionsById } from "../journal/journal-sessions";
import { completeOnboarding, updateSettings } from "../settings/settings-actions";
import { createBackupFile } from "./create-backup-file";
import { prepareRestore } from "./restore-backup";

const seedState = {
  settings: { homeCurrency: "EUR", dailyLimit: "50" },
  entries: [
    { sourceAmount: "20000", daysAgo: 60, sessionName: "Kadıköy ตลาด", rawText: "Rp 20.000" },
    { sourceAmount: "40000", note: "Nasi campur" },
  ],
};

let sourceStores;
let targetStores;
let backupText;

beforeEach(async () => {
  sourceStores = await createTestStores(seedState);
  backupText = (await createBackupFile(sourceStores)).file.text;
  targetStores = await loadTestStores(createTestServices());
  await completeOnboarding(targetStores, { homeCurrency: "THB", sourceCurrency: "THB" });
});

describe("createBackupFile", () => {
  it("holds no entitlement or quota", () => {
    expect(Object.keys(JSON.parse(backupText))).toEqual([
      "format",
      "version",
      "createdAt",
      "settings",
      "sessions",
      "entries",
    ]);
  });

  it("holds no rawText", () => {
    expect(backupText).not.toMatch(/rawText|Rp 20\.000/);
  });

  it("holds the locked days of a free user", () => {
    expect(JSON.parse(backupText).entries.map((entry) => entry.localDate)).toEqual([
      "2026-11-10",
      "2027-01-09",
    ]);
  });
});

describe("restoring on a phone with no entries", () => {
  beforeEach(() => restoreFromText(targetStores, backupText));

  it("restores every field of the entries except rawText", async () => {
    const expectedEntries = (await loadEntries(sourceStores)).map((entry) => ({
      ...entry,
      rawText: "",
    }));
    expect(await loadEntries(targetStores)).toEqual(expectedEntries);
  });

  it("applies the backup's settings", () => {
    expect(targetStores.settings.getState()).toEqual(sourceStores.settings.getState());
  });

  it("closes the restored sessions", async () => {
    const sessions = [...(await loadSessionsById(targetStores)).values()];
    expect(sessions.map(({ name, state }) => [name, state])).toEqual([
      ["Kadıköy ตลาด", "closed"],
      [null, "closed"],
      [null, "open"],
    ]);
  });

  it("changes nothing the second time", async () => {
    const valuesAfterFirstRestore = new Map(targetStores.services.storage.values);
    await restoreFromText(targetStores, backupText);
    expect(targetStores.services.storage.values).toEqual(valuesAfterFirstRestore);
  });
});

describe("restoring on a phone that opted out of diagnostics", () => {
  it("keeps the opt-out", async () => {
    await updateSettings(targetStores, { diagnosticsOptIn: false });
    await restoreFromText(targetStores, backupText);
    expect(targetStores.settings.getState().diagnosticsOptIn).toBe(false);
  });
});

describe("restoring on a phone with entries", () => {
  beforeEach(async () => {
    await addEntry(targetStores, createTestDraft());
    await restoreFromText(targetStores, backupText);
  });

  it("keeps the phone's settings", () => {
    expect(targetStores.settings.getState()).toMatchObject({
      homeCurrency: "THB",
      dailyLimit: null,
    });
  });

  it("adds the restored entries in the phone's home currency", async () => {
    expect((await loadEntries(targetStores)).map((entry) => entry.homeAmount)).toEqual([
      "32.00",
      "80.00",
      "40.00",
    ]);
  });
});

describe("restoring on the phone that made the backup", () => {
  it("keeps an edit that moved an entry to another month", async () => {
    const [entry] = await loadEntries(sourceStores);
    await updateEntry(sourceStores, entry, { localDate: "2026-03-01" });
    await restoreFromText(sourceStores, backupText);
    expect((await loadEntries(sourceStores)).map(({ localDate }) => localDate)).toEqual([
      "2026-11-10",
      "2026-03-01",
    ]);
  });

  it("plans to add only the missing entries", async () => {
    const [entry] = await loadEntries(sourceStores);
    await deleteEntry(sourceStores, entry);
    const { plan } = await prepareRestoreFromText(sourceStores, backupText);
    expect(plan).toMatchObject({ entries: [entry], sessions: [], existingEntryCount: 1 });
  });

  it("restores a corrupt session whose entries are still stored", async () => {
    sourceStores.services.storage.values.set("berapa/sessions/0", "[{");
    const stores = await restartStores(sourceStores);
    await restoreFromText(stores, backupText);
    const [session] = (await loadSessionsById(stores)).values();
    expect(session).toMatchObject({
      name: "Kadıköy ตลาด",
      dateRange: { startDate: "2026-11-10", endDate: "2026-11-10" },
    });
  });
});

describe("restoring an edited file", () => {
  it.each([
    ["sourceAmount", "60000", "3.00"],
    ["quantity", 2, "4.00"],
    ["sourceCurrency", "THB", "1000.00"],
  ])("converts an entry whose %s was changed to %s", async (fieldName, value, expected) => {
    const backup = JSON.parse(backupText);
    backup.entries[1][fieldName] = value;
    await restoreFromText(targetStores, JSON.stringify(backup));
    expect((await loadEntries(targetStores))[0].homeAmount).toBe(expected);
  });
});

describe("prepareRestore", () => {
  function reverseKeys(_key, value) {
    return value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  }

  it.each([
    ["a byte order mark", (text) => `\ufeff${text}`],
    ["CRLF line ends", (text) => text.replaceAll("\n", "\r\n")],
    ["tab indentation", (text) => JSON.stringify(JSON.parse(text), null, "\t")],
    ["UTC offsets", (text) => text.replaceAll("T09:00:00.000Z", "T16:00:00+07:00")],
    ["reversed key order", (text) => JSON.stringify(JSON.parse(text, reverseKeys))],
  ])("returns the same plan for a file with %s", async (_name, rewriteText) => {
    const { plan } = await prepareRestoreFromText(targetStores, backupText);
    expect(await prepareRestoreFromText(targetStores, rewriteText(backupText))).toEqual({
      status: "ready",
      plan,
    });
  });

  it("plans one entry for an ID that the file repeats", async () => {
    const backup = JSON.parse(backupText);
    const text = JSON.stringify({ ...backup, entries: [backup.entries[0], backup.entries[0]] });
    expect((await prepareRestoreFromText(targetStores, text)).plan).toMatchObject({
      entries: [{ sourceAmount: "20000" }],
      existingEntryCount: 0,
    });
  });

  it.each([
    ["an empty file", () => "\n", { cause: "empty" }],
    ["a truncated file", (text) => text.slice(0, -200), { cause: "truncated" }],
    ["a CSV file", () => "date,amount\n2027-01-09,5", { cause: "notBackup" }],
    ["unrelated JSON", () => '{"entries": []}', { cause: "notBackup" }],
    [
      "a newer version",
      (text) => text.replace('"version": 1', '"version": 2'),
      { cause: "newerVersion" },
    ],
    [
      "a negative amount",
      (text) => text.replace('"40000"', '"-4"'),
      { cause: "invalidField", fieldPath: "entries.1.sourceAmount" },
    ],
  ])("refuses %s with its cause", async (_name, rewriteText, refusal) => {
    expect(await prepareRestoreFromText(targetStores, rewriteText(backupText))).toEqual({
      status: "refused",
      refusal,
    });
  });

  it("refuses a file over 50 MB without reading it", async () => {
    const file = {
      sizeInBytes: 50_000_001,
      readText: vi.fn().mockRejectedValue(new Error("Unexpected read")),
    };
    expect((await prepareRestore(targetStores, file)).refusal).toEqual({ cause: "tooLarge" });
  });

  it("writes nothing", async () => {
    const initialValues = new Map(targetStores.services.storage.values);
    await prepareRestoreFromText(targetStores, backupText);
    expect(targetStores.services.storage.values).toEqual(initialValues);
  });
});

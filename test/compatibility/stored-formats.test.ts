import { loadSessionsById } from "@berapa/client/journal/journal-sessions";
import { createFakeStorage } from "@berapa/dev/fakes/fake-storage";
import { describe, expect, it } from "vitest";
import backupV1 from "../fixtures/backup-v1.json";
import storageV1 from "../fixtures/storage-v1.json";
import { createTestServices } from "../support/create-test-services";
import { loadEntries, loadTestStores, restoreFromText } from "../support/test-stores";

// The fixtures hold what a released version wrote. Never edit one: add a migration instead.

function openStorageFixture() {
  const values = Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]);
  return loadTestStores(
    createTestServices({ storage: createFakeStorage(values), bundledRateSet: null }),
  );
}

async function openBackupFixture() {
  const stores = await loadTestStores(createTestServices());
  await restoreFromText(stores, JSON.stringify(backupV1));
  return stores;
}

describe.each([
  ["storage format 1", openStorageFixture],
  ["backup format 1", openBackupFixture],
])("%s", (_name, openFixture) => {
  it("yields every entry", async () => {
    expect(await loadEntries(await openFixture())).toMatchObject([
      {
        localDate: "2027-01-09",
        sourceAmount: "35000",
        homeAmount: "1.60",
        customRate: { receivedAmount: "1750000" },
      },
      { localDate: "2027-01-08", sourceAmount: "500", sourceCurrency: "JPY", homeAmount: null },
      {
        localDate: "2027-01-01",
        localTime: "00:30",
        quantity: 2,
        homeAmount: "6.15",
        cardFeePercent: "2.5",
        edited: true,
      },
      {
        localDate: "2026-12-20",
        homeAmount: "26.00",
        usdAmount: "32.50",
        category: "shopping",
        note: "İznik çinisi",
      },
    ]);
  });

  it("yields the closed session", async () => {
    const [session] = (await loadSessionsById(await openFixture())).values();
    expect(session).toMatchObject({
      name: "Kadıköy ตลาด",
      state: "closed",
      dateRange: { startDate: "2026-12-20", endDate: "2027-01-01" },
    });
  });

  it("yields the settings", async () => {
    expect((await openFixture()).settings.getState()).toMatchObject(storageV1["berapa/settings"]);
  });
});

describe("storage format 1", () => {
  it.each([
    ["rateSet", "berapa/rate-set"],
    ["scanQuota", "berapa/scan-quota"],
    ["entitlement", "berapa/entitlement"],
    ["lastTimeZone", "berapa/last-time-zone"],
    ["diagnostics", "berapa/diagnostics"],
  ])("yields %s", async (storeName, key) => {
    expect((await openStorageFixture())[storeName].getState().value).toEqual(storageV1[key]);
  });
});

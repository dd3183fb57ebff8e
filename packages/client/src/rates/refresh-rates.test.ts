import { createFixedRateSet, FIXED_RATES } from "@berapa/dev/fakes/fake-rate-source";
import {
  createSeededServices,
  createTestStores,
  loadEntries,
  loadTestStores,
} from "@berapa/test/support/test-stores";
import { describe, expect, it } from "vitest";
import { BUNDLED_RATE_SET, createBundledRateSource } from "./bundled-rate-source";
import { refreshRates } from "./refresh-rates";

const entries = [{ sourceAmount: "16000", daysAgo: 90 }, { sourceAmount: "32000" }];

async function loadHomeAmounts(stores) {
  return (await loadEntries(stores)).map((entry) => entry.homeAmount);
}

describe("refreshRates", () => {
  it("converts the entries that were saved without rates", async () => {
    const stores = await createTestStores({ rateSet: null, entries });
    await refreshRates(stores);
    expect(await loadHomeAmounts(stores)).toEqual(["2.00", "1.00"]);
  });

  it("changes no converted entry", async () => {
    const stores = await createTestStores({ entries });
    stores.services.rateSource.setRates({ ...FIXED_RATES, USD: 5 });
    await refreshRates(stores);
    expect(await loadHomeAmounts(stores)).toEqual(["2.00", "1.00"]);
  });

  it("returns alreadyNewest for unchanged rates", async () => {
    expect(await refreshRates(await createTestStores())).toBe("alreadyNewest");
  });

  it("returns offline without a connection", async () => {
    const stores = await createTestStores();
    stores.services.connectivity.setOnline(false);
    expect(await refreshRates(stores)).toBe("offline");
  });

  it("returns bundledOnly for the bundled source", async () => {
    const services = await createSeededServices({ rateSet: BUNDLED_RATE_SET });
    const stores = await loadTestStores({ ...services, rateSource: createBundledRateSource() });
    expect(await refreshRates(stores)).toBe("bundledOnly");
  });
});

describe("launch with a bundled snapshot of 2027-01-05", () => {
  it.each([
    ["no cache", null, "2027-01-05"],
    ["an older cache", createFixedRateSet("2027-01-04T12:00:00Z"), "2027-01-05"],
    ["a newer cache", createFixedRateSet("2027-01-06T12:00:00Z"), "2027-01-06"],
  ])("uses the newest rates given %s", async (_name, rateSet, expectedDate) => {
    const services = await createSeededServices({ rateSet });
    const stores = await loadTestStores({
      ...services,
      bundledRateSet: createFixedRateSet("2027-01-05T12:00:00Z"),
    });
    expect(stores.rateSet.getState().value.date).toBe(expectedDate);
  });
});

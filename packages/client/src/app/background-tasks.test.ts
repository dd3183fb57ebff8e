import { createFixedRateSet } from "@berapa/dev/fakes/fake-rate-source";
import { createTestStores } from "@berapa/test/support/test-stores";
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { purchasePlan } from "../billing/billing-actions";
import { getIsPro } from "../billing/entitlement-status";
import { startBackgroundTasks } from "./background-tasks";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const oldRateSet = createFixedRateSet("2027-01-08T12:00:00Z");

beforeEach(() => vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] }));
afterEach(() => vi.useRealTimers());

async function startTasks(stores) {
  onTestFinished(startBackgroundTasks(stores));
  await vi.advanceTimersByTimeAsync(0);
}

async function resumeAppAfter(stores, durationMs) {
  stores.services.clock.advanceTime(durationMs);
  stores.services.lifecycle.resumeApp();
  await vi.advanceTimersByTimeAsync(0);
}

describe("today", () => {
  it("changes at local midnight with no restart", async () => {
    const stores = await createTestStores();
    stores.services.clock.setTimeZone("Asia/Bangkok");
    stores.services.clock.setTime("2027-01-09T16:59:58Z");
    await startTasks(stores);
    stores.services.clock.advanceTime(2000);
    await vi.advanceTimersByTimeAsync(2000);
    expect(stores.time.getState().localDate).toBe("2027-01-10");
  });

  it("follows a change of time zone on foreground", async () => {
    const stores = await createTestStores();
    await startTasks(stores);
    stores.services.clock.setTimeZone("Pacific/Auckland");
    await resumeAppAfter(stores, 0);
    expect(stores.time.getState().localDate).toBe("2027-01-10");
  });
});

describe("automatic rate refresh", () => {
  it("runs at launch when the cache is older than 12 hours", async () => {
    const stores = await createTestStores({ rateSet: oldRateSet });
    await startTasks(stores);
    expect(stores.rateSet.getState().value.date).toBe("2027-01-09");
  });

  it.each([
    [12, 0],
    [13, 1],
  ])("on foreground after %i hours makes %i requests", async (hourCount, expected) => {
    const stores = await createTestStores();
    await startTasks(stores);
    await resumeAppAfter(stores, hourCount * HOUR_MS);
    expect(stores.services.rateSource.getRequestCount()).toBe(expected);
  });

  it("makes no request while offline", async () => {
    const stores = await createTestStores({ rateSet: oldRateSet });
    stores.services.connectivity.setOnline(false);
    await startTasks(stores);
    expect(stores.services.rateSource.getRequestCount()).toBe(0);
  });

  it("runs when the connection returns", async () => {
    const stores = await createTestStores({ rateSet: null });
    stores.services.connectivity.setOnline(false);
    await startTasks(stores);
    stores.services.connectivity.setOnline(true);
    await vi.advanceTimersByTimeAsync(0);
    expect(stores.rateSet.getState().value.date).toBe("2027-01-09");
  });

  it("retries a failing source twice", async () => {
    const stores = await createTestStores({ rateSet: oldRateSet });
    stores.services.rateSource.setBehavior("failing");
    await startTasks(stores);
    await vi.advanceTimersByTimeAsync(30_000);
    expect(stores.services.rateSource.getRequestCount()).toBe(3);
  });
});

describe("a 30-day subscription", () => {
  it.each([
    ["offline", 33, true],
    ["offline", 34, false],
    ["succeeds", 31, false],
  ])(
    "with billing behaviour %s after %i days has isPro %s",
    async (behavior, dayCount, expected) => {
      const stores = await createTestStores();
      await startTasks(stores);
      await purchasePlan(stores, "monthly");
      stores.services.billing.setBehavior(behavior);
      await resumeAppAfter(stores, dayCount * DAY_MS);
      expect(getIsPro(stores)).toBe(expected);
    },
  );
});

import { createTestStores, restartStores } from "@berapa/test/support/test-stores";
import { describe, expect, it, vi } from "vitest";
import { purchasePlan, refreshEntitlement } from "./billing-actions";
import { getIsPro } from "./entitlement-status";

describe("purchasePlan", () => {
  it("unlocks Pro across a restart", async () => {
    const stores = await createTestStores();
    await purchasePlan(stores, "yearly");
    expect(getIsPro(await restartStores(stores))).toBe(true);
  });

  it("unlocks Pro when storage is full", async () => {
    const stores = await createTestStores();
    stores.services.storage.setWriteFailure(true);
    await purchasePlan(stores, "yearly");
    expect(getIsPro(stores)).toBe(true);
  });

  it.each(["cancelled", "failed", "timeout", "offline", "unavailable"])(
    "returns status %s",
    async (status) => {
      const stores = await createTestStores();
      stores.services.billing.setBehavior(status);
      expect(await purchasePlan(stores, "yearly")).toEqual({ status });
    },
  );
});

describe("refreshEntitlement", () => {
  it("ignores a result that predates a purchase", async () => {
    const stores = await createTestStores();
    const { billing } = stores.services;
    const freeEntitlement = await billing.getEntitlement();
    vi.spyOn(billing, "getEntitlement").mockImplementation(async () => {
      await purchasePlan(stores, "monthly");
      return freeEntitlement;
    });
    await refreshEntitlement(stores);
    expect(getIsPro(stores)).toBe(true);
  });
});

import { createTestStores, restartStores } from "@berapa/test/support/test-stores";
import { describe, expect, it } from "vitest";
import { updateSettings } from "../settings/settings-actions";
import { logError } from "./log-error";

describe("the diagnostics log", () => {
  it("records the time, event and error name", async () => {
    const stores = await createTestStores();
    logError("Render failed", new RangeError("message"));
    expect(stores.diagnostics.getState().value[0].split("\n")[0]).toBe(
      "2027-01-09T12:00:00.000Z Render failed: RangeError",
    );
  });

  it("leaves out the error message", async () => {
    const stores = await createTestStores();
    logError("Render failed", new Error("Rp 15.000\n at Warung Made"));
    expect(stores.diagnostics.getState().value[0]).not.toMatch(/15\.000|Warung/);
  });

  it("keeps at most 50 records", async () => {
    const stores = await createTestStores();
    for (let index = 0; index < 60; index += 1) {
      logError("Render failed", null);
    }
    expect(stores.diagnostics.getState().value).toHaveLength(50);
  });

  it("is erased from storage on opt-out", async () => {
    const stores = await createTestStores();
    logError("Render failed", null);
    await updateSettings(stores, { diagnosticsOptIn: false });
    expect((await restartStores(stores)).services.storage.values.has("berapa/diagnostics")).toBe(
      false,
    );
  });

  it("records nothing after opt-out", async () => {
    const stores = await createTestStores({ settings: { diagnosticsOptIn: false } });
    logError("Render failed", null);
    expect(stores.diagnostics.getState().value).toBeNull();
  });
});

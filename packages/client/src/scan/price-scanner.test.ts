import { getRemainingScanCount } from "@berapa/core/quota/scan-quota";
import { waitForDuration } from "@berapa/dev/fakes/wait";
import { createTestStores } from "@berapa/test/support/test-stores";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createPriceScanner } from "./price-scanner";

const GEOMETRY = {
  previewSize: { width: 400, height: 800 },
  framingBox: { x: 40, y: 280, width: 320, height: 160 },
};

async function createTestScanner(seedState) {
  const stores = await createTestStores(seedState);
  const scanner = createPriceScanner(stores);
  return {
    ...stores.services,
    cancelScan: scanner.cancelScan,
    scanPrice: () => scanner.scanPrice(GEOMETRY),
    getRemainingCount: () =>
      getRemainingScanCount(stores.scanQuota.getState().value ?? [], "2027-01-09"),
  };
}

function delayNextRecognition(textRecognizer, delayMs) {
  const { recognizeLines } = textRecognizer;
  vi.spyOn(textRecognizer, "recognizeLines").mockImplementationOnce(async (frame) => {
    await waitForDuration(delayMs);
    return recognizeLines(frame);
  });
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

it("reads a bare number in the source currency", async () => {
  const { scanPrice, textRecognizer } = await createTestScanner({
    settings: { sourceCurrency: "THB" },
  });
  textRecognizer.setLines("120.-");

  expect(await scanPrice()).toEqual({
    status: "accepted",
    amount: "120",
    currencyCode: "THB",
    rawText: "120.-",
  });
});

it.each([
  ["Rp 15.000", 4],
  ["Promo", 5],
])("leaves the quota after reading %j at %i", async (text, expected) => {
  const { scanPrice, textRecognizer, getRemainingCount } = await createTestScanner();
  textRecognizer.setLines(text);

  await scanPrice();

  expect(getRemainingCount()).toBe(expected);
});

it.each([
  ["Rp 15.000", ["shutter"]],
  ["Promo", ["shutter", "scanRejected"]],
])("after reading %j plays the haptic events %j", async (text, expected) => {
  const { scanPrice, textRecognizer, haptics } = await createTestScanner();
  textRecognizer.setLines(text);

  await scanPrice();

  expect(haptics.playedEvents).toEqual(expected);
});

it("captures nothing when the quota is used", async () => {
  const { scanPrice, camera } = await createTestScanner({ usedScanCount: 5 });

  expect(await scanPrice()).toEqual({ status: "quotaUsed" });
  expect(camera.getCaptureCount()).toBe(0);
});

it("ignores a second scan while one is in flight", async () => {
  const { scanPrice, camera } = await createTestScanner();

  const outcomes = await Promise.all([scanPrice(), scanPrice()]);

  expect(outcomes.map(({ status }) => status)).toEqual(["accepted", "ignored"]);
  expect(camera.getCaptureCount()).toBe(1);
});

it.each([
  [4999, "accepted", 4],
  [5001, "rejected", 5],
])("treats a result after %i ms as %s", async (delayMs, expectedStatus, expectedCount) => {
  const { scanPrice, textRecognizer, getRemainingCount } = await createTestScanner();
  delayNextRecognition(textRecognizer, delayMs);

  const outcome = scanPrice();
  await vi.advanceTimersByTimeAsync(10_000);

  expect((await outcome).status).toBe(expectedStatus);
  expect(getRemainingCount()).toBe(expectedCount);
});

it("scans again after a timeout", async () => {
  const { scanPrice, textRecognizer } = await createTestScanner();
  delayNextRecognition(textRecognizer, 60_000);
  void scanPrice();
  await vi.advanceTimersByTimeAsync(5000);

  expect((await scanPrice()).status).toBe("accepted");
});

it("does not count a cancelled scan", async () => {
  const { scanPrice, cancelScan, getRemainingCount } = await createTestScanner();

  const outcome = scanPrice();
  cancelScan();

  expect(await outcome).toEqual({ status: "ignored" });
  expect(getRemainingCount()).toBe(5);
});

it("rejects the scan when the recognizer fails", async () => {
  const { scanPrice, textRecognizer } = await createTestScanner();
  textRecognizer.setBehavior("failing");

  expect(await scanPrice()).toEqual({ status: "rejected", reason: "noPrice" });
});

it("rejects the scan when the capture fails", async () => {
  const { scanPrice, camera } = await createTestScanner();
  vi.spyOn(camera, "captureFrame").mockRejectedValue(new Error("Capture failed"));

  expect(await scanPrice()).toEqual({ status: "rejected", reason: "noPrice" });
});

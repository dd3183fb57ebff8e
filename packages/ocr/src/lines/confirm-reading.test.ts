import { createReading } from "@berapa/test/support/create-reading";
import { expect, it, vi } from "vitest";
import { getDigitConfidence, getText } from "../recognition/line-character";
import { confirmReading } from "./confirm-reading";

function confirmTexts(texts) {
  const [first, ...others] = texts.map((text) => createReading(text, 0.95));
  return confirmReading(
    first,
    others.map((reading) => async () => reading),
  );
}

it.each([
  [0.95, 1],
  [0.85, 3],
])("at confidence %d, reads an agreeing line %d more times", async (confidence, expectedCount) => {
  const readAgain = vi.fn(async () => createReading("120", confidence));
  await confirmReading(createReading("120", confidence), [readAgain, readAgain, readAgain]);
  expect(readAgain).toHaveBeenCalledTimes(expectedCount);
});

it("treats a dot and a comma as the same separator", async () => {
  expect(getDigitConfidence(await confirmTexts(["29.90", "29,90"]))).toBe(0.95);
});

it("replaces a first reading that three others contradict", async () => {
  expect(getText(await confirmTexts(["72", "72 rb", "72 rb", "72 rb"]))).toBe("72 rb");
});

it.each([
  ["an even split", ["18", "8", "18", "8"]],
  ["a price that only one reading shows", ["Sapi", "38", "Sapi", "Sapi"]],
  ["a separator that one reading shows", ["152.00", "15200", "15200", "15200"]],
  ["a multiplier that one reading shows", ["62k", "62", "62", "62"]],
])("returns confidence 0 for %s", async (_description, texts) => {
  expect((await confirmTexts(texts))[0]).toMatchObject({
    text: expect.stringMatching(/\d/),
    confidence: 0,
  });
});

it("keeps a sign that two readings show", async () => {
  expect((await confirmTexts(["25", "€25", "€25"]))[0]).toMatchObject({
    text: "€",
    confidence: 0.95,
  });
});

it.each([
  ["only one reading shows", ["€25", "25", "25"]],
  ["another reading contradicts", ["€25", "£25", "€25"]],
])("returns confidence 0 for a sign that %s", async (_description, texts) => {
  expect((await confirmTexts(texts))[0]).toMatchObject({ text: "€", confidence: 0 });
});

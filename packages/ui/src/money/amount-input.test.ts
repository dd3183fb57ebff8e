import { describe, expect, it } from "vitest";
import {
  applyKeypadKey,
  createAmountInput,
  limitFractionDigits,
  parseAmountInput,
} from "./amount-input";

const TWO_DECIMALS = { fractionDigitCount: 2, maxAmount: "100000" };
const ZERO_DECIMALS = { fractionDigitCount: 0, maxAmount: "100000" };

describe("applyKeypadKey", () => {
  it.each([
    ["12", "9", "129"],
    ["15", "000", "15000"],
    ["12", "decimal", "12."],
    ["0.", "0", "0.0"],
  ])("appends to %j the key %s", (inputText, key, expected) => {
    expect(applyKeypadKey(inputText, key, TWO_DECIMALS)).toBe(expected);
  });

  it.each([
    ["0", "5", "5"],
    ["0", "0", "0"],
    ["", "000", "0"],
  ])("drops leading zeros from %j after the key %s", (inputText, key, expected) => {
    expect(applyKeypadKey(inputText, key, ZERO_DECIMALS)).toBe(expected);
  });

  it("inserts a zero before a leading decimal separator", () => {
    expect(applyKeypadKey("", "decimal", TWO_DECIMALS)).toBe("0.");
  });

  it("ignores a second decimal separator", () => {
    expect(applyKeypadKey("1.5", "decimal", TWO_DECIMALS)).toBe("1.5");
  });

  it("ignores the decimal separator when fractionDigitCount is 0", () => {
    expect(applyKeypadKey("15", "decimal", ZERO_DECIMALS)).toBe("15");
  });

  it("ignores a digit beyond fractionDigitCount", () => {
    expect(applyKeypadKey("1.25", "9", TWO_DECIMALS)).toBe("1.25");
  });

  it("accepts exactly maxAmount", () => {
    expect(applyKeypadKey("10000", "0", ZERO_DECIMALS)).toBe("100000");
  });

  it("ignores a digit that exceeds maxAmount", () => {
    expect(applyKeypadKey("10000", "1", ZERO_DECIMALS)).toBe("10000");
  });

  it.each([
    ["1.5", "1."],
    ["1", ""],
    ["", ""],
  ])("removes the last character of %j on backspace", (inputText, expected) => {
    expect(applyKeypadKey(inputText, "backspace", TWO_DECIMALS)).toBe(expected);
  });

  it("removes every character on clear", () => {
    expect(applyKeypadKey("12.5", "clear", TWO_DECIMALS)).toBe("");
  });
});

describe("parseAmountInput", () => {
  it.each([
    ["12.", "12"],
    ["0.50", "0.5"],
  ])("normalizes %j to %j", (inputText, expected) => {
    expect(parseAmountInput(inputText)).toBe(expected);
  });

  it.each(["", "0", "0.", "0.00"])("returns null for %j", (inputText) => {
    expect(parseAmountInput(inputText)).toBeNull();
  });
});

it.each([
  ["50.00", "50"],
  ["1299.90", "1299.9"],
  [null, ""],
])("creates the input text for the amount %j", (amount, expected) => {
  expect(createAmountInput(amount)).toBe(expected);
});

it.each([
  ["12.5", 0, "13"],
  ["12.", 0, "12"],
  ["4.714", 2, "4.71"],
  ["12.", 2, "12."],
  ["", 0, ""],
])("limits %j to %i fraction digits", (inputText, fractionDigitCount, expected) => {
  expect(limitFractionDigits(inputText, fractionDigitCount)).toBe(expected);
});

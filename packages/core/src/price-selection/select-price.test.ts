import { describe, expect, it } from "vitest";
import { createTextLine } from "../recognition/create-text-line";
import { selectPrice } from "./select-price";

const FRAMING_BOX = { x: 0, y: 0, width: 600, height: 300 };

function createLine(text, { centerX = 300, centerY = 150, height = 40, confidence = 1 } = {}) {
  const width = (text.length * height) / 2;
  const box = { x: centerX - width / 2, y: centerY - height / 2, width, height };
  return createTextLine({ text, box, confidence });
}

function updateCharacters(line, substring, changes) {
  const startIndex = line.text.lastIndexOf(substring);
  const characters = line.characters.map((character, index) =>
    index >= startIndex && index < startIndex + substring.length
      ? { ...character, ...changes }
      : character,
  );
  return { ...line, characters };
}

function readLines(lines, sourceCurrency = "TRY") {
  return selectPrice({ lines, framingBox: FRAMING_BOX, sourceCurrency });
}

const UPPER_ROW = { centerY: 100 };
const LOWER_ROW = { centerY: 200 };
const BOTTOM_ROW = { centerY: 260 };
const SMALL_PRINT = { centerY: 260, height: 16 };

it("returns the amount, the currency and the text of the line", () => {
  expect(readLines([createLine("Kopi Rp 15.000")])).toEqual({
    status: "accepted",
    amount: "15000",
    currencyCode: "IDR",
    rawText: "Kopi Rp 15.000",
  });
});

it("rejects a frame without digits", () => {
  expect(readLines([createLine("HARGA")])).toEqual({ status: "rejected", reason: "noPrice" });
});

it("rejects more than 2,000 characters", () => {
  const lines = [createLine("25 TL"), createLine("a".repeat(1996), SMALL_PRINT)];
  expect(readLines(lines).reason).toBe("noPrice");
});

describe("ranking", () => {
  it("prefers clearly taller digits to central ones", () => {
    const lines = [createLine("35 TL"), createLine("45 TL", { centerY: 50, height: 60 })];
    expect(readLines(lines).amount).toBe("45");
  });

  it("rejects a price that is only 1.3 times as tall as a more central one", () => {
    const lines = [createLine("35 TL"), createLine("45 TL", { centerY: 50, height: 52 })];
    expect(readLines(lines).reason).toBe("multiplePrices");
  });

  it("prefers the central price among similar heights", () => {
    const lines = [createLine("45 TL", { centerY: 50, height: 44 }), createLine("35 TL")];
    expect(readLines(lines).amount).toBe("35");
  });

  it.each(["45 TL", "45", "35 €", "4S,00 TL"])("rejects a tie between 35 TL and %s", (text) => {
    const lines = [createLine("35 TL", UPPER_ROW), createLine(text, LOWER_ROW)];
    expect(readLines(lines).reason).toBe("multiplePrices");
  });

  it.each(["35 TL 45 TL 55 TL", "S 50 M 60 L 70"])(
    "rejects the prices in one line of %j",
    (text) => {
      expect(readLines([createLine(text)]).reason).toBe("multiplePrices");
    },
  );

  it("rejects two prices when the more central one is off centre too", () => {
    const lines = [createLine("35", { centerX: 210 }), createLine("45", { centerX: 540 })];
    expect(readLines(lines).reason).toBe("multiplePrices");
  });

  it("merges equal values", () => {
    const lines = [createLine("35,00 TL", UPPER_ROW), createLine("₺35", LOWER_ROW)];
    expect(readLines(lines).amount).toBe("35");
  });

  it.each(["179,80 TL/kg", "Kg fiyatı: 179,80", "Was 120 TL"])("ranks %j lower", (text) => {
    const lines = [createLine(text, UPPER_ROW), createLine("89,90 TL", LOWER_ROW)];
    expect(readLines(lines).amount).toBe("89.9");
  });

  it("selects a unit price that is much taller than the other price", () => {
    expect(readLines([createLine("49,90 TL/kg"), createLine("5 TL", SMALL_PRINT)]).amount).toBe(
      "49.9",
    );
  });

  it.each(["179 TL/kg", "350"])("does not replace the central %j with another row", (text) => {
    expect(readLines([createLine(text), createLine("25 TL", BOTTOM_ROW)]).reason).toBe(
      "multiplePrices",
    );
  });

  it("ignores a central plain number on the row of a price", () => {
    const lines = [createLine("600"), createLine("35 TL", { centerX: 530 })];
    expect(readLines(lines).amount).toBe("35");
  });

  it("ranks a struck-through price lower", () => {
    const formerPrice = updateCharacters(createLine("120 TL"), "120", { defect: "struckThrough" });
    expect(readLines([formerPrice, createLine("99 TL", BOTTOM_ROW)]).amount).toBe("99");
  });

  it("rejects a tall number in a name above a smaller price", () => {
    expect(readLines([createLine("Menü 2"), createLine("150 TL", SMALL_PRINT)]).reason).toBe(
      "multiplePrices",
    );
  });

  it.each([
    ["1,299.90", "ambiguousFormat"],
    ["50-80 TL", "multiplePrices"],
    ["0,00 TL", "outOfRange"],
  ])("rejects the dominant %j instead of selecting a smaller price", (text, expectedReason) => {
    expect(readLines([createLine(text), createLine("5 TL", SMALL_PRINT)]).reason).toBe(
      expectedReason,
    );
  });

  it("ignores a taller weight", () => {
    expect(readLines([createLine("500 g"), createLine("5 TL", SMALL_PRINT)]).amount).toBe("5");
  });
});

describe("confidence and defects", () => {
  it("accepts confidence 0.8", () => {
    expect(readLines([createLine("25 TL", { confidence: 0.8 })]).amount).toBe("25");
  });

  it("rejects one digit at confidence 0.79", () => {
    const line = updateCharacters(createLine("125 TL"), "2", { confidence: 0.79 });
    expect(readLines([line]).reason).toBe("lowConfidence");
  });

  it("ignores the confidence of other characters", () => {
    const line = updateCharacters(createLine("Çay 25 TL"), "Çay", { confidence: 0.3 });
    expect(readLines([line]).amount).toBe("25");
  });

  it.each([
    ["blurred", "blurred"],
    ["cutOff", "cutOff"],
    ["partlyRead", "lowConfidence"],
  ])("rejects the defect %s instead of selecting a smaller price", (defect, expectedReason) => {
    const line = updateCharacters(createLine("125 TL"), "5", { defect });
    expect(readLines([line, createLine("5 TL", SMALL_PRINT)]).reason).toBe(expectedReason);
  });

  it.each([
    ["TRY", "rejected"],
    ["EUR", "accepted"],
  ])("with source %s, a price with an uncertain € is %s", (sourceCurrency, expectedStatus) => {
    const line = updateCharacters(createLine("€25"), "€", { confidence: 0.4 });
    expect(readLines([line], sourceCurrency).status).toBe(expectedStatus);
  });

  it.each(["9", "179 TL/kg"])("rejects %j alone in small print", (text) => {
    expect(readLines([createLine(text, SMALL_PRINT)]).reason).toBe("noPrice");
  });

  it("rejects a plain number beside much taller text", () => {
    expect(
      readLines([createLine("7", { centerY: 50, height: 30 }), createLine("S", { height: 90 })])
        .reason,
    ).toBe("noPrice");
  });

  it.each([
    ["USD", "accepted"],
    ["THB", "rejected"],
  ])("with source %s, a bare fraction is %s", (sourceCurrency, expectedStatus) => {
    expect(readLines([createLine(".58")], sourceCurrency).status).toBe(expectedStatus);
  });

  it("rejects a lone struck-through price", () => {
    const line = updateCharacters(createLine("120 TL"), "120", { defect: "struckThrough" });
    expect(readLines([line]).reason).toBe("noPrice");
  });
});

describe("small digits", () => {
  it("rejects small digits that a stray symbol separates from the number", () => {
    const line = updateCharacters(createLine("137*40"), "40", { isSmall: true });
    expect(readLines([line]).reason).toBe("ambiguousFormat");
  });

  it.each([
    ["4990", "90", "TRY", "49.9"],
    ["49,90", "90", "TRY", "49.9"],
    ["1.29990", "90", "TRY", "1299.9"],
    ["20000", "000", "IDR", "20000"],
  ])("reads %s with small %s in %s as %s", (text, smallDigits, sourceCurrency, expected) => {
    const line = updateCharacters(createLine(text), smallDigits, { isSmall: true });
    expect(readLines([line], sourceCurrency).amount).toBe(expected);
  });

  it.each([
    ["499", "9", "TRY"],
    ["49900", "900", "TRY"],
    ["2000", "00", "IDR"],
  ])("rejects %s with small %s in %s", (text, smallDigits, sourceCurrency) => {
    const line = updateCharacters(createLine(text), smallDigits, { isSmall: true });
    expect(readLines([line], sourceCurrency).reason).toBe("ambiguousFormat");
  });
});

describe("framing box", () => {
  it("ignores a taller price in the margin", () => {
    const lines = [createLine("25 TL"), createLine("99 TL", { centerY: -40, height: 70 })];
    expect(readLines(lines).amount).toBe("25");
  });

  it("rejects a price that is mostly outside", () => {
    expect(readLines([createLine("1.299,90", { centerX: -20 })]).reason).toBe("cutOff");
  });
});

describe("a mark on another line", () => {
  it.each([
    ["€", "EUR"],
    ["SEK", "SEK"],
    ["Prices in USD", "USD"],
  ])("overrides the source currency: %j", (text, expected) => {
    expect(readLines([createLine("25"), createLine(text, SMALL_PRINT)]).currencyCode).toBe(
      expected,
    );
  });

  it("yields to an adjacent mark", () => {
    expect(readLines([createLine("฿25"), createLine("€", SMALL_PRINT)]).currencyCode).toBe("THB");
  });

  it("does not apply when it belongs to another number", () => {
    expect(readLines([createLine("250"), createLine("€5", SMALL_PRINT)]).currencyCode).toBe("TRY");
  });

  it.each([{ confidence: 0.4 }, { defect: "cutOff" }])("does not apply with %j", (changes) => {
    const markLine = updateCharacters(createLine("EUR", SMALL_PRINT), "EUR", changes);
    expect(readLines([createLine("25"), markLine]).currencyCode).toBe("TRY");
  });

  it("does not apply from outside the framing box", () => {
    expect(readLines([createLine("25"), createLine("€", { centerY: 340 })]).currencyCode).toBe(
      "TRY",
    );
  });

  it("causes a rejection when it conflicts with another", () => {
    expect(readLines([createLine("25"), createLine("€ $", SMALL_PRINT)]).reason).toBe(
      "ambiguousFormat",
    );
  });
});

import { selectPrice } from "@berapa/core/price-selection/select-price";
import { describe, expect, it } from "vitest";
import { renderTag } from "../tags/render-tag";
import { createNodeTextRecognizer } from "./node-text-recognizer";

const recognizer = createNodeTextRecognizer();

const RUPIAH_PRICE = { prefix: "Rp ", digits: "15.000" };

async function scanFrame(frame, sourceCurrency = "IDR") {
  const lines = await recognizer.recognizeLines(frame);
  const reading = selectPrice({ lines, framingBox: frame.framingBox, sourceCurrency });
  return reading.status === "accepted"
    ? `${reading.amount} ${reading.currencyCode}`
    : reading.reason;
}

async function scanTag(tag, sourceCurrency) {
  return scanFrame(await renderTag(tag), sourceCurrency);
}

it.each([
  [RUPIAH_PRICE, "IDR", "15000 IDR"],
  [{ digits: "15", suffix: "rb" }, "IDR", "15000 IDR"],
  [{ digits: "72", suffix: " rb", affixHeight: 0.5 }, "IDR", "72000 IDR"],
  [{ digits: "1.299,90", suffix: " TL" }, "TRY", "1299.9 TRY"],
  [{ digits: "120", suffix: ".-" }, "THB", "120 THB"],
])("reads the format %j", async (price, sourceCurrency, expected) => {
  expect(await scanTag({ price }, sourceCurrency)).toBe(expected);
});

it.each([
  [{ prefix: "฿", digits: "544" }, "544 THB"],
  [{ digits: "85", suffix: " บาท" }, "85 THB"],
  [{ prefix: "₺", digits: "75" }, "75 TRY"],
  [{ prefix: "€", digits: "25" }, "25 EUR"],
  [{ prefix: "£", digits: "2.35" }, "2.35 GBP"],
  [{ digits: "45.000", suffix: "₫" }, "45000 VND"],
  [{ prefix: "₹", digits: "349" }, "349 INR"],
  [{ prefix: "₩", digits: "4,500" }, "4500 KRW"],
  [{ prefix: "₱", digits: "67.50" }, "67.5 PHP"],
])("lets the sign of %j override the source currency", async (price, expected) => {
  expect(await scanTag({ price }, "IDR")).toBe(expected);
});

describe("small digits", () => {
  it.each([
    ["raised", 0.35],
    ["raised", 0.7],
    ["baseline", 0.5],
  ])("reads %s cents at %d of the digit height", async (smallDigitPosition, smallDigitHeight) => {
    const price = { digits: "49", smallDigits: "90", smallDigitPosition, smallDigitHeight };
    expect(await scanTag({ price }, "TRY")).toBe("49.9 TRY");
  });

  it("reads small thousands", async () => {
    expect(await scanTag({ price: { digits: "20", smallDigits: ".000" } })).toBe("20000 IDR");
  });

  it("rejects small cents that are blurred", async () => {
    const price = { digits: "49", smallDigits: "90", smallDigitHeight: 0.25 };
    expect(await scanTag({ price, digitHeightRatio: 0.12, blurRatio: 0.05 }, "TRY")).toBe(
      "blurred",
    );
  });

  it("rejects cents that are too small to read", async () => {
    const price = { digits: "49", smallDigits: "90", smallDigitHeight: 0.22 };
    expect(await scanTag({ price, digitHeightRatio: 0.12, blurRatio: 0.035 }, "TRY")).toBe(
      "lowConfidence",
    );
  });
});

it.each([
  ["tilted 15° clockwise", { tiltDegrees: 15 }],
  ["tilted 15° counterclockwise", { tiltDegrees: -15 }],
  [
    "in light text on dark",
    { colors: { text: "#f4f0e4", label: "#22262a", surroundings: "#6b4c30" } },
  ],
  ["in dim light", { exposure: 0.2 }],
  [
    "in dot-matrix print",
    { isDotMatrix: true, faceName: "SpaceMono_400Regular", digitHeightRatio: 0.12 },
  ],
  ["that fills the frame", { digitHeightRatio: 0.9 }],
  ["at a tenth of the frame's height", { digitHeightRatio: 0.1 }],
  [
    "on a cluttered label",
    { productName: "Kopi 200 g", oldPrice: "19.900", unitPrice: "Rp75.000/kg", hasBarcode: true },
  ],
])("reads a price %s", async (_condition, tag) => {
  expect(await scanTag({ price: RUPIAH_PRICE, ...tag })).toBe("15000 IDR");
});

describe("rejections", () => {
  it("rejects a blurred price", async () => {
    expect(
      await scanTag({ price: { digits: "249" }, digitHeightRatio: 0.15, blurRatio: 0.1 }),
    ).toBe("blurred");
  });

  it("rejects a legible digit beside a blurred multiplier", async () => {
    const price = { digits: "8", suffix: " ribu", affixHeight: 0.56 };
    const tag = { price, faceName: "Prompt_500Medium", digitHeightRatio: 0.29, blurRatio: 0.12 };
    expect(await scanTag(tag)).toBe("blurred");
  });

  it.each(["left", "right"])("rejects a price that the %s edge cuts", async (edge) => {
    expect(
      await scanTag({ price: { digits: "342.750" }, cutOff: { edge, hiddenDigitCount: 1 } }),
    ).toBe("cutOff");
  });

  it.each([
    [1, 1],
    [640, 320],
    [8, 2000],
  ])("finds no price in a black %d×%d frame", async (width, height) => {
    const framingBox = { x: 0, y: 0, width, height };
    expect(
      await scanFrame({ width, height, pixels: new Uint8Array(width * height * 4), framingBox }),
    ).toBe("noPrice");
  });
});

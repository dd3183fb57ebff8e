import { describe, expect, it } from "vitest";
import { selectPriceInText } from "../price-selection/select-price-in-text";

/** "15000 IDR", or the rejection reason. */
function readPrice(text, sourceCurrency) {
  const reading = selectPriceInText(text, sourceCurrency);
  return reading.status === "accepted"
    ? `${reading.amount} ${reading.currencyCode}`
    : reading.reason;
}

describe("separators", () => {
  it.each([
    ["15. 500", "IDR", "15500 IDR"],
    ["Rp 15,000", "IDR", "15000 IDR"],
    ["1.299", "TRY", "1299 TRY"],
    ["52,380 €", "EUR", "52380 EUR"],
    ["64 000 руб.", "RUB", "64000 RUB"],
    ["450 500 ₫", "VND", "450500 VND"],
    ["₹1,23,456", "INR", "123456 INR"],
  ])("reads a thousands group in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["49,95 TL", "TRY", "49.95 TRY"],
    ["49.95 TL", "TRY", "49.95 TRY"],
    ["KD 1.250", "KWD", "1.25 KWD"],
    [",89 €", "EUR", "0.89 EUR"],
  ])("reads a decimal mark in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["1.299,90 TL", "TRY", "1299.9 TRY"],
    ["1,299.90", "THB", "1299.9 THB"],
    ["Rp15.000,00", "IDR", "15000 IDR"],
    ["1 299,00 zł", "PLN", "1299 PLN"],
    ["CHF 1’299.50", "CHF", "1299.5 CHF"],
  ])("reads both marks in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["120.-", "THB", "120 THB"],
    ["45,–", "TRY", "45 TRY"],
    ["1,350-.", "THB", "1350 THB"],
    ["Rs. 1,299/-", "INR", "1299 INR"],
    ["25:-", "SEK", "25 SEK"],
  ])("reads a whole-amount ending in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["42€ 50", "EUR", "42.5 EUR"],
    ["216, 75 TL", "TRY", "216.75 TRY"],
    ["Rp 15. 000", "IDR", "15000 IDR"],
    ["5 lira 5 kuruş", "TRY", "5.05 TRY"],
  ])("joins detached digits in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["1,299.90", "TRY"],
    ["1.250", "USD"],
    ["Rp 15.00", "IDR"],
  ])("rejects a style of another currency in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("ambiguousFormat");
  });

  it.each([
    ["12,34,5 TL", "TRY"],
    ["Rp 15.0000", "IDR"],
    ["000", "IDR"],
    ["49, TL", "TRY"],
  ])("rejects a malformed number in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("ambiguousFormat");
  });

  it.each([
    ["299 90 TL", "TRY"],
    ["2 150.00", "THB"],
    ["100, 200 €", "EUR"],
    ["1,859 €/l", "EUR"],
  ])("rejects digits with two readings in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("ambiguousFormat");
  });
});

describe("multipliers", () => {
  it.each([
    ["25K", "IDR", "25000 IDR"],
    ["15rb", "IDR", "15000 IDR"],
    ["15 ribu", "IDR", "15000 IDR"],
    ["2jt", "IDR", "2000000 IDR"],
    ["7 bin TL", "TRY", "7000 TRY"],
    ["3แสนบาท", "THB", "300000 THB"],
    ["2 พันล้านบาท", "THB", "2000000000 THB"],
  ])("applies the multiplier in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["1.5jt", "IDR", "1500000 IDR"],
    ["1,5jt", "IDR", "1500000 IDR"],
    ["1.459 ล้าน", "THB", "1459000 THB"],
  ])("reads decimals before the multiplier in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["IDR 1.250K", "IDR", "1250000 IDR"],
    ["1,300 ล้าน", "THB", "1300000000 THB"],
  ])("reads a group before the multiplier in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["75 KURUŞ", "TRY", "0.75 TRY"],
    ["99¢", "USD", "0.99 USD"],
    ["50p", "GBP", "0.5 GBP"],
  ])("converts minor units in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["Rp 2 M", "IDR"],
    ["Rp 13 Rlbu", "IDR"],
    ["25,-K", "IDR"],
    ["2 bin 500", "TRY"],
    ["2 พันธุ์", "THB"],
    ["500 K", "MMK"],
  ])("rejects an uncertain multiplier in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("ambiguousFormat");
  });
});

describe("currency marks", () => {
  it.each([
    ["Rp 15.000", "THB", "15000 IDR"],
    ["฿120", "IDR", "120 THB"],
    ["175 LİRA", "EUR", "175 TRY"],
    ["THB 1,290", "TRY", "1290 THB"],
    ["ราคา๑๒๐บาทค่ะ", "USD", "120 THB"],
    ["Euro price 25", "TRY", "25 EUR"],
  ])("overrides the source currency in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["$12.50", "AUD", "12.5 AUD"],
    ["$12.50", "THB", "12.5 USD"],
    ["US $12", "AUD", "12 USD"],
    ["CAD $12", "USD", "12 CAD"],
    ["kr. 49,95", "DKK", "49.95 DKK"],
  ])("resolves a shared mark in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["AQUA 1 BTL 4.500", "IDR", "4500 IDR"],
    ["MIE CUP 5.500", "IDR", "5500 IDR"],
    ["MUST TRY 45K", "IDR", "45000 IDR"],
  ])(
    "ignores a mark that is a word or part of one in %j, source %s",
    (text, sourceCurrency, expected) => {
      expect(readPrice(text, sourceCurrency)).toBe(expected);
    },
  );

  it.each([
    ["Paket 2 Rp 25000", "THB", "25000 IDR"],
    ["5 TL 100 gr", "EUR", "5 TRY"],
  ])("assigns a mark between two numbers in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["¥500", "TRY"],
    ["€12 USD", "EUR"],
    ["KD 1.250", "EUR"],
  ])("rejects an undetermined currency in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("ambiguousFormat");
  });
});

describe("non-prices", () => {
  it.each([
    ["2 kg", "IDR"],
    ["%50", "TRY"],
    ["ลด 50%", "THB"],
    ["30'lu", "TRY"],
    ["500 กรัม", "THB"],
  ])("rejects a quantity in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("noPrice");
  });

  it.each([
    ["12.05.2027", "TRY"],
    ["08.00-22.00", "IDR"],
    ["18:30", "THB"],
    ["SAAT 14.35", "TRY"],
  ])("rejects a date or time in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("noPrice");
  });

  it.each([
    ["8992761111120", "IDR"],
    ["(021) 555 1234", "IDR"],
    ["โทร 081-234-5678", "THB"],
    ["Ticket:74", "THB"],
  ])("rejects an identifier in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("noPrice");
  });

  it.each([
    ["-10,00 TL", "TRY"],
    ["*-10,00", "TRY"],
    ["Rp -5.000", "IDR"],
    ["(5.000)", "IDR"],
    ["50.00-", "THB"],
  ])("rejects a negative amount in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("noPrice");
  });

  it.each([
    ["50-80rb", "IDR"],
    ["50/60", "THB"],
    ["2/$5", "USD"],
    ["10 s/d 15 ribu", "IDR"],
  ])("rejects a range or offer in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("multiplePrices");
  });

  it.each([
    ["Rp 15.0O0", "IDR"],
    ["l5.000", "IDR"],
    ["B.810", "THB"],
    ["T.810", "TRY"],
    ["Rp 15.OOO", "IDR"],
    ["O,99 TL", "TRY"],
  ])("repairs no letter in %j, source %s", (text, sourceCurrency) => {
    expect(readPrice(text, sourceCurrency)).toBe("ambiguousFormat");
  });

  it.each([
    ["Rp 0", "IDR", "outOfRange"],
    ["Rp 1.000.000.000.001", "IDR", "outOfRange"],
    ["Rp 1.000.000.000.000", "IDR", "1000000000000 IDR"],
  ])("limits the amount in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });

  it.each([
    ["Beras 2 kg Rp 32.500", "IDR", "32500 IDR"],
    ["%20 indirim 79,90 TL", "TRY", "79.9 TRY"],
    ["79,90 %20", "TRY", "79.9 TRY"],
    ["1. Nasi Goreng - 25.000", "IDR", "25000 IDR"],
    ["Paket 2 25K", "IDR", "25000 IDR"],
    ["Rp 8.900/100 gr", "IDR", "8900 IDR"],
  ])("finds the price among other numbers in %j, source %s", (text, sourceCurrency, expected) => {
    expect(readPrice(text, sourceCurrency)).toBe(expected);
  });
});

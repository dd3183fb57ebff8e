import fc from "fast-check";
import { expect, it } from "vitest";
import {
  CURRENCY_CODES,
  getMinorUnitCount,
  getSeparatorStyles,
} from "../currencies/currency-table";
import { Decimal } from "../money/decimal";
import { selectPriceInText } from "../price-selection/select-price-in-text";
import { joinNumbers } from "./join-numbers";
import { readExpressions } from "./read-expressions";
import { tokenizeLine } from "./tokenize-line";

fc.configureGlobal({ seed: 4217, numRuns: 2000 });

const formattedPriceArbitrary = fc
  .record({
    currencyCode: fc.constantFrom(...CURRENCY_CODES),
    minorUnits: fc.integer({ min: 1, max: 999_999_999 }),
    styleIndex: fc.nat(),
  })
  .map(({ currencyCode, minorUnits, styleIndex }) => {
    const styles = getSeparatorStyles(currencyCode);
    const { groupMark, decimalMark } = styles[styleIndex % styles.length];
    const minorUnitCount = getMinorUnitCount(currencyCode);
    const amount = new Decimal(minorUnits).dividedBy(10 ** minorUnitCount);
    const text = amount
      .toNumber()
      .toLocaleString("en-US", { minimumFractionDigits: minorUnitCount })
      .replace(/[,.]/g, (mark) => (mark === "," ? groupMark : decimalMark));
    return { currencyCode, amount: amount.toFixed(), text };
  });

const priceFragmentArbitrary = fc.constantFrom(
  ..."0159 .,-/:%'$฿⁰⁹๕",
  "000",
  "Rp",
  "TL",
  "rb",
  "kg",
  "ล้าน",
  "kuruş",
);
const textArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: priceFragmentArbitrary }),
);

it("reads any amount after its currency code, in any style of the currency", () => {
  fc.assert(
    fc.property(formattedPriceArbitrary, ({ currencyCode, amount, text }) => {
      expect(selectPriceInText(`${currencyCode} ${text}`, currencyCode)).toMatchObject({
        amount,
        currencyCode,
      });
    }),
  );
});

it("reads any amount before its currency code, in any style of the currency", () => {
  fc.assert(
    fc.property(formattedPriceArbitrary, ({ currencyCode, amount, text }) => {
      expect(selectPriceInText(`${text} ${currencyCode}`, currencyCode)).toMatchObject({
        amount,
        currencyCode,
      });
    }),
  );
});

it("reads any count of hundreds written with a thousands multiplier", () => {
  const suffixArbitrary = fc.constantFrom("k", "K", "rb", " ribu");
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      fc.constantFrom(".", ","),
      suffixArbitrary,
      (hundreds, decimalMark, suffix) => {
        const text = String(hundreds / 10).replace(".", decimalMark) + suffix;
        expect(selectPriceInText(text, "IDR")).toMatchObject({ amount: `${hundreds}00` });
      },
    ),
  );
});

it("rejects any price in which a letter replaces a digit", () => {
  const amountArbitrary = fc.integer({ min: 1000, max: 99_999_999 });
  fc.assert(
    fc.property(
      amountArbitrary,
      fc.nat(),
      fc.constantFrom(..."OolISBZ"),
      (amount, position, letter) => {
        const characters = [...amount.toLocaleString("id")];
        const index = position % characters.length;
        fc.pre(characters[index] !== ".");
        characters[index] = letter;
        expect(selectPriceInText(`Rp ${characters.join("")}`, "IDR").status).toBe("rejected");
      },
    ),
  );
});

it("throws for no string", () => {
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(...CURRENCY_CODES), (text, currencyCode) => {
      expect(() => selectPriceInText(text, currencyCode)).not.toThrow();
    }),
  );
});

it.each(Object.entries({ joinNumbers, readExpressions }))(
  "reads each token a bounded number of times in %s",
  (_name, parseTokens) => {
    const fragmentArbitrary = fc.string({ unit: priceFragmentArbitrary, maxLength: 4 });
    fc.assert(
      fc.property(fragmentArbitrary, (fragment) => {
        const tokens = tokenizeLine(fragment.repeat(200), "IDR");
        let readCount = 0;
        const countingTokens = new Proxy(tokens, {
          get(target, key) {
            readCount += 1;
            return target[key];
          },
        });
        parseTokens(countingTokens);
        expect(readCount).toBeLessThanOrEqual(50 * (tokens.length + 1));
      }),
      { numRuns: 200 },
    );
  },
);

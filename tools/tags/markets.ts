import type { Random } from "./drawing/random";
import type { PrintedPrice } from "./printed-price";

/** `whole` has the market's thousands separators; `cents` has two digits. */
export type AmountText = { whole: string; cents: string };

export type PriceStyle = {
  /** The style can print only multiples of this many hundredths of the currency. */
  increment: number;
  printPrice(amount: AmountText): PrintedPrice;
};

export type Market = {
  currency: string;
  /** The locale of the separators. */
  locale: string;
  /** The mark that overrides the source currency. */
  mark: string;
  amountRange: readonly [number, number];
  styles: PriceStyle[];
  productNames: string[];
  menuItems: string[];
};

function createStyles(increment: number, printers: PriceStyle["printPrice"][]): PriceStyle[] {
  return printers.map((printPrice) => ({ increment, printPrice }));
}

function dropThousands(whole: string): string {
  return whole.slice(0, -".000".length);
}

function createSignStyles(sign: string, decimalMark: string): PriceStyle[] {
  return createStyles(5, [
    ({ whole, cents }) => ({ prefix: sign, digits: `${whole}${decimalMark}${cents}` }),
    ({ whole, cents }) => ({ prefix: sign, digits: whole, smallDigits: cents }),
    ({ whole, cents }) => ({ prefix: sign, digits: whole, smallDigits: `${decimalMark}${cents}` }),
  ]).concat(createStyles(100, [({ whole }) => ({ prefix: sign, digits: whole })]));
}

const INDONESIA: Market = {
  currency: "IDR",
  locale: "id-ID",
  mark: "Rp",
  amountRange: [2000, 900_000],
  styles: [
    ...createStyles(10_000, [
      ({ whole }) => ({ prefix: "Rp ", digits: whole }),
      ({ whole }) => ({ prefix: "Rp", digits: whole }),
      ({ whole }) => ({ prefix: "Rp. ", digits: `${whole},-` }),
      ({ whole }) => ({ digits: whole }),
      ({ whole }) => ({
        prefix: "Rp ",
        digits: dropThousands(whole),
        smallDigits: whole.slice(-4),
      }),
    ]),
    ...createStyles(100_000, [
      ({ whole }) => ({ digits: dropThousands(whole), suffix: "rb" }),
      ({ whole }) => ({ digits: dropThousands(whole), suffix: "K" }),
      ({ whole }) => ({ digits: dropThousands(whole), suffix: " ribu" }),
    ]),
  ],
  productNames: ["KOPI BUBUK 200 G", "Minyak Goreng 2 L", "BERAS WANGI 5 KG", "Teh Celup isi 25"],
  menuItems: ["Bakso", "Es Teh", "Sate"],
};

const THAILAND: Market = {
  currency: "THB",
  locale: "th-TH",
  mark: "฿",
  amountRange: [10, 4000],
  styles: [
    ...createSignStyles("฿", "."),
    ...createStyles(100, [
      ({ whole }) => ({ digits: `${whole}.-` }),
      ({ whole }) => ({ digits: whole, suffix: " บาท" }),
      ({ whole }) => ({ digits: whole, suffix: "฿" }),
      ({ whole, cents }) => ({ prefix: "THB ", digits: `${whole}.${cents}` }),
    ]),
  ],
  productNames: ["ข้าวหอมมะลิ 5 กก.", "น้ำปลา 700 มล.", "Green Tea 500 ml", "COCONUT MILK 250 ML"],
  menuItems: ["ผัดไทย", "ส้มตำ", "Latte"],
};

const TURKEY: Market = {
  currency: "TRY",
  locale: "tr-TR",
  mark: "₺",
  amountRange: [8, 5000],
  styles: [
    ...createSignStyles("₺", ","),
    ...createStyles(5, [
      ({ whole, cents }) => ({ digits: `${whole},${cents}`, suffix: " TL" }),
      ({ whole, cents }) => ({ digits: `${whole},${cents}`, suffix: " ₺" }),
      ({ whole, cents }) => ({ digits: whole, smallDigits: `,${cents}`, suffix: " TL" }),
      ({ whole, cents }) => ({ digits: whole, smallDigits: cents }),
    ]),
    ...createStyles(100, [
      ({ whole }) => ({ digits: whole, suffix: "₺" }),
      ({ whole }) => ({ digits: whole, suffix: " TL" }),
    ]),
  ],
  productNames: ["ZEYTİNYAĞI 1 L", "Beyaz Peynir 500 g", "SİYAH ÇAY 1000 G", "Yumurta 30 adet"],
  menuItems: ["Ayran", "Pide", "Çorba"],
};

function createMinorMarket(currency: string, locale: string, mark: string): Market {
  return {
    currency,
    locale,
    mark,
    amountRange: [1, 400],
    styles: createSignStyles(mark, (0.5).toLocaleString(locale).charAt(1)),
    productNames: ["Olive Oil 750 ml", "DARK CHOCOLATE 70% 100 G", "Still Water 6 x 1.5 L"],
    menuItems: ["Soup", "Salad"],
  };
}

const MINOR_MARKETS: Market[] = [
  createMinorMarket("EUR", "de-DE", "€"),
  createMinorMarket("EUR", "en-IE", "€"),
  createMinorMarket("GBP", "en-GB", "£"),
  createMinorMarket("USD", "en-US", "$"),
  createMinorMarket("INR", "en-IN", "₹"),
  createMinorMarket("PHP", "en-PH", "₱"),
  {
    ...createMinorMarket("KRW", "ko-KR", "₩"),
    amountRange: [1000, 90_000],
    styles: createStyles(10_000, [({ whole }) => ({ prefix: "₩", digits: whole })]),
  },
  {
    ...createMinorMarket("VND", "vi-VN", "₫"),
    amountRange: [5000, 900_000],
    styles: createStyles(100_000, [({ whole }) => ({ digits: whole, suffix: "₫" })]),
  },
];

/** Three quarters of the tags are Indonesian, Thai or Turkish. */
export function pickMarket(random: Random): Market {
  return random.pickItem([INDONESIA, THAILAND, TURKEY, random.pickItem(MINOR_MARKETS)]);
}

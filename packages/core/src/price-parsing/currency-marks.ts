import { CURRENCY_CODES, getCurrencySymbols } from "../currencies/currency-table";
import { normalizePriceText, parseWordList } from "./normalize-price-text";

/**
 * Where a text counts as a mark: anywhere in the frame, only next to a number, or, for one that is
 * also a common word or abbreviation ("CUP", "R"), only when the source currency uses it.
 */
type MarkScope = "frame" | "adjacent" | "source";

export type CurrencyMark = {
  text: string;
  scope: MarkScope;
  /** Every currency that uses the mark. */
  currencyCodes: string[];
  isMinorUnit: boolean;
};

/** Spellings that CLDR does not list. */
const ADDITIONAL_MARKS: Record<string, string> = {
  IDR: "rupiah perak",
  THB: "บาท บ baht bath bht B",
  TRY: "TL T.L lira lirası liraya liradan liralık",
  AED: "Dhs dirham",
  AUD: "AU$",
  BRL: "R reais",
  CAD: "C$",
  CHF: "SFr",
  CNY: "RMB yuan 元",
  EGP: "LE",
  EUR: "euro euros avro",
  HKD: "元",
  INR: "Rs rupees",
  JPY: "yen 円",
  KRW: "won 원",
  LAK: "kip",
  MAD: "Dhs dirham",
  MMK: "Ks kyat",
  MYR: "ringgit",
  PHP: "P",
  RUB: "р руб рубль рубля рублей",
  SGD: "S$ SG$",
  TWD: "元",
  UAH: "грн",
  USD: "US$ U$S",
  VND: "đ đồng",
};

const DOLLAR_MARKS = "dollar dollars dolar";

const MINOR_UNIT_MARKS: Record<string, string> = {
  TRY: "kuruş krş",
  THB: "สตางค์ satang",
  EUR: "¢ cent cents",
  GBP: "p pence",
  MYR: "sen",
  RUB: "коп",
};

const DOLLAR_MINOR_UNIT_MARKS = "¢ cent cents";

const FRAME_SCOPE_WORDS = parseWordList(`
  Rp rupiah บาท baht TL IDR THB USD EUR GBP JPY CNY CHF AUD NZD SGD HKD TWD KRW MYR VND INR AED
  CAD PLN CZK HUF MXN BRL lira lirası euro euros avro dollar dollars dolar
`);

const ADJACENT_SCOPE_WORDS = parseWordList(`
  T.L liraya liradan liralık kuruş krş satang ¢ cent cents pence yen yuan RMB ringgit RM Rs rupees
  kr zł Kč lei
`);

const SOURCE_SCOPE_WORDS = parseWordList(`
  ALL AMD BAM BOB BSD BTN COP CUP DOP GEL ISK KES KGS MAD MNT MOP MUR PEN RON SDG SOS TOP YER 元 р
`);

function getMarkScope(text: string): MarkScope {
  if (SOURCE_SCOPE_WORDS.includes(text)) {
    return "source";
  }
  if (ADJACENT_SCOPE_WORDS.includes(text)) {
    return "adjacent";
  }
  if (FRAME_SCOPE_WORDS.includes(text) || /\p{Sc}/u.test(text)) {
    return "frame";
  }
  const isLatinAbbreviation = /^[a-z]/.test(text) && !CURRENCY_CODES.includes(text.toUpperCase());
  return isLatinAbbreviation ? "source" : "adjacent";
}

function getMajorUnitTexts(currencyCode: string): string[] {
  const symbols = getCurrencySymbols(currencyCode);
  const dollarMarks = symbols.includes("$") ? DOLLAR_MARKS : "";
  const wordList = `${currencyCode} ${ADDITIONAL_MARKS[currencyCode] ?? ""} ${dollarMarks}`;
  const texts = [...symbols.map(normalizePriceText), ...parseWordList(wordList)];
  // "US $" is a mark too, but the "S $" of "Size S $12" is not.
  const spacedTexts = texts
    .filter((text) => /^[a-z]{2}\$$/.test(text))
    .map((text) => `${text.slice(0, -1)} $`);
  return [...texts, ...spacedTexts];
}

function getMinorUnitTexts(currencyCode: string): string[] {
  const isDollar = getCurrencySymbols(currencyCode).includes("$");
  const wordList = isDollar ? DOLLAR_MINOR_UNIT_MARKS : MINOR_UNIT_MARKS[currencyCode];
  return wordList ? parseWordList(wordList) : [];
}

function createMarkTable(
  getTexts: (currencyCode: string) => string[],
  isMinorUnit: boolean,
): Map<string, CurrencyMark> {
  const marks = new Map<string, CurrencyMark>();
  for (const currencyCode of CURRENCY_CODES) {
    for (const text of getTexts(currencyCode)) {
      const mark = marks.get(text) ?? {
        text,
        scope: getMarkScope(text),
        currencyCodes: [],
        isMinorUnit,
      };
      mark.currencyCodes.push(currencyCode);
      marks.set(text, mark);
    }
  }
  return marks;
}

const MARK_TABLES = [
  createMarkTable(getMajorUnitTexts, false),
  createMarkTable(getMinorUnitTexts, true),
];

export const MARK_TEXTS: ReadonlySet<string> = new Set(
  MARK_TABLES.flatMap((table) => [...table.keys()]),
);

/** `text` is a normalized token. */
export function findCurrencyMark(text: string, sourceCurrency: string): CurrencyMark | undefined {
  return MARK_TABLES.flatMap((table) => table.get(text) ?? []).find(
    (mark) => mark.scope !== "source" || mark.currencyCodes.includes(sourceCurrency),
  );
}

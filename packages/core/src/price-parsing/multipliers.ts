import { parseWordList } from "./normalize-price-text";

const MULTIPLIER_WORDS: [factor: number, wordList: string][] = [
  [1e3, "k rb rbu ribu rebu rban ribuan พัน bin"],
  [1e4, "หมื่น"],
  [1e5, "แสน"],
  [1e6, "jt juta jtan jutaan ล้าน milyon"],
  [1e9, "miliar milyar"],
];

export const MULTIPLIERS: ReadonlyMap<string, number> = new Map(
  MULTIPLIER_WORDS.flatMap(([factor, wordList]) =>
    parseWordList(wordList).map((word) => [word, factor]),
  ),
);

/** Words that change the amount by a factor that is ambiguous ("M") or not verified. */
export const UNSUPPORTED_MULTIPLIERS: ReadonlySet<string> = new Set(
  parseWordList(`
    m b t bn mn mln mil mio mrd hundred thousand million millions billion trillion
    ratus puluh belas setengah miliaran milyaran triliun trilyun
    yüz buçuk bine binden binlik milyona milyonluk trilyon ร้อย สิบ ล ลบ
    lakh lakhs lac crore cr tr triệu nghìn ngàn tỷ tys tis ezer тыс млн млрд 千 万 萬 億 亿 천 만 억
  `),
);

import { SIGN_CLASSES, type SignClass } from "@berapa/ocr/glyphs/glyph-classes";
import type { Random } from "../../tags/drawing/random";

const FREQUENT_SIGNS: SignClass[] = ["฿", "฿", "₺", "₺", "₺", "€", "€", "£", "บาท"];

// Hard negatives: text that is printed beside a number and resembles a sign or small digits.
const PREFIXES =
  "Rp Rp Rp Rp. RP IDR THB TH TL kr RM Rs R B B E C L P P W S Y F T t f d Z * * # @ x = ( - + : & No. % ~".split(
    " ",
  );
const SUFFIXES =
  "TL TL TL tl Tl k K K rb RB ribu Ribu jt .- .- ,- :- /- % % * g gr kg ml L lt t B B. b E C P p W d ¢ ° oo °C ) ! ? ™ /kg /pcs kr Kr NOK THB baht Baht EUR ea adet pcs zł Kč руб РУБ р. Р บ. บ.".split(
    " ",
  );
const THAI_WORDS =
  "บาง บาน บ้าน บัตร บาร์ นาที ยาว มาก ปาก ขาย ราคา ถาด ชิ้น ขวด จาน ถุง ลด พิเศษ กรัม แก้ว ทาน ท่าน นาน บท ชาม ห่อ รวม ละ มาม่า ยาทา".split(
    " ",
  );
const ALPHABETS = [
  "abcdefghijklmnopqrstuvwxyzaeiot",
  "abcdefghijklmnopqrstuvwxyzçğıöşü",
  "ABCDEFGHIJKLMNOPQRSTUVWXYZAEBTLP",
  "ABCDEFGHIJKLMNOPQRSTUVWXYZÇĞİÖŞÜ",
  "กขคงจชซดตถทนบปผพฟมยรลวสหอะาาาเแโไ",
  "абвгдежзиклмнопрстуфБВЕЗРСЭФШ",
];

export function pickSign(random: Random): SignClass {
  return random.pickItem([...SIGN_CLASSES, ...FREQUENT_SIGNS]);
}

export function pickPrefix(random: Random): string {
  return random.pickItem(random.getBoolean(0.06) ? THAI_WORDS : PREFIXES);
}

export function pickSuffix(random: Random): string {
  return random.pickItem(random.getBoolean(0.2) ? THAI_WORDS : SUFFIXES);
}

export function pickThaiWord(random: Random): string {
  return random.pickItem(THAI_WORDS);
}

export function createWord(random: Random): string {
  const letters = [...random.pickItem(ALPHABETS)];
  return Array.from({ length: random.getInteger(2, 7) }, () => random.pickItem(letters)).join("");
}

export function createInteger(random: Random): string {
  const leadingDigit = random.getBoolean(0.2) ? 1 : random.getInteger(1, 9);
  return `${leadingDigit}${random.getDigits(random.pickItem([0, 1, 1, 2]))}`;
}

export function createCents(random: Random): string {
  return random.getBoolean(0.5)
    ? random.pickItem(["00", "50", "90", "95", "99"])
    : random.getDigits(2);
}

export function createThousands(random: Random): string {
  return random.pickItem(["000", "000", "500", "900", random.getDigits(3), random.getDigits(3)]);
}

import { parseWordList } from "./normalize-price-text";

function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(parseWordList(wordList));
}

/** After a number: weight, volume, length, duration, time of day and technical units. */
export const MEASUREMENT_UNITS = createWordSet(`
  kg kgs kilo kilogram g gr grm gram grams mg ons oz lb lbs fl ml cl dl l lt ltr liter litre cc
  mm cm m km meter metre ft inch inci " ° ★ kcal kkal cal kalori kj w watt kw kwh v volt mah hz
  mb gb tb mp am pm h hr hrs hour hours min mins minutes day days month months year years
  wib wita wit jam menit mnt hari minggu bulan tahun thn saat dk dakika gün ay yıl persen percent
  กก กิโล กรัม ก มล ลิตร ซีซี ออนซ์ ซม เมตร นิ้ว น นาที ชม ชั่วโมง โมง วัน เดือน ปี
  г гр кг л мл 克 年 月 日 時
`);

/** After a number: pieces, containers and people. */
export const COUNT_UNITS = createWordSet(`
  x pc pcs piece pieces pack packs pk ct item items pax person people box cup cups bottle bottles
  can cans slice slices set pair sheets points pts
  btl botol bks bungkus buah biji butir porsi potong tusuk lembar orang gelas kaleng dus sachet
  org ekor pak poin adet ad tane paket kişi kişilik şişe dilim porsiyon taksit puan li lu
  ชิ้น อัน ขวด กล่อง แก้ว จาน ถุง ห่อ ซอง ลูก ไม้ ตัว คน ท่าน แพ็ค ฟอง คู่ stk st szt ks шт 個 本 枚
`);

export const SIZE_LABELS = createWordSet("s m l r xl");

/** Before a plain integer: phone, ticket, table and article numbers, and parts of a date. */
export const IDENTIFIER_LABELS = createWordSet(`
  # № + x no nr number tel phone fax call ticket table room order queue invoice inv receipt ref id
  pos reg code sku plu art ean lot batch qty size level page exp date since est year
  nomor telp tlp telepon hp wa meja kamar antrian nota struk kode kasir isi ukuran rt rw blok
  lantai tgl tanggal sejak tahun masa fiş sıra kod kodu barkod telefon beden numara tarih
  โทร เบอร์ โต๊ะ เลขที่ คิวที่ ห้อง รหัส วันที่ สาขา พ.ศ
  jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july
  august september october november december januari februari maret mei juni juli agustus oktober
  desember ocak şubat mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık
`);

export const TIME_LABELS = createWordSet(`
  time open opens close closes until jam pukul pkl buka tutup saat açılış kapanış เวลา เปิด ปิด
`);

/** Between two numbers: ranges, alternatives and multi-buy offers. */
export const CONNECTORS = createWordSet(
  "- ~ / + to or for s/d sd sampai hingga atau ile ila veya ถึง หรือ",
);

/** After a price: it applies per unit. */
export const UNIT_PRICE_MARKERS = createWordSet("/ per pr pro ต่อ");

/** Before an amount: a unit price, a former price, a discount, a surcharge or a tax. */
export const SECONDARY_PREFIXES = createWordSet(`
  @ x + per pr unit birim jmf was before regular normal semula eski statt før ปกติ
  save spar discount disc diskon hemat potongan cashback ongkir ลด ประหยัด
  tax vat ppn pajak kdv topkdv change kembali kembalian
`);

/** After an amount: a discount. */
export const SECONDARY_SUFFIXES = createWordSet("off indirim");

/** Words beside a plain integer that identify it as a price. */
export const PRICE_WORDS = createWordSet(`
  price total now only each ea net nett per harga hanya cuma saja aja fiyat fiyatı toplam sadece
  ราคา เหลือ เพียง เท่านั้น ละ ต่อ
`);

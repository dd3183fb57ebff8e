import type { Translation } from "../../translation";
import type { entry as english } from "../en/entry";

export const entry: Translation<typeof english> = {
  editorTitle: "Kaydı düzenle",
  price: "Fiyat",
  note: "Not",
  notePlaceholder: "Ne aldınız?",
  date: "Tarih",
  changeDate: "Tarihi değiştir: {{date}}",
  lockedDate: {
    title: "Bu tarih bir haftadan eski",
    message: "Bu kayıt Defter’de yalnızca Pro ile görünür.",
  },
  deleted: "Kayıt silindi",
  scanPrice: "Fiyat tara",
  unconverted: {
    count_one: "{{count, number}} kayıt çevrilmedi",
    count_other: "{{count, number}} kayıt çevrilmedi",
    notice_one: "{{count, number}} kayıt henüz çevrilmedi. Kur gelince hesaba katılacak.",
    notice_other: "{{count, number}} kayıt henüz çevrilmedi. Kur gelince hesaba katılacak.",
  },
};

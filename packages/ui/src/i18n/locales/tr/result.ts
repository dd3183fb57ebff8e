import type { Translation } from "../../translation";
import type { result as english } from "../en/result";

export const result: Translation<typeof english> = {
  title: "Sonuç",
  scannedPrice: "Etiketteki fiyat",
  typedPrice: "Yazdığınız fiyat",
  editedPrice: "Düzenlenen fiyat",
  editPrice: "Fiyatı düzenle",
  convertedAmount: "Sizin paranızla",
  addToTotal: "Toplama ekle",
  notSaved: "Eklenmedi. Tekrar deneyin.",
  rateAge_one: "{{count, number}} gün önce",
  rateAge_other: "{{count, number}} gün önce",
  customRate: "Sizin kurunuz",
  cardFee: "{{percent}} komisyon dahil",
  ratesUnavailable: "Kur yok — bir kez internete bağlanın",
  convertedLater: "Kur gelince çevrilecek.",
  thousands: {
    question: "Menülerde binler çoğu kez yazılmaz.",
    accept: "{{amount}} kullan",
  },
  limitPreview: {
    remaining: "Bugünkü limitten {{amount}} kalır",
    exceeded: "Bugünkü limit {{amount}} aşılır",
  },
};

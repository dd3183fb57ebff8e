import type { Translation } from "../../translation";
import type { total as english } from "../en/total";

export const total: Translation<typeof english> = {
  subtitle: "Bir sepet, bir masa ya da bütün gün",
  started: "Başlangıç {{start}}",
  empty: "Toplama başlamak için bir fiyat tarayın.",
  thisSession: "Bu liste",
  needsRates: "Tüm kayıtlar çevrilince kullanılabilir",
  newSession: {
    title: "Yeni liste",
    subtitle: "Bu liste kapanır ve Defter’de kalır",
    nameLabel: "Kapanan listenin adı (isteğe bağlı)",
    submit: "Yeni liste başlat",
    done: "Liste Defter’e kaydedildi",
  },
  clear: {
    subtitle: "Bu listenin kayıtlarını siler",
    title_one: "{{count, number}} kayıt silinsin mi?",
    title_other: "{{count, number}} kayıt silinsin mi?",
    message: "Kayıtlar Defter’den de silinir. Saklamak için yeni liste başlatın.",
    confirm: "Kayıtları sil",
    done_one: "{{count, number}} kayıt silindi",
    done_other: "{{count, number}} kayıt silindi",
  },
  surcharge: {
    service: {
      title: "Servis ücreti ekle",
      note: "Servis {{percent}}",
    },
    tax: {
      title: "Vergi ekle",
      note: "Vergi {{percent}}",
    },
    subtitle: "{{amount}} üzerinden yüzde",
    prompt: "Hesaptaki yüzdeyi girin",
    preview: "{{amount}} eklenir",
    tooSmall: "Tutar çok küçük. Daha yüksek bir yüzde girin.",
    submit: "Toplama ekle",
  },
  split: {
    title: "Hesabı bölüş",
    menuSubtitle: "Kişi başı tutarı görün",
    subtitle: "Payların toplamı tam {{amount}}",
    people: "Kişi",
    equalShare: "Kişi başı",
    share_one: "{{count, number}} kişi öder",
    share_other: "{{count, number}} kişinin her biri öder",
  },
};
